import { memoryStore } from '@/platform/memoryStore';
import { createStorage } from '@/services/storage';

import released from '../fixtures/stored-1.0.json';

function phoneWith(stored) {
  const items = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
  const secure = new Map(items.filter(([key]) => key.includes('.secrets.')));
  const plain = new Map(items.filter(([key]) => !secure.has(key)));
  return {
    plain,
    secure,
    storage: createStorage({ plain: memoryStore(plain), secure: memoryStore(secure) }),
  };
}

// The sample is what release 1.0 wrote. It never changes: a later format must still open it.
test('the data of release 1.0 opens whole', async () => {
  const { storage } = phoneWith(released);
  const opened = await Promise.all([
    storage.profiles.read(),
    storage.preferences.read(),
    storage.secrets('a1').read(),
    storage.trust('a1').list(),
    storage.accountCache('a1').read(),
  ]);
  expect(JSON.parse(JSON.stringify(opened))).toMatchObject(
    Object.values(released).map(({ data }) => data),
  );
  expect(opened[0][0].createdAt).toEqual(new Date('2027-01-01T08:00:00Z'));
});

test.each([
  ['cut short', '{"version":1,"data":[{"id"'],
  ['from a later release', '{"version":2,"data":[]}'],
  ['of another shape', '{"version":1,"data":[{"id":7}]}'],
])('data that is %s is reported and never overwritten', async (_, text) => {
  const { storage, plain } = phoneWith({});
  plain.set('hostkeel.profiles', text);
  await expect(storage.profiles.read()).rejects.toMatchObject({ kind: 'storageUnreadable' });
  await expect(storage.profiles.update(() => [])).rejects.toMatchObject({
    kind: 'storageUnreadable',
  });
  expect(plain.get('hostkeel.profiles')).toBe(text);
});

test('deleting a profile removes everything kept for it', async () => {
  const { storage, plain, secure } = phoneWith(released);
  await expect(storage.removeProfile('a1')).resolves.toEqual([]);
  expect([...plain.keys(), ...secure.keys()]).toEqual([
    'hostkeel.profiles',
    'hostkeel.preferences',
  ]);
});

test('a secret reaches only the secure store, even when left on a profile', async () => {
  const { storage, plain, secure } = phoneWith(released);
  await storage.secrets('a1').update((saved) => ({ ...saved, secret: 'top-secret' }));
  await storage.profiles.update(([profile]) => [{ ...profile, secret: 'top-secret' }]);
  expect([...secure.values()].join()).toContain('top-secret');
  expect([...plain.values()].join()).not.toContain('top-secret');
});

test('certificates trusted at the same moment are all kept, for their profile alone', async () => {
  const { storage } = phoneWith(released);
  const [pin] = await storage.trust('a1').list();
  await Promise.all([21, 990, 21].map((port) => storage.trust('a1').keep({ ...pin, port })));
  expect((await storage.trust('a1').list()).map(({ port }) => port)).toEqual([2083, 990, 21]);
  await expect(storage.trust('b2').find(pin)).resolves.toBeUndefined();
});
