import { accountState } from '../account';
import { call, defineModule } from '../module';

/** Lets a test have the panel name another FTP server than the one that runs, or '' for none. */
export const ftpDaemon = accountState((): { reportedName?: string } => ({}));

export default defineModule({
  uapi: {
    'Ftp::get_ftp_daemon_info': call({
      run(account, _params, { ftp }) {
        const name = ftpDaemon(account).reportedName ?? (account.hasFtp && ftp ? ftp.kind : '');
        const supports = { quota: Number(name === 'pure-ftpd'), login_without_domain: 0 };
        return { enabled: name ? 1 : 0, name, supports };
      },
    }),

    'Ftp::get_port': call({
      run: (_account, _params, { ftp }) => ({ port: String(ftp?.port ?? 21) }),
    }),
  },
});
