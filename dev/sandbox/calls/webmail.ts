import { randomInt, randomUUID } from 'node:crypto';

import { call, defineModule } from '../module';
import { ownMailbox } from './mailboxes';

export default defineModule({
  uapi: {
    'Session::create_webmail_session_for_mail_user': call({
      feature: 'webmail',
      required: ['login', 'domain'],
      run: (account, { login, domain }) => ({
        session: `${ownMailbox(account, `${login}@${domain}`).email}:${randomUUID()}`,
        token: `/cpsess${randomInt(1e9, 1e10)}`,
        hostname: null,
      }),
    }),
  },
});
