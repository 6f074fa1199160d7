import { Buffer } from 'buffer';

import { Failure } from './failure';

// A remote path starts at the account's home, written "/", and has no empty, "." or ".." part.

export const HOME = '/';

// Names are bytes. In one that is not UTF-8, each byte above 127 is held as a private-use
// character, so that the name goes back to the server exactly as it came.
const RAW_BYTE_BASE = 0xf700;
const RAW_BYTES = /[\uf780-\uf7ff]/g;
const NOT_ASCII = /[\u0080-\uffff]/;

export const hasRawBytes = (path: string) => path.search(RAW_BYTES) >= 0;

/** A path or name for the owner to read. Bytes that are not UTF-8 are read as Latin-1. */
export const showPath = (path: string) =>
  path.replace(RAW_BYTES, (held) => String.fromCharCode(held.charCodeAt(0) - RAW_BYTE_BASE));

/** `bytes` holds one byte per character. */
export function pathFromBytes(bytes: string): string {
  if (!NOT_ASCII.test(bytes)) return bytes;
  return bytes.replace(/[^/]+/g, (name) => {
    const text = Buffer.from(name, 'latin1').toString('utf8');
    if (pathToBytes(text) === name) return text;
    return name.replace(/[\x80-\xff]/g, (byte) =>
      String.fromCharCode(RAW_BYTE_BASE + byte.charCodeAt(0)),
    );
  });
}

export const pathToBytes = (path: string) =>
  showPath(
    path.replace(/[\u0080-\uf77f\uf800-\uffff]+/g, (text) => Buffer.from(text).toString('latin1')),
  );

export const pathParts = (path: string) => path.split('/').filter(Boolean);

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const parentPath = (path: string) => path.slice(0, path.lastIndexOf('/')) || HOME;

export const joinPath = (folder: string, name: string) =>
  folder === HOME ? `/${name}` : `${folder}/${name}`;

export const showName = (path: string) => showPath(baseName(path)) || HOME;

export const isEntryName = (name: string) => !/^\.{0,2}$|[/\0]/.test(name);

/** True for the folder itself too. */
export const isWithin = (path: string, folder: string) =>
  path === folder || path.startsWith(joinPath(folder, ''));

/** Where `typed` leads from `folder`, or null when that is outside the home. */
export function resolvePath(folder: string, typed: string): string | null {
  const parts = typed.startsWith('/') ? [] : pathParts(folder);
  for (const part of pathParts(typed)) {
    if (part === '.') continue;
    if (part !== '..') parts.push(part);
    else if (parts.pop() === undefined) return null;
  }
  return `/${parts.join('/')}`;
}

/** The server's own spelling of `path`, given where it keeps the home. */
export function toServerPath(home: string, path: string): string {
  if (resolvePath(HOME, path) !== path || path.includes('\0')) throw new Failure('outsideHome');
  return path === HOME ? home : joinPath(home, path.slice(1));
}

/** Null when `serverPath` is outside the home. */
export function fromServerPath(home: string, serverPath: string): string | null {
  return isWithin(serverPath, home) ? resolvePath(HOME, serverPath.slice(home.length)) : null;
}
