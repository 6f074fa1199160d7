/** A public `url`, a page of the `panel` (its path after the session token), or a mailbox's `webmail`. */
export type BrowserTarget = { url: string } | { panel: string } | { webmail: string };

/** `url` is where anyone may start: it holds no secret, so the system's browser can have it. */
export type Opening = { url: string } & (
  | { way: 'public' | 'loginPage' | 'systemBrowser' }
  | { way: 'password'; path: string }
  | { way: 'webmail'; address: string; host: string }
);

export interface Visit {
  url: string;
  /** A login to post to `url`, form-encoded. */
  form?: string;
  /** The origin that a signed-in page must keep to; null for a public page. */
  origin: string | null;
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export const hostOf = (url: string) => parseUrl(url)?.hostname ?? '';

/** Where a link may lead: on in the view, out to the system, or nowhere. */
export function judgeLink(link: string, origin: Visit['origin']): 'stay' | 'leave' | 'drop' {
  const url = parseUrl(link);
  if (url?.protocol === 'mailto:') return 'leave';
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') return 'drop';
  return origin === null || url.origin === origin ? 'stay' : 'leave';
}
