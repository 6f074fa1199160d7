import { accountState } from '../account';
import { call, defineModule } from '../module';
import { sites } from './siteDomains';

const DAY_SECONDS = 86_400;
const USUAL_DAYS_LEFT = 61;

/** By site, for the certificates that AutoSSL has not kept fresh. */
export const certificateDaysLeft = accountState(
  ({ username, domain }) => new Map(username === 'photos' ? [[domain, 5]] : []),
);

export default defineModule({
  uapi: {
    'SSL::installed_hosts': call({
      feature: 'sslinstall',
      run: (account) =>
        sites(account)
          .filter(({ kind }) => kind !== 'parked' && account.username !== 'fresh')
          .map(({ name, helper, kind }) => {
            const days = certificateDaysLeft(account).get(name) ?? USUAL_DAYS_LEFT;
            const end = Math.floor(Date.now() / 1000) + days * DAY_SECONDS;
            const domains = [name, `www.${name}`, `mail.${name}`];
            return {
              servername: helper ?? name,
              fqdns: domains,
              certificate: {
                domains,
                not_after: kind === 'main' ? end : String(end),
                is_self_signed: 0,
                is_autossl: 1,
                'issuer.organizationName': 'Example Trust',
              },
            };
          }),
    }),

    'SSL::start_autossl_check': call({
      feature: 'autossl',
      run: (account) => certificateDaysLeft(account).clear(),
    }),
  },
});
