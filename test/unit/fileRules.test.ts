import fc from 'fast-check';

import { fileName, typedPath } from '@/domain/file';
import { hasRight, MODE_HOLDERS, MODE_RIGHTS, permissions, toggleRight } from '@/domain/fileMode';
import { filterFiles, sortFiles } from '@/domain/fileOrder';
import {
  fromServerPath,
  pathFromBytes,
  pathToBytes,
  resolvePath,
  toServerPath,
} from '@/domain/remotePath';

fc.configureGlobal({ seed: 7, numRuns: 500 });

const joined = (...pieces: string[]) =>
  fc.array(fc.constantFrom(...pieces)).map((all) => all.join(''));

test('any bytes in a name go back to the server as they came', () => {
  const bytes = joined(
    'a',
    '/',
    '\xc3',
    '\xa9',
    '\xff',
    '\xef\x9e\x80',
    '\xef\xbf\xbd',
    '\xed\xa0\x80',
  );
  fc.assert(fc.property(bytes, (sent) => pathToBytes(pathFromBytes(sent)) === sent));
  expect(pathFromBytes(Buffer.from('/😀/é').toString('latin1'))).toBe('/😀/é');
});

test('no typed path leaves the home', () => {
  fc.assert(
    fc.property(joined('/', '..', '.', 'a', ' '), (typed) => {
      const path = resolvePath('/a', typed);
      if (path === null) return;
      expect(toServerPath('/home/site', path).split('/')).not.toContain('..');
      expect(fromServerPath('/home/site', toServerPath('/home/site', path))).toBe(path);
    }),
  );
  expect(fromServerPath('/home/site', '/home/site2/a')).toBeNull();
  expect(typedPath('/a/b').parse('../c/')).toBe('/a/c');
  expect(() => typedPath('/a').parse('../..')).toThrow('leads out of');
});

test('a new name is kept as typed, or refused', () => {
  expect(fileName.parse(' Read me.TXT ')).toBe(' Read me.TXT ');
  for (const name of ['', ' ', '.', '..', 'a/b', 'a\nb', 'é'.repeat(128)])
    expect(fileName.safeParse(name).success).toBe(false);
});

test('the digits and the nine checkboxes agree', () => {
  const ticks = MODE_HOLDERS.flatMap((who) => MODE_RIGHTS.map((may) => +hasRight('754', who, may)));
  expect(ticks.join('')).toBe('111101100');
  expect(toggleRight('444', 'owner', 'read')).toBe('044');
  expect([' 644', '0644'].map((typed) => permissions.parse(typed))).toEqual(['644', '644']);
  for (const typed of ['64', '648', '4755'])
    expect(permissions.safeParse(typed).success).toBe(false);
});

test('files sort and filter as people expect, with folders first', () => {
  const files = ['img10', 'Zoo', 'Écrit', 'img2', 'www'].map((name, size) => ({
    name,
    size,
    isDir: name === 'www',
  }));
  const names = (list) => list.map(({ name }) => name).join(' ');
  expect(names(sortFiles(files, 'name'))).toBe('www Écrit img2 img10 Zoo');
  expect(names(sortFiles(files, 'size', true))).toBe('www img2 Écrit Zoo img10');
  expect(names(filterFiles(files, ' ECR '))).toBe('Écrit');
});
