import { once } from 'node:events';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

import { createHttps } from '@/services/transport/https';
import { createTrustGate } from '@/services/transport/trustGate';
import { makeCertificate } from '@dev/certificates';
import { memoryTrust } from '@dev/memoryTrust';

const cleanUps = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

/** Listens on a loopback port until the test ends. */
export async function serve(server) {
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  const stop = () => {
    server.close();
    hangUp();
  };
  cleanUps.push(stop);
  return { endpoint: { host: '127.0.0.1', port: server.address().port }, sockets, hangUp, stop };
}

/** An HTTPS server that notes every request that reaches it, and each body that arrives whole. */
export async function startHost(
  kind,
  answer = (_request, response) => response.end('ok'),
  tls = {},
) {
  const certificate = await makeCertificate(kind);
  const requests = [];
  const server = https.createServer({ ...certificate, ...tls }, (request, response) => {
    requests.push(request);
    buffer(request).then(
      (body) => answer(Object.assign(request, { body }), response),
      () => {},
    );
  });
  server.keepAliveTimeout = 60_000;
  const served = await serve(server);
  async function switchTo(nextKind) {
    const next = await makeCertificate(nextKind);
    server.setSecureContext(next);
    served.hangUp();
    return next;
  }
  return { ...served, server, requests, switchTo, fingerprint: certificate.fingerprint };
}

export function clientFor({ endpoint, fingerprint }, network, { pinned = false, timeoutMs } = {}) {
  const records = memoryTrust(pinned ? [{ ...endpoint, fingerprint }] : []);
  const gate = createTrustGate(network.sockets, records);
  const client = createHttps({ endpoint, network, gate, records, timeoutMs });
  cleanUps.push(client.close);
  return {
    records,
    close: client.close,
    read: (request = {}) =>
      client.request({ method: 'GET', path: '/', repeatable: true, ...request }),
    write: (request = {}) => client.request({ method: 'POST', path: '/', body: 'a=1', ...request }),
  };
}

export const sourceOf = (chunks, size = Buffer.concat(chunks).length) => {
  const left = [...chunks];
  return { size, read: async () => left.shift() ?? null };
};
