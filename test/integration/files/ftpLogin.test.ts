import { Credential } from '@/services/credential';
import { makeCertificate } from '@dev/certificates';
import { memoryTrust } from '@dev/memoryTrust';
import { expectFailure, textOf } from '@test/support/files';
import { FTP_PASSWORD, type FtpHost, onEachFtpServer, startFtpHost } from '@test/support/ftpHost';
import { networks } from '@test/support/networks';
import { tapSockets } from '@test/support/tappedSockets';

let host: FtpHost;
afterEach(() => host.stop());

const phones = () => networks.map(([, network]) => tapSockets(network({ ca: host.ca }).sockets));

async function expectNoCredential(failure: object, options = {}) {
  for (const sockets of phones()) {
    await expect(host.connect({ sockets, ...options }).list('/')).rejects.toMatchObject(failure);
    expect(sockets.sent).toEqual(['AUTH TLS\r\n']);
    expect(sockets.openCount()).toBe(0);
  }
}

onEachFtpServer((kind) => {
  test.each(['selfSigned', 'expired', 'wrongName'] as const)(
    'a %s certificate gets no credential until it is trusted',
    async (flaw) => {
      const certificate = await makeCertificate(flaw, {
        keyType: flaw === 'expired' ? 'rsa' : 'ec',
      });
      const { fingerprint } = certificate;
      host = await startFtpHost(kind, { certificate });
      const question = { ...host.endpoint, certificate: { fingerprint } };
      await expectNoCredential({ kind: 'certificateUntrusted', detail: { question } });
      const trust = memoryTrust([{ ...host.endpoint, fingerprint }]);
      for (const sockets of phones()) await host.connect({ sockets, trust }).client.check();
    },
  );

  test('a changed certificate gets no credential, even a valid one', async () => {
    host = await startFtpHost(kind);
    const { fingerprint } = await makeCertificate('selfSigned', { keyType: 'ec' });
    const trust = memoryTrust([{ ...host.endpoint, fingerprint }]);
    await expectNoCredential({ kind: 'certificateChanged' }, { trust });
  });

  test('a server that refuses TLS gets no credential', async () => {
    host = await startFtpHost(kind, { certificate: null });
    await expectNoCredential({ kind: 'ftpNoTls' });
  });

  test('a server that demands TLS never gets the password in the clear', async () => {
    host = await startFtpHost(kind, { requireTls: true });
    const sockets = tapSockets(host.sockets);
    await expectFailure(host.connect({ sockets, tls: false }).list('/'), 'ftpNeedsTls');
    expect(sockets.sent).toEqual(['USER site\r\n']);
  });

  test('bytes behind the 234, or a refusal to encrypt data, end the connection', async () => {
    host = await startFtpHost(kind);
    const trailing = tapSockets(host.sockets, ({ text }) => text.replace(/^234 .*\r\n/m, '$&230 '));
    await expectFailure(host.connect({ sockets: trailing }).list('/'), 'tlsFailed');
    expect(trailing.sent).toEqual(['AUTH TLS\r\n']);
    const clear = tapSockets(host.sockets, ({ text }) => text.replace('PROT P', 'NONE P'));
    await expectFailure(host.connect({ sockets: clear }).list('/'), 'ftpDataNotSecured');
  });

  test('a certificate for the name that the panel reported needs no question', async () => {
    const names = ['server7.localhost'];
    const certificate = await makeCertificate('valid', { keyType: 'ec', names });
    host = await startFtpHost(kind, { certificate });
    await host.connect({ serverName: () => names[0] }).client.check();
    const elsewhere = host.connect({ serverName: () => 'server8.localhost' });
    await expectFailure(elsewhere.list('/'), 'certificateUntrusted');
  });

  test('a wrong password costs one attempt, however much is waiting', async () => {
    host = await startFtpHost(kind);
    await host.server.setPassword('site', 'changed elsewhere');
    const sockets = tapSockets(host.sockets);
    const store = host.connect({ sockets });
    const jobs = [store.list('/'), ...['/a', '/b', '/c'].map((path) => textOf(store, path))];
    await Promise.all(jobs.map((job) => expectFailure(job, 'signInRefused')));
    await expectFailure(store.list('/'), 'signInRefused');
    expect(sockets.sent.join('').match(/PASS/g)).toHaveLength(1);
  });

  test('a connection limit slows the work, and is never taken for a wrong password', async () => {
    host = await startFtpHost(kind, { connectionLimit: 1 });
    host.add({ a: 'text' });
    const store = host.connect();
    await store.client.signIn();
    const texts = await Promise.all(Array.from({ length: 6 }, () => textOf(store, '/a')));
    expect(texts).toEqual(Array(6).fill('text'));
    const onStopped = jest.fn();
    const second = host.connect({ credential: new Credential(FTP_PASSWORD, onStopped) });
    await expectFailure(second.list('/'), 'ftpBusy');
    expect(onStopped).not.toHaveBeenCalled();
  });
});
