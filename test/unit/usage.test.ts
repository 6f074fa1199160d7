import { isOverQuota, presentUsage, withFreedSpace, withFreshInfo } from '@/domain/usage';

const minute = (count) => new Date(Date.UTC(2027, 0, 7, 0, count));
const info = { diskUsedMB: 1100, diskLimitMB: 1000, filesUsed: 50, fetchedAt: minute(0) };
const afterDelete = withFreedSpace(
  { info, freed: null },
  { bytes: 300 * 1024 ** 2, files: 2 },
  minute(1),
);

test('an account is over quota from its limit on, and never without one', () => {
  expect(isOverQuota({ ...info, diskUsedMB: 1000 })).toBe(true);
  expect(isOverQuota({ ...info, diskUsedMB: 999.9 })).toBe(false);
  expect(isOverQuota({ ...info, diskLimitMB: null })).toBe(false);
});

test.each([
  ['stands still', { fetchedAt: minute(5) }, 800],
  ['has moved', { fetchedAt: minute(5), diskUsedMB: 810 }, 810],
  ['can no longer be lagging', { fetchedAt: minute(30) }, 1100],
])('after a delete, when the server’s figure %s', (_, fresh, shown) => {
  expect(presentUsage(withFreshInfo(afterDelete, { ...info, ...fresh })).diskUsedMB).toBe(shown);
});
