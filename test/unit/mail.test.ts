import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { composeMail } from '@/platform/mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const draft = { subject: 'Help', body: 'Username: bakery' };
const compose = () => composeMail({ to: 'help@example.net', ...draft });

test('a draft opens only where a mail app takes it', async () => {
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValue(true);
  expect(await compose()).toBe(false);
  expect(await compose()).toBe(true);
  expect(composeAsync.mock.calls).toEqual([[{ recipients: ['help@example.net'], ...draft }]]);
  composeAsync.mockRejectedValue(new Error('no activity'));
  expect(await compose()).toBe(false);
});
