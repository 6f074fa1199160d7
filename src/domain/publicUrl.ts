import type { Domain } from './domain';
import type { RemoteFile } from './file';
import { isWithin, pathParts, pathToBytes } from './remotePath';

// By bytes, since a name need not be UTF-8.
const encodePart = (part: string) =>
  pathToBytes(part).replace(
    /[^\w.~-]/g,
    (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0').toUpperCase()}`,
  );

/** Its address on the site with the longest matching document root. Null when no site serves it. */
export function publicUrl(
  domains: readonly Domain[],
  { path, isDir }: Pick<RemoteFile, 'path' | 'isDir'>,
): string | null {
  let site: { name: string; depth: number } | undefined;
  for (const { name, docRoot } of domains) {
    if (docRoot === null || name.startsWith('*') || !isWithin(path, docRoot)) continue;
    const depth = pathParts(docRoot).length;
    if (!site || depth > site.depth) site = { name, depth };
  }
  if (!site) return null;
  const parts = pathParts(path).slice(site.depth).map(encodePart);
  return `https://${[site.name, ...parts].join('/')}${isDir ? '/' : ''}`;
}
