import type { BrowserContext, Request } from '@playwright/test';

import { announcedSupabase } from '@dev/localSupabase';
import type { Preview } from '@dev/preview/server';
import type { Sandbox } from '@dev/sandbox';
import { undocumentedRequests } from '@test/support/evidence';

// Chromium's own notes of a refused request, and libraries' notes that the web lacks something.
const NOT_OURS = [
  /Failed to load resource/,
  /WebSocket connection to .* failed/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  /props\.pointerEvents is deprecated/,
];

const secretsOf = ({ accounts }: Sandbox) =>
  Object.values(accounts).flatMap(({ username, password, token }) => [
    password,
    encodeURIComponent(password),
    Buffer.from(`${username}:${password}`).toString('base64'),
    token,
  ]);

export type Watch = ReturnType<typeof startWatch>;

/** Looks out for what must never happen, whatever a test is about. */
export function startWatch(context: BrowserContext, sandbox: Sandbox, preview: Preview) {
  const firstSecrets = secretsOf(sandbox);
  const expected = [...NOT_OURS];
  const violations: string[] = [];
  const exposed: string[] = [];

  function noteUrl(address: string, request?: Request) {
    exposed.push(`URL ${address}`);
    const { origin, protocol, hostname, port } = new URL(address.replace(/^ws/, 'http'));
    // A phone refuses the self-signed port, except in its own browser, where the owner may go on.
    const ports = [sandbox.trustedPort, request?.isNavigationRequest() && sandbox.panelPort];
    const known =
      [preview.url, announcedSupabase()?.url].includes(origin) ||
      (/(^|\.)localhost$|^127\.0\.0\.\d$/.test(hostname) && ports.includes(Number(port)));
    if (protocol.startsWith('http') && !known) violations.push(`Request to ${address}`);
  }

  context.on('request', (request) => noteUrl(request.url(), request));
  context.on('page', (page) => page.on('websocket', (socket) => noteUrl(socket.url())));
  context.on('weberror', (event) =>
    violations.push(`Uncaught ${event.error().stack || event.error()}`),
  );
  context.on('console', (message) => {
    const line = `console.${message.type()}: ${message.text()}`;
    exposed.push(line);
    if (['error', 'warning'].includes(message.type())) violations.push(line);
  });

  return {
    /** Lets through a console error or an outside request that this test causes on purpose. */
    allow: (pattern: RegExp) => void expected.push(pattern),

    async problems(): Promise<string[]> {
      const app = context.pages().find((page) => page.url().startsWith(preview.url));
      const stored = (await app?.evaluate(() => Object.entries(localStorage))) ?? [];
      const secrets = [...firstSecrets, ...secretsOf(sandbox)];
      return [
        ...new Set(violations.filter((text) => !expected.some((pattern) => pattern.test(text)))),
        ...[...exposed, ...stored.map((item) => `localStorage ${item.join(' = ')}`)]
          .filter((text) => secrets.some((secret) => text.includes(secret)))
          .map((text) => `Secret in ${text}`),
        ...undocumentedRequests(sandbox.requests),
      ];
    },
  };
}
