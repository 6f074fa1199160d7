import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';

import { makeCertificate, testAuthority } from '@dev/certificates';
import { availableFtpServers } from '@dev/ftp';
import { FTP_PASSWORD, startFtpHost } from '@test/support/ftpHost';
import { serve, sourceOf } from '@test/support/httpsHost';
import { hasJdk, startJavaSockets } from '@test/support/java';

(hasJdk ? describe : describe.skip)('the patch’s Java class, on the desktop JDK', () => {
  let sockets;
  const cleanUps = [];

  beforeAll(async () => (sockets = startJavaSockets((await testAuthority()).cert)));
  afterAll(() => sockets?.stop());
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) await cleanUp();
  });

  const connectTo = async (server) => sockets.connect((await serve(server)).endpoint);

  describe.each(['pure-ftpd', 'proftpd'])('against %s', (kind) => {
    const withServer = availableFtpServers().includes(kind) ? test : test.skip;

    async function start(certificate, passive = true) {
      const host = await startFtpHost(kind, { certificate });
      cleanUps.push(host.stop);
      const credential = { use: jest.fn((work) => work(FTP_PASSWORD)) };
      const ftp = host.connect({ sockets, passive, credential }).client;
      return { ftp, home: host.folder, credential };
    }

    withServer.each(['passive', 'active'])('moves exact bytes in %s mode', async (mode) => {
      const { ftp, home } = await start(await makeCertificate('valid'), mode === 'passive');
      for (const size of [0, 1, 2_000_000]) {
        const [bytes, received] = [randomBytes(size), []];
        await ftp.put('/file', sourceOf([bytes]));
        await ftp.get('/file', { write: async (chunk) => void received.push(chunk) });
        expect(readFileSync(join(home, 'file')).equals(bytes)).toBe(true);
        expect(Buffer.concat(received).equals(bytes)).toBe(true);
      }
    });

    withServer.each(['selfSigned', 'expired', 'wrongName'])(
      'gives no credential for a %s certificate',
      async (flaw) => {
        const certificate = await makeCertificate(flaw);
        const { ftp, credential } = await start(certificate);
        await expect(ftp.signIn()).rejects.toMatchObject({
          kind: 'certificateUntrusted',
          detail: { question: { certificate: { fingerprint: certificate.fingerprint } } },
        });
        expect(credential.use).not.toHaveBeenCalled();
      },
    );
  });

  test('asks for the given name, and judges an EC certificate by it', async () => {
    const certificate = await makeCertificate('wrongName', { keyType: 'ec' });
    const socket = await connectTo(
      tls.createServer(certificate, (peer) => peer.end(peer.servername)),
    );
    expect((await socket.upgrade('other.localhost')).systemTrusted).toBe(true);
    expect(String(await socket.read())).toBe('other.localhost');
    expect(await socket.read()).toBeNull();
  });

  test('delivers a whole upload although the TLS 1.3 tickets were never read', async () => {
    const server = tls.createServer({ ...(await makeCertificate('valid')), minVersion: 'TLSv1.3' });
    const socket = await connectTo(server);
    const [[peer]] = await Promise.all([
      once(server, 'secureConnection'),
      socket.upgrade('localhost'),
    ]);
    const bytes = randomBytes(4_000_000);
    const [received] = await Promise.all([buffer(peer), socket.write(bytes), socket.end()]);
    expect(received.equals(bytes)).toBe(true);
  });

  test('closes while a write is blocked', async () => {
    const server = tls.createServer(await makeCertificate('valid'));
    const socket = await connectTo(server);
    const [[peer]] = await Promise.all([
      once(server, 'secureConnection'),
      socket.upgrade('localhost'),
    ]);
    peer.once('readable', socket.destroy);
    await expect(socket.write(Buffer.alloc(30_000_000))).rejects.toMatchObject({
      kind: 'connectionLost',
    });
  });
});
