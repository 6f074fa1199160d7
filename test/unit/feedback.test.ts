import { WebSocket } from 'ws';

import { Failure } from '@/domain/failure';
import { feedbackForm } from '@/domain/feedback';
import { sendFeedback } from '@/services/feedback';

// Phones have one, and Supabase's client will not start without it.
Object.assign(globalThis, { WebSocket });

const settings = { url: 'http://127.0.0.1:1', key: 'public-key' };
const feedback = {
  message: 'Please add SFTP',
  replyEmail: null,
  appVersion: '1.0.0',
  platform: 'ios',
  createdAt: new Date('2027-01-07T08:00:00Z'),
};

const fetched = jest.spyOn(globalThis, 'fetch');
afterEach(() => {
  fetched.mockClear();
  jest.useRealTimers();
});

test.each([
  [{ message: ' \n', replyEmail: '' }, 'Fill this in.'],
  [{ message: 'a'.repeat(4001), replyEmail: '' }, 'Use at most 4,000 characters.'],
  [{ message: 'Hi', replyEmail: 'ana' }, 'Enter an address such as name@example.com.'],
  [{ message: 'Hi', replyEmail: `${'a'.repeat(250)}@a.es` }, 'Use at most 254 characters.'],
])('the form refuses bad input %#', (typed, words) => {
  expect(feedbackForm.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([
    words,
  ]);
});

test('one request carries exactly the five fields', async () => {
  fetched.mockResolvedValue(Response.json({ stored: true }));
  await sendFeedback(settings, { ...feedback, host: 'localhost' } as typeof feedback);

  expect(fetched).toHaveBeenCalledTimes(1);
  const [url, init] = fetched.mock.calls[0];
  expect(url).toBe('http://127.0.0.1:1/functions/v1/submit-feedback');
  expect(JSON.parse(init?.body as string)).toEqual({
    message: 'Please add SFTP',
    reply_email: null,
    app_version: '1.0.0',
    platform: 'ios',
    created_at: '2027-01-07T08:00:00.000Z',
  });
});

test.each([{ url: undefined }, { key: '' }, { url: 'not an address' }])(
  'settings with %p fail without a request',
  async (change) => {
    await expect(sendFeedback({ ...settings, ...change }, feedback)).rejects.toThrow(Failure);
    expect(fetched).not.toHaveBeenCalled();
  },
);

test.each([
  ['a refusal', async () => Response.json({ error: 'Too many' }, { status: 429 })],
  ['a web page', async () => new Response('<h1>Join our Wi-Fi</h1>')],
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
])('%s fails, and is not tried again', async (_, answer) => {
  fetched.mockImplementation(answer);
  await expect(sendFeedback(settings, feedback)).rejects.toThrow(Failure);
  expect(fetched).toHaveBeenCalledTimes(1);
});

test('gives up after 20 seconds', async () => {
  jest.useFakeTimers();
  fetched.mockImplementation(
    (_, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );
  const failed = jest.fn();
  sendFeedback(settings, feedback).catch(failed);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(Failure));
});
