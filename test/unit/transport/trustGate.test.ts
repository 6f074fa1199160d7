import { X509Certificate } from 'node:crypto';

import fc from 'fast-check';

import { createTrustGate } from '@/services/transport/trustGate';
import { makeCertificate } from '@dev/certificates';
import { memoryTrust } from '@dev/memoryTrust';

const endpoint = { host: 'localhost', port: 21 };

const certificateFor = async (names) =>
  new X509Certificate((await makeCertificate('selfSigned', { keyType: 'ec', names })).cert);

const socketShowing = (handshake) => ({
  upgrade: jest.fn(async () => handshake),
  destroy: jest.fn(),
});

const refusalOf = (socket, records = memoryTrust()) =>
  createTrustGate({}, records)
    .secure(socket, endpoint)
    .then(
      () => null,
      (failure) => failure,
    );

const questionOn = async (der) =>
  (await refusalOf(socketShowing({ der, systemTrusted: false }))).detail.question;

afterEach(() => jest.useRealTimers());

test('closes the socket on any result short of a plain yes', async () => {
  const { raw: der } = await certificateFor();
  const verdicts = [undefined, null, 1, 'true', {}].map((systemTrusted) => ({
    der,
    systemTrusted,
  }));
  const bytes = [undefined, new Uint8Array(), der.subarray(1)].map((damaged) => ({
    der: damaged,
    systemTrusted: true,
  }));
  for (const socket of [undefined, ...verdicts, ...bytes].map(socketShowing)) {
    expect(await refusalOf(socket)).toMatchObject({ name: 'Failure' });
    expect(socket.destroy).toHaveBeenCalled();
  }
});

test('refuses even a valid certificate when the pins cannot be read', async () => {
  const socket = socketShowing({ der: (await certificateFor()).raw, systemTrusted: true });
  expect(await refusalOf(socket, { find: () => Promise.reject(new Error()) })).not.toBeNull();
  expect(socket.destroy).toHaveBeenCalled();
});

test('gives up on a handshake after 20 s', async () => {
  jest.useFakeTimers();
  const socket = socketShowing(new Promise(() => {}));
  const refusal = refusalOf(socket);
  jest.advanceTimersByTime(20_000);
  expect((await refusal).kind).toBe('unreachable');
  expect(socket.destroy).toHaveBeenCalled();
});

test('a pin holds for its own host and port only', async () => {
  const { raw: der, fingerprint256: fingerprint } = await certificateFor();
  const withPinFor = (place) =>
    refusalOf(socketShowing({ der }), memoryTrust([{ ...endpoint, ...place, fingerprint }]));
  expect(await withPinFor({})).toBeNull();
  expect((await withPinFor({ port: 2083 })).kind).toBe('certificateUntrusted');
  expect((await withPinFor({ host: '127.0.0.1' })).kind).toBe('certificateUntrusted');
});

test('a data connection must show the control connection’s certificate, not just a valid one', async () => {
  const [own, other] = [await certificateFor(), await certificateFor()];
  const showing = ({ raw }) => socketShowing({ der: raw, systemTrusted: true });
  const gate = createTrustGate({}, memoryTrust());
  const control = await gate.secure(showing(own), endpoint, 'server.localhost');
  const data = await gate.secureLike(showing(own), control);
  expect(data.upgrade).toHaveBeenCalledWith('server.localhost');
  await expect(gate.secureLike(showing(other), control)).rejects.toMatchObject({
    kind: 'certificateMismatch',
  });
});

test('describes a certificate as OpenSSL does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.domain(), fc.ipV4()), { minLength: 1 }),
      async (names) => {
        const { raw, fingerprint256, validTo } = await certificateFor(names);
        expect((await questionOn(raw)).certificate).toEqual({
          names,
          issuer: names[0],
          fingerprint: fingerprint256,
          expiresAt: new Date(validTo),
        });
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test('a name cannot add lines to the warning, or fill the screen', async () => {
  const { raw } = await certificateFor(['a', 'b\nVerified', 'c'.repeat(5000)]);
  expect((await questionOn(raw)).certificate.names).toEqual([
    'a',
    'b\ufffdVerified',
    'c'.repeat(253),
  ]);
});

test('no altered certificate passes a pin, or yields a question that cannot be shown', async () => {
  const { raw, fingerprint256: fingerprint } = await certificateFor();
  const records = memoryTrust([{ ...endpoint, fingerprint }]);
  await fc.assert(
    fc.asyncProperty(fc.nat(raw.length - 1), fc.integer({ min: 1, max: 255 }), async (at, bits) => {
      const der = raw.map((byte, index) => (index === at ? byte ^ bits : byte));
      const { kind, detail } = await refusalOf(
        socketShowing({ der, systemTrusted: true }),
        records,
      );
      expect(['tlsFailed', 'certificateChanged']).toContain(kind);
      expect(detail.question?.certificate.expiresAt.getTime()).not.toBeNaN();
    }),
    { seed: 1, numRuns: 400 },
  );
});
