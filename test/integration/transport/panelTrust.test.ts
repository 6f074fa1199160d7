import net from 'node:net';

import { testAuthority } from '@dev/certificates';
import { clientFor, serve, startHost } from '@test/support/httpsHost';
import { networks } from '@test/support/networks';
import { phoneNetwork } from '@test/support/phone';

const LOGINS = [
  { headers: { Authorization: 'Basic SECRET' } },
  { headers: { Authorization: 'cpanel owner:SECRET' } },
  { method: 'POST', body: 'pass=SECRET', usesCookies: true, repeatable: false },
];

/** The failures of every way to sign in. */
async function refusals({ read }) {
  const failures = [];
  for (const login of LOGINS) failures.push(await read(login).catch((failure) => failure));
  return failures;
}

const kindsOf = (failures) => [...new Set(failures.map(({ kind }) => kind))];

let ca;
beforeAll(async () => ({ cert: ca } = await testAuthority()));

describe.each(networks)('a panel seen from %s', (_name, makeNetwork) => {
  test.each([
    ['selfSigned', { issuer: 'localhost', names: ['localhost', '127.0.0.1', '127.0.0.2'] }],
    ['expired', { issuer: 'Hostkeel Test Authority' }],
    ['wrongName', { names: ['other.localhost'] }],
  ])('receives no credential with a %s certificate, until it is trusted', async (kind, shown) => {
    const host = await startHost(kind);
    const client = clientFor(host, makeNetwork({ ca }));
    const failures = await refusals(client);
    expect(kindsOf(failures)).toEqual(['certificateUntrusted']);
    expect(host.requests).toEqual([]);

    const { certificate, ...rest } = failures[0].detail.question;
    expect(rest).toEqual({ ...host.endpoint, previous: null });
    expect(certificate).toMatchObject({ ...shown, fingerprint: host.fingerprint });
    expect(certificate.expiresAt < new Date()).toBe(kind === 'expired');

    await client.records.keep({ ...host.endpoint, trustedBy: 'owner', certificate });
    expect((await client.read(LOGINS[0])).text).toBe('ok');
  });

  test.each([
    ['selfSigned', 'selfSigned'],
    ['selfSigned', 'valid'],
    ['valid', 'selfSigned'],
    ['valid', 'wrongName'],
  ])('receives no credential after a change from %s to %s', async (before, after) => {
    const host = await startHost(before);
    const client = clientFor(host, makeNetwork({ ca }), { pinned: before === 'selfSigned' });
    await client.read();
    const { fingerprint } = await host.switchTo(after);

    const failures = await refusals(client);
    expect(kindsOf(failures)).toEqual(['certificateChanged']);
    expect(failures[0].detail.question).toMatchObject({
      certificate: { fingerprint },
      previous: { fingerprint: host.fingerprint },
    });
    expect(host.requests).toHaveLength(1);
  });

  test.each([true, false])(
    'receives no credential when it refuses TLS (pinned: %s)',
    async (pinned) => {
      let heard = '';
      const host = await serve(
        net.createServer((socket) =>
          socket.on('data', (bytes) => {
            heard += bytes.toString('latin1');
            socket.end('HTTP/1.1 400 Bad Request\r\n\r\n');
          }),
        ),
      );
      const client = clientFor({ ...host, fingerprint: 'AA' }, makeNetwork({ ca }), { pinned });
      const [{ kind }] = await refusals(client);
      expect(kind).toBe('tlsFailed');
      expect(heard).not.toBe('');
      expect(heard).not.toContain('SECRET');
    },
  );

  test('receives no credential when it offers only TLS 1.1', async () => {
    const old = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT:@SECLEVEL=0' };
    const host = await startHost('valid', undefined, old);
    const [{ kind }] = await refusals(clientFor(host, makeNetwork({ ca })));
    expect(kind).toBe('tlsFailed');
    expect(host.requests).toEqual([]);
  });

  test('is reached when it is valid and offers only TLS 1.3', async () => {
    const host = await startHost('valid', undefined, { minVersion: 'TLSv1.3' });
    const { read } = clientFor(host, makeNetwork({ ca }));
    for (const login of LOGINS) expect((await read(login)).text).toBe('ok');
  });

  test('needs no prompt for a valid certificate, nor for its renewal', async () => {
    const host = await startHost('valid');
    const network = makeNetwork({ ca });
    const fetch = jest.spyOn(network, 'fetch');
    const { read, records } = clientFor(host, network);
    await read();
    expect(fetch).toHaveBeenCalledTimes(1);

    const { fingerprint } = await host.switchTo('valid');
    for (const login of LOGINS) expect((await read(login)).text).toBe('ok');
    const record = await records.find(host.endpoint);
    expect(record).toMatchObject({ trustedBy: 'system', certificate: { fingerprint } });
  });

  test('renews without a prompt once the owner has accepted a move to a valid certificate', async () => {
    const host = await startHost('valid');
    const { read } = clientFor(host, makeNetwork({ ca }), { pinned: true });
    await read();
    await host.switchTo('valid');
    expect((await read()).text).toBe('ok');
  });

  test('receives nothing more, even on an open connection, once its pin is forgotten', async () => {
    const host = await startHost('selfSigned');
    const client = clientFor(host, makeNetwork({ ca }), { pinned: true });
    await client.read();
    client.records.find = async () => undefined;
    expect(kindsOf(await refusals(client))).toEqual(['certificateUntrusted']);
    expect(host.requests).toHaveLength(1);
  });

  test('is told apart from a closed port and an unknown name', async () => {
    const host = await startHost('valid');
    host.stop();
    const unknown = { endpoint: { ...host.endpoint, host: 'nowhere.invalid' } };
    const network = {
      ...makeNetwork({ ca }),
      fetch: () => Promise.reject(new Error('No look-up')),
    };
    expect(kindsOf(await refusals(clientFor(host, network)))).toEqual(['portClosed']);
    expect(kindsOf(await refusals(clientFor(unknown, network)))).toEqual(['unknownHost']);
  });
});

test.each(['selfSigned', 'expired', 'wrongName'])(
  'without sockets, a %s panel receives nothing and a full build is named',
  async (kind) => {
    const host = await startHost(kind);
    const network = phoneNetwork('android', { ca, hasSockets: false });
    for (const pinned of [false, true]) {
      const [failure] = await refusals(clientFor(host, network, { pinned }));
      expect(failure.kind).toBe('needsFullBuild');
    }
    expect(host.requests).toEqual([]);
  },
);
