import { accountState, type SandboxAccount } from '../account';
import { call, defineModule, Refusal } from '../module';
import { contactEmails } from './account';

const NOTICES = {
  notify_disk_limit: 'The account is close to its disk quota.',
  notify_bandwidth_limit: 'The account is close to its bandwidth limit.',
  notify_email_quota_limit: 'A mailbox is close to its quota.',
  notify_ssl_expiry: 'A certificate will expire soon.',
  notify_password_change: 'The account’s password changes.',
  notify_account_authn_link: 'An <em>outside</em> login is linked to the account.',
};
const OLDER_NOTICES = [
  'notify_disk_limit',
  'notify_bandwidth_limit',
  'notify_email_quota_limit',
] as const;

/** The names of the notifications that are on. */
export const notifications = accountState(
  () => new Set(['notify_bandwidth_limit', 'notify_ssl_expiry', 'notify_password_change']),
);

const toggleRows = (account: SandboxAccount) =>
  Object.entries(NOTICES).map(([name, descp]) => ({
    name,
    descp,
    enabled: Number(notifications(account).has(name)),
  }));

/** A toggle that is left out is saved as off. */
function setToggles(account: SandboxAccount, names: readonly string[], sent: object) {
  const values = new Map(Object.entries(sent));
  for (const name of names)
    notifications(account)[String(values.get(name)) === '1' ? 'add' : 'delete'](name);
}

function setAddresses(
  account: SandboxAccount,
  params: { address?: string[]; old_address: string[]; password: string },
) {
  const stored = contactEmails(account);
  if (params.password !== account.password) throw new Refusal('The password is not correct.');
  if (params.old_address.join() !== [stored.first, stored.second].filter(Boolean).join())
    throw new Refusal('The old addresses do not match the stored ones.');
  [stored.first = '', stored.second = ''] = params.address ?? [];
}

export default defineModule({
  uapi: {
    'ContactInformation::set_email_addresses': call({
      feature: 'updatecontact',
      required: ['address', 'old_address', 'password'],
      lists: ['address', 'old_address'],
      run: setAddresses,
    }),

    'ContactInformation::unset_email_addresses': call({
      feature: 'updatecontact',
      required: ['old_address', 'password'],
      lists: ['old_address'],
      run: setAddresses,
    }),

    'ContactInformation::get_notification_preferences': call({
      feature: 'updatenotificationprefs',
      run: toggleRows,
    }),

    'ContactInformation::set_notification_preferences': call({
      feature: 'updatenotificationprefs',
      run(account, _params, { json }) {
        const { preferences } = (json ?? {}) as { preferences?: object };
        if (!preferences) throw new Refusal('Provide the ‘preferences’ argument.');
        setToggles(account, Object.keys(NOTICES), preferences);
        return toggleRows(account);
      },
    }),

    'Contactus::is_enabled': call({
      run: ({ username }) => ({ enabled: Number(username === 'photos') }),
    }),
  },
  api2: {
    'CustInfo::displaycontactinfo': call({
      feature: 'updatecontact',
      run: (account) => [
        { name: 'email', type: 'string', enabled: 1, value: contactEmails(account).first },
        { name: 'second_email', type: 'string', enabled: 1, value: contactEmails(account).second },
        ...toggleRows(account)
          .slice(0, OLDER_NOTICES.length)
          .map((row) => ({ ...row, type: 'boolean', value: 1 })),
      ],
    }),

    'CustInfo::savecontactinfo': call({
      feature: 'updatecontact',
      optional: ['email', 'second_email', ...OLDER_NOTICES],
      run(account, params) {
        const { email: first = '', second_email: second = '' } = params;
        Object.assign(contactEmails(account), { first, second });
        setToggles(account, OLDER_NOTICES, params);
        return Object.entries(params).map(([name, value]) => ({ name, value }));
      },
    }),
  },
});
