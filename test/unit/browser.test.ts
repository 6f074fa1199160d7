import { judgeLink } from '@/domain/browser';
import { chooseOpening } from '@/services/visit';

const server = {
  host: 'web7.example.net',
  panelPort: 2083,
  authMode: 'password',
  pinned: false,
  loginRefused: false,
} as const;
const tool = { panel: '/awstats.pl?config=a.example&ssl=1' };
const webmail = { webmail: 'info@example.com' };
const panel = 'https://web7.example.net:2083';
const loginPage = `${panel}/login/?goto_uri=%2Fawstats.pl%3Fconfig%3Da.example%26ssl%3D1`;

test.each([
  [tool, {}, 'password', loginPage],
  [tool, { authMode: 'token' }, 'loginPage', loginPage],
  [tool, { loginRefused: true }, 'loginPage', loginPage],
  [tool, { pinned: true }, 'systemBrowser', loginPage],
  [tool, { pinned: true, authMode: 'token' }, 'systemBrowser', loginPage],
  [webmail, { authMode: 'token' }, 'webmail', 'https://web7.example.net:2096/'],
  [webmail, { pinned: true, host: '2001:db8::7' }, 'systemBrowser', 'https://[2001:db8::7]:2096/'],
  [{ panel: '/' }, { panelPort: 443 }, 'password', 'https://web7.example.net/login/?goto_uri=%2F'],
  [{ url: 'https://example.com/a' }, { pinned: true }, 'public', 'https://example.com/a'],
] as const)('%j with %j opens by %s', (target, changes, way, url) => {
  expect(chooseOpening(target, { ...server, ...changes })).toMatchObject({ way, url });
});

test.each([
  [`${panel}/cpsess1/x?y#z`, 'stay', 'stay'],
  ['HTTPS://WEB7.example.net:2083', 'stay', 'stay'],
  ['https://web7.example.net:20830/', 'leave', 'stay'],
  ['https://web7.example.net/', 'leave', 'stay'],
  ['http://web7.example.net:2083/', 'leave', 'stay'],
  [`${panel}@other.example/`, 'leave', 'stay'],
  ['https://web7.example.net.other.example:2083/', 'leave', 'stay'],
  ['mailto:help@example.net', 'leave', 'leave'],
  ['intent://scan/#Intent;end', 'drop', 'drop'],
  ['javascript:void(0)', 'drop', 'drop'],
  ['file:///notes.txt', 'drop', 'drop'],
  ['not a link', 'drop', 'drop'],
])('%s: %s when signed in, %s on a public page', (link, signedIn, inPublic) => {
  expect([judgeLink(link, panel), judgeLink(link, null)]).toEqual([signedIn, inPublic]);
});
