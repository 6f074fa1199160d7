import { readableName } from './domain';

export const REDIRECT_TYPES = { 301: 'permanent', 302: 'temporary' } as const;
export const WWW_OPTIONS = ['both', 'without', 'only'] as const;

export interface NewRedirect {
  domain: string;
  path: string;
  target: string;
  type: keyof typeof REDIRECT_TYPES;
  /** Also takes all that starts with `path`, and adds the rest to the target. */
  wildcard: boolean;
  www: (typeof WWW_OPTIONS)[number];
}

/** The server lists a redirect for www alone as one for `both`. */
export interface Redirect extends NewRedirect {
  allDomains: boolean;
  /** The absolute path of the folder whose `.htaccess` holds it. */
  folder: string;
  /** The site's software wrote it, or deleting it could take such a rule along. */
  isSiteRule: boolean;
}

export const sourceOf = ({ domain, path }: NewRedirect) => readableName(domain) + path;

export const readableTarget = ({ target }: NewRedirect) =>
  target.replace(/^(\w+:\/\/)([^/:?#]+)/, (_, scheme, host) => scheme + readableName(host));

/** The server deletes by these, so it cannot tell such redirects apart. */
export const sourceKey = ({ folder, domain, path }: Redirect) => `${folder}\n${domain}\n${path}`;

export function parseUrl(address: string, base?: URL): URL | null {
  try {
    return new URL(address, base?.href);
  } catch {
    return null;
  }
}

/** Where the rule sends a visitor of `url`, or null when it does not apply. */
function follow({ domain, path, target, wildcard, www }: NewRedirect, url: URL): URL | null {
  const takesHost =
    (url.host === domain && www !== 'only') || (url.host === `www.${domain}` && www !== 'without');
  const start = parseUrl(path, url)?.pathname.replace(/\/$/, '');
  if (!takesHost || start === undefined || !url.pathname.startsWith(start)) return null;
  // The panel's wildcard is a bare prefix: /blog takes /blog-new too.
  const rest = url.pathname.slice(start.length).replace(/^\//, '');
  return wildcard || rest === '' ? parseUrl(target + rest, url) : null;
}

/** The panel applies a redirect from a site to its own HTTPS address to plain HTTP visits only. */
function onlyUpgrades(rule: NewRedirect): boolean {
  const url = parseUrl(rule.target);
  return (
    url?.protocol === 'https:' && rule.path === '/' && url.pathname === '/' && !!follow(rule, url)
  );
}

/** A listed redirect that would take its own bare target must be one for www alone. */
function asItWorks(rule: Redirect): NewRedirect {
  const url = parseUrl(rule.target);
  const isForWww = rule.www === 'both' && url?.host === rule.domain && follow(rule, url);
  return isForWww ? { ...rule, www: 'only' } : rule;
}

// Browsers give up after this many.
const MOST_HOPS = 20;

/** Whether visitors would come back to `rule`: straight from its target, or by other redirects. */
export function findLoop(rule: NewRedirect, existing: readonly Redirect[]) {
  const rules = [rule, ...existing.filter(({ isSiteRule }) => !isSiteRule).map(asItWorks)];
  const ruleFor = (url: URL) =>
    rules.find((each) => follow(each, url) && !(url.protocol === 'https:' && onlyUpgrades(each)));

  let url = parseUrl(rule.target);
  for (let hops = 0; url && hops < MOST_HOPS; hops++) {
    const next = ruleFor(url);
    if (next === rule) return hops === 0 ? 'itself' : 'throughOthers';
    url = next ? follow(next, url) : null;
  }
  return null;
}
