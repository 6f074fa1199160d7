import type { BrowserTarget, Opening, Visit } from '@/domain/browser';
import type { ServerAddress } from '@/domain/profile';

import type { Connection } from './connection';
import { createWebmailSession } from './panel/webmail';
import { authorityOf } from './transport/adapter';

interface Circumstances extends Pick<ServerAddress, 'host' | 'panelPort' | 'authMode'> {
  /** The owner vouched for the panel's certificate, which a web view cannot be told. */
  pinned: boolean;
  loginRefused: boolean;
}

const WEBMAIL_PORT = 2096;

const httpsOrigin = (host: string, port: number) =>
  new URL(`https://${authorityOf({ host, port })}`).origin;

const webmailOrigin = (host: string) => httpsOrigin(host, WEBMAIL_PORT);

export function chooseOpening(target: BrowserTarget, server: Circumstances): Opening {
  const { host, panelPort, authMode, pinned, loginRefused } = server;
  if ('url' in target) return { way: 'public', url: target.url };
  if ('webmail' in target) {
    const url = `${webmailOrigin(host)}/`;
    if (pinned) return { way: 'systemBrowser', url };
    return { way: 'webmail', url, host, address: target.webmail };
  }
  const url = `${httpsOrigin(host, panelPort)}/login/?goto_uri=${encodeURIComponent(target.panel)}`;
  if (pinned) return { way: 'systemBrowser', url };
  if (authMode === 'token' || loginRefused) return { way: 'loginPage', url };
  return { way: 'password', url, path: target.panel };
}

const login = (origin: string, path: string, fields: Record<string, string>): Visit => ({
  origin,
  url: origin + path,
  form: new URLSearchParams(fields).toString(),
});

/** The web view's first request. It can hold the password: never cache, store or log it. */
export async function prepareVisit(
  { panel, withPassword }: Connection,
  opening: Opening,
): Promise<Visit> {
  const { url } = opening;
  const { origin } = new URL(url);
  switch (opening.way) {
    case 'password':
      return withPassword((pass) =>
        login(origin, '/login/', { user: panel.username, pass, goto_uri: opening.path }),
      );
    case 'webmail': {
      const { session, token, hostname } = await createWebmailSession(panel, opening.address);
      return login(webmailOrigin(hostname ?? opening.host), `${token}/login`, { session });
    }
    default:
      return { url, origin: opening.way === 'public' ? null : origin };
  }
}
