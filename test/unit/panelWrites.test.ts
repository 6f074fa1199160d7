import { Failure } from '@/domain/failure';
import { Credential } from '@/services/credential';
import { uapi } from '@/services/panel/call';
import { createPanelClient } from '@/services/panel/client';

const reply = (status: number, text: string) => ({ status, text, headers: {}, setCookies: [] });

test.each([
  ['a timeout', 'outcomeUnknown', new Failure('timeout')],
  ['a gateway that gave up', 'outcomeUnknown', reply(504, '')],
  ['half a reply', 'outcomeUnknown', reply(200, '{"status":1,"da')],
  ['a damaged reply', 'outcomeUnknown', new Failure('replyDamaged')],
  ['a closed port', 'portClosed', new Failure('portClosed')],
  ['a rate limit', 'tooManyRequests', reply(429, '')],
])('after %s a write fails with %s, and is not sent again', async (_, kind, outcome) => {
  const request = jest.fn(async () =>
    outcome instanceof Failure ? Promise.reject(outcome) : outcome,
  );
  const { panel } = createPanelClient({
    https: { request },
    endpoint: { host: '127.0.0.1', port: 2083 },
    username: 'u',
    authMode: 'token',
    credential: new Credential('never-sent'),
  });
  await expect(panel.write(uapi('Email::delete_pop'))).rejects.toMatchObject({ kind });
  expect(request.mock.calls).toMatchObject([[{ method: 'POST', repeatable: false }]]);
});
