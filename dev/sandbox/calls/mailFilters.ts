import { accountState } from '../account';
import { call, defineModule } from '../module';
import { ownMailbox } from './mailboxes';

const contains = (part: string, val: string) => ({ part, match: 'contains', val, opt: 'or' });

const bakery = () => [
  {
    owner: 'orders@example.com',
    filtername: 'Flour mill',
    enabled: 1,
    rules: [contains('$header_from:', 'mill.example')],
    actions: [{ action: 'save', dest: '$home/mail/example.com/orders/.Suppliers' }],
  },
  // What an intruder leaves behind.
  {
    owner: 'orders@example.com',
    filtername: 'sync',
    enabled: 1,
    rules: [contains('$header_subject:', 'invoice'), contains('$message_body', 'IBAN')],
    actions: [
      { action: 'deliver', dest: 'x9k2@freemail.example' },
      { action: 'save', dest: '/dev/null' },
      { action: 'finish', dest: null },
    ],
  },
];

export const mailFilters = accountState(({ username }) => (username === 'bakery' ? bakery() : []));

export default defineModule({
  uapi: {
    'Email::list_filters': call({
      required: ['account'],
      run(account, params) {
        const { email } = ownMailbox(account, params.account);
        return mailFilters(account).flatMap(({ owner, ...row }) => (owner === email ? row : []));
      },
    }),

    'Email::delete_filter': call({
      required: ['account', 'filtername'],
      run(account, params) {
        const index = mailFilters(account).findIndex(
          ({ owner, filtername }) => owner === params.account && filtername === params.filtername,
        );
        if (index >= 0) mailFilters(account).splice(index, 1);
      },
    }),
  },
});
