import { crowdedMailboxes, percentOf, shortagesOf } from '@/domain/attention';
import { expiryOf } from '@/domain/siteCertificate';

test('limits count from 90%, the worst first, and never when unlimited', () => {
  const info = {
    diskUsedMB: 90,
    diskLimitMB: 100,
    filesUsed: 899,
    filesLimit: 1000,
    bandwidthUsedMB: 120,
    bandwidthLimitMB: 100,
  };
  expect(shortagesOf(info)).toEqual([
    { of: 'bandwidth', share: 1.2, level: 'full' },
    { of: 'disk', share: 0.9, level: 'almostFull' },
  ]);
  expect(shortagesOf({ ...info, diskLimitMB: null, bandwidthUsedMB: null })).toEqual([]);
});

test('so do mailboxes', () => {
  const boxes = [
    [90, 100],
    [89, 100],
    [5000, null],
    [10, 10],
  ].map(([usedMB, quotaMB]) => ({ usedMB, quotaMB }));
  expect(crowdedMailboxes(boxes)).toEqual([boxes[3], boxes[0]]);
});

test('100% is shown only when nothing is left', () => {
  expect([0.93, 0.999, 1, 1.03].map(percentOf)).toEqual([93, 99, 100, 103]);
});

test.each([
  ['2027-01-07', 'expired'],
  ['2027-01-21', 'expiring'],
  ['2027-01-22', 'valid'],
])('on 7 January, a certificate until %s is %s', (end, state) => {
  expect(expiryOf({ expiresAt: new Date(end) }, new Date('2027-01-07'))).toBe(state);
});
