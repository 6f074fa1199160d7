import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { sourceKey, type NewRedirect, type Redirect } from '@/domain/redirect';

import { uapi } from './call';
import type { PanelClient } from './client';
import { flag, text } from './values';

const WWW_CODES = { both: 0, without: 1, only: 2 };
// The panel writes plain addresses, so a pattern or a variable shows another author.
const PATTERN = /[\\^$*?|()[\]]/;
const VARIABLE = /%\{|\$\d|%\d(?![\da-f])/i;

const ruleRow = z.object({
  domain: text,
  displaydomain: text,
  source: text,
  destination: text,
  docroot: text,
  statuscode: text,
  wildcard: flag,
  matchwww: flag,
});
type RuleRow = z.infer<typeof ruleRow>;

const isRedirect = ({ statuscode }: RuleRow) => statuscode === '301' || statuscode === '302';

const toRedirect = (row: RuleRow): Redirect => ({
  domain: row.domain,
  path: row.source,
  target: row.destination,
  type: row.statuscode === '301' ? 301 : 302,
  wildcard: row.wildcard,
  www: row.matchwww ? 'both' : 'without',
  allDomains: row.displaydomain === 'ALL',
  folder: row.docroot,
  isSiteRule: !isRedirect(row) || PATTERN.test(row.source) || VARIABLE.test(row.destination),
});

/** The server lists every rule of `.htaccess`. Those that send the visitor nowhere are left out. */
export async function listRedirects(panel: PanelClient): Promise<Redirect[]> {
  const rows = await panel.read(uapi('Mime::list_redirects'), z.array(ruleRow));
  const siteRules = rows.map(toRedirect).filter(({ isSiteRule }) => isSiteRule);
  const guarded = new Set(siteRules.map(sourceKey));
  return rows
    .filter(isRedirect)
    .map(toRedirect)
    .map((redirect) => ({ ...redirect, isSiteRule: guarded.has(sourceKey(redirect)) }));
}

export const addRedirect = (panel: PanelClient, redirect: NewRedirect) =>
  panel.write(
    uapi('Mime::add_redirect', {
      domain: redirect.domain,
      src: redirect.path,
      redirect: redirect.target,
      type: redirect.type === 301 ? 'permanent' : 'temp',
      redirect_wildcard: redirect.wildcard,
      redirect_www: WWW_CODES[redirect.www],
    }),
  );

/** Gives the redirects that are left, since the reply does not say whether a rule matched. */
export async function deleteRedirect(panel: PanelClient, redirect: Redirect): Promise<Redirect[]> {
  const { domain, path, folder, target } = redirect;
  await panel.write(
    uapi('Mime::delete_redirect', { domain, src: path, docroot: folder || undefined }),
  );
  const left = await listRedirects(panel).catch(() => {
    throw new Failure('outcomeUnknown');
  });
  if (left.some((each) => sourceKey(each) === sourceKey(redirect) && each.target === target))
    throw new Failure('notApplied');
  return left;
}
