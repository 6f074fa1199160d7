import { Failure } from '@/domain/failure';
import { Credential } from '@/services/credential';

const tick = () => new Promise((resolve) => setTimeout(resolve));

test('a wrong secret is tried once, however many callers wait', async () => {
  const onStopped = jest.fn();
  const credential = new Credential('wrong', onStopped);
  const attempt = jest.fn(async () => {
    await tick();
    throw new Failure('signInRefused');
  });
  const results = await Promise.allSettled([1, 2, 3].map(() => credential.use(attempt)));
  expect(results.map((result) => result.reason.kind)).toEqual(Array(3).fill('signInRefused'));
  expect(attempt).toHaveBeenCalledTimes(1);
  expect(onStopped).toHaveBeenCalledTimes(1);
});

test('callers run side by side only once the secret is proven', async () => {
  const credential = new Credential('right');
  const together = [];
  let running = 0;
  const attempt = async () => {
    together.push(++running);
    await tick();
    running--;
  };
  await Promise.all([1, 2, 3].map(() => credential.use(attempt)));
  expect(together).toEqual([1, 1, 2]);
});

test('a use that starts during a change gets the new secret', async () => {
  const credential = new Credential('old');
  const change = credential.replace(() => tick().then(() => 'new'));
  await expect(credential.use(async (secret) => secret)).resolves.toBe('new');
  await change;
});
