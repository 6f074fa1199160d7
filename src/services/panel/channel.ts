import { Buffer } from 'buffer';
import { parseSetCookie } from 'set-cookie-parser';
import { z } from 'zod';

import type { Endpoint } from '@/domain/certificate';
import { Failure, failedWith } from '@/domain/failure';
import type { AuthMode } from '@/domain/profile';
import type { ByteSink } from '@/platform/bytes.types';

import type { Https, HttpsRequest } from '../transport/https';
import { encodeCall, formPost, type PanelCall } from './call';
import { type Envelope, readEnvelope } from './envelopes';
import { envelopeOf, explainReply, jsonOf, refuseSiblingPort } from './replies';

export interface ChannelOptions {
  https: Pick<Https, 'request'>;
  endpoint: Endpoint;
  username: string;
  authMode: AuthMode;
  twoFactorCode?: string;
}

/** What a request carries to be let in. */
export interface Pass {
  pathPrefix: string;
  headers: Record<string, string>;
}

const ANSWER_LOST = ['timeout', 'connectionLost', 'cancelled', 'unexpected'] as const;
const ANSWER_GARBLED = [
  'serverError',
  'replyNotUnderstood',
  'replyTooLarge',
  'replyDamaged',
] as const;

const loginReply = z.object({ security_token: z.string().regex(/^\/cpsess\d+$/) });

/** The panel's requests, one by one. When a secret may be used is the client's concern. */
export function createChannel(options: ChannelOptions) {
  const { https, endpoint, username, authMode } = options;
  const twoFactorCode = authMode === 'password' && options.twoFactorCode?.replace(/\s/g, '');
  let twoFactorPass: Pass | undefined;

  function request(pass: Pass | null, { path, headers, ...rest }: HttpsRequest) {
    refuseSiblingPort(endpoint);
    return https.request({
      ...rest,
      path: (pass?.pathPrefix ?? '') + path,
      headers: { ...headers, ...pass?.headers },
      usesCookies: !pass?.headers.Authorization,
    });
  }

  async function cookieLogin(password: string): Promise<Pass> {
    const fields = { user: username, pass: password };
    const form = Object.entries(twoFactorCode ? { ...fields, tfa_token: twoFactorCode } : fields);
    const reply = await request(null, {
      method: 'POST',
      ...formPost('/login/?login_only=1', form),
    });
    const body = reply.status === 200 ? jsonOf(reply) : undefined;
    if (readEnvelope(body)?.ok === false) throw new Failure('signInRefused');
    const login = loginReply.safeParse(body);
    if (!login.success) throw explainReply(reply, endpoint);
    const cookie = parseSetCookie(reply.setCookies, { decodeValues: false }).findLast(
      ({ name }) => name === 'cpsession',
    );
    // A browser hides the cookie, and sends it by itself.
    const headers: Pass['headers'] = cookie ? { Cookie: `cpsession=${cookie.value}` } : {};
    return { pathPrefix: login.data.security_token, headers };
  }

  /** A two-factor code is good once, so its cookie stands in for the password from then on. */
  async function passFor(secret: string): Promise<Pass> {
    if (twoFactorCode) return (twoFactorPass ??= await cookieLogin(secret));
    const Authorization =
      authMode === 'token'
        ? `cpanel ${username}:${secret}`
        : `Basic ${Buffer.from(`${username}:${secret}`).toString('base64')}`;
    return { pathPrefix: '', headers: { Authorization } };
  }

  async function send(pass: Pass, call: PanelCall, extra: Partial<HttpsRequest>) {
    const reply = await request(pass, { method: 'POST', ...encodeCall(call, username), ...extra });
    return envelopeOf(reply, endpoint);
  }

  return {
    cookieLogin,
    passFor,
    signsInByCookie: Boolean(twoFactorCode),

    read: (pass: Pass, call: PanelCall) =>
      send(pass, call, { repeatable: true, maxBytes: call.maxReplyBytes }),

    /** Sent once. Whatever leaves it open whether the server acted becomes `outcomeUnknown`. */
    async write(pass: Pass, call: PanelCall, extra: Partial<HttpsRequest> = {}): Promise<Envelope> {
      try {
        return await send(pass, call, { ...extra, repeatable: false });
      } catch (error) {
        if (extra.signal?.aborted) throw error;
        throw failedWith(error, ...ANSWER_LOST, ...ANSWER_GARBLED)
          ? new Failure('outcomeUnknown')
          : error;
      }
    },

    async download(pass: Pass, file: string, sink: ByteSink, signal?: AbortSignal) {
      const path = `/download?skipencode=1&file=${encodeURIComponent(file)}`;
      const reply = await request(pass, { method: 'GET', path, sink, signal, repeatable: true });
      if (reply.status === 200) return;
      const name = file.slice(file.lastIndexOf('/') + 1);
      if (reply.status === 404) throw new Failure('notFound', { values: { name } });
      const failure = explainReply(reply, endpoint);
      // Outside the two APIs, being turned away says nothing about the password.
      const turnedAway = failedWith(failure, 'signInRefused', 'redirected');
      throw turnedAway ? new Failure('downloadRefused') : failure;
    },
  };
}
