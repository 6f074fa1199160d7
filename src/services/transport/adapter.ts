import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { splitCookiesString } from 'set-cookie-parser';

import type { Endpoint } from '@/domain/certificate';
import type { ByteSource } from '@/platform/bytes.types';

import type { Body } from './body';

export type RequestBody = string | ByteSource | undefined;

export interface ReplyHead {
  status: number;
  /** Names are in lower case. Set-Cookie is in `setCookies` alone. */
  headers: Record<string, string>;
  setCookies: string[];
}

/** What both adapters give axios as a response's data: the body is still to be read. */
export interface OpenReply {
  head: ReplyHead;
  body: Body;
}

/** "host:port", with an IPv6 address in brackets. */
export const authorityOf = ({ host, port }: Endpoint) =>
  `${host.includes(':') ? `[${host}]` : host}:${port}`;

export function toResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  fields: Iterable<[string, string]>,
  body: Body,
): AxiosResponse<OpenReply> {
  const joined = new Map<string, string>();
  const setCookies: string[] = [];
  for (const [name, value] of fields) {
    if (name === 'set-cookie') setCookies.push(...splitCookiesString(value));
    else joined.set(name, joined.has(name) ? `${joined.get(name)}, ${value}` : value);
  }
  const head = { status, headers: Object.fromEntries(joined), setCookies };
  return { config, status, statusText: '', headers: {}, data: { head, body } };
}
