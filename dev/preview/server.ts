import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { attachBridge } from '../bridge';
import type { Sandbox } from '../sandbox';
import { previewFolder } from './build';

export type Preview = Awaited<ReturnType<typeof servePreview>>;

/** Serves the web build on loopback, with a bridge that reaches this sandbox alone. */
export async function servePreview(sandbox: Sandbox) {
  const server = createServer(sirv(previewFolder, { dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const attach = (online: boolean) =>
    attachBridge(server, {
      ca: sandbox.ca,
      allowsPort: (port) => online && sandbox.allowsPort(port),
    });
  let bridge = attach(true);

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Either way, every open socket drops, as when a phone changes network. */
    setOnline(online: boolean) {
      bridge.close();
      bridge = attach(online);
    },
    stop() {
      bridge.close();
      server.close();
      server.closeAllConnections();
    },
  };
}
