import { readContact, readProvider, saveContact } from '@/services/panel/contact';
import { contactEmails } from '@dev/sandbox/calls/account';
import { notifications } from '@dev/sandbox/calls/contact';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const SET_ADDRESSES = 'ContactInformation::set_email_addresses';

const save = (who, change) =>
  saveContact(connect(who).panel, { notifications: {}, ...change }, sandbox.accounts[who].password);

test('what was changed elsewhere meanwhile is kept', async () => {
  const { bakery } = sandbox.accounts;
  contactEmails(bakery).first = 'moved@example.org';
  notifications(bakery).add('notify_account_authn_link');
  await save('bakery', {
    secondEmail: 'a+b@example.org',
    notifications: { notify_ssl_expiry: false },
  });
  expect(contactEmails(bakery)).toEqual({ first: 'moved@example.org', second: 'a+b@example.org' });
  expect([...notifications(bakery)].sort()).toEqual([
    'notify_account_authn_link',
    'notify_bandwidth_limit',
    'notify_password_change',
  ]);
});

test('a first address is set, and the last one removed', async () => {
  await save('fresh', { email: 'new@example.org' });
  expect(contactEmails(sandbox.accounts.fresh).first).toBe('new@example.org');
  await save('fresh', { email: '' });
  expect(contactEmails(sandbox.accounts.fresh)).toEqual({ first: '', second: '' });
});

test('only a first address falls back to the older call, and only if that stores it', async () => {
  sandbox.refuse(SET_ADDRESSES, 'Not like that.');
  const change = { email: 'new@example.org' };
  await expect(save('bakery', change)).rejects.toThrow('Not like that.');
  const restore = sandbox.removeCall('CustInfo::savecontactinfo');
  await expect(save('fresh', change)).rejects.toThrow('Not like that.');
  restore();
  await save('fresh', change);
  expect(contactEmails(sandbox.accounts.fresh).first).toBe('new@example.org');
});

test('a save that failed halfway can be repeated', async () => {
  const change = { email: 'new@example.org', notifications: { notify_disk_limit: true } };
  const restore = sandbox.refuse('ContactInformation::set_notification_preferences', 'Busy.');
  await expect(save('bakery', change)).rejects.toThrow('Busy.');
  restore();
  await save('bakery', change);
  expect(sent(SET_ADDRESSES)).toHaveLength(1);
  expect(notifications(sandbox.accounts.bakery)).toContain('notify_disk_limit');
});

test('on an older server a toggle clears nothing else, and sends no password', async () => {
  sandbox.removeCall('ContactInformation::get_notification_preferences');
  await save('bakery', { notifications: { notify_disk_limit: true } });
  expect(await readContact(connect().panel)).toMatchObject({
    email: 'bakery-owner@example.net',
    notifications: [{ enabled: true }, { enabled: true }, { enabled: false }],
  });
  expect(JSON.stringify(sandbox.requests)).not.toContain(sandbox.accounts.bakery.password);
});

testWithEvidence('a recorded toggle’s state is its "enabled", not its value', async () => {
  const panel = replay({
    'Variables::get_user_information': { status: 1, data: { contact_email_2: null } },
    'CustInfo::displaycontactinfo': 'CustInfo.displaycontactinfo',
    'CustInfo::savecontactinfo': 'CustInfo.savecontactinfo',
  });
  expect((await readContact(panel)).notifications).toMatchObject([
    { name: 'notify_disk_limit', enabled: false },
    { name: 'notify_bandwidth_limit', enabled: true },
    { name: 'notify_email_quota_limit', enabled: false },
  ]);
  await expect(
    saveContact(panel, { notifications: { notify_disk_limit: false } }, ''),
  ).resolves.toBeUndefined();
});

test('a reseller is named, the server’s administrator is not', async () => {
  expect(await readProvider(connect('photos').panel)).toEqual({
    reseller: 'harbourhost',
    hasSupportForm: true,
  });
  sandbox.removeCall('Contactus::is_enabled');
  expect(await readProvider(connect().panel)).toEqual({ reseller: '', hasSupportForm: false });
});
