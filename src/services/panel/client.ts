import type { z } from 'zod';

import { Failure, failedWith } from '@/domain/failure';
import type { AuthMode } from '@/domain/profile';
import type { ByteSink } from '@/platform/bytes.types';

import type { Credential } from '../credential';
import { type PanelCall, passwordsIn, uapi } from './call';
import { type ChannelOptions, createChannel, type Pass } from './channel';
import { unwrap } from './envelopes';
import { multipartForm, type UploadedFile } from './multipart';
import { parseReply } from './values';

interface Cancellable {
  signal?: AbortSignal;
}

/** Each `schema` describes the envelope's `data`. */
export interface PanelClient {
  readonly username: string;
  readonly authMode: AuthMode;
  read<T>(call: PanelCall, schema: z.ZodType<T>): Promise<T>;
  /** Never sent twice. Fails with `outcomeUnknown` when the answer is lost. */
  write(call: PanelCall): Promise<void>;
  write<T>(call: PanelCall, schema: z.ZodType<T>): Promise<T>;
  upload<T>(
    call: PanelCall,
    file: UploadedFile,
    schema: z.ZodType<T>,
    options?: Cancellable,
  ): Promise<T>;
  /** Password profiles only. */
  download(absolutePath: string, sink: ByteSink, options?: Cancellable): Promise<void>;
}

/** The cheapest call that needs a login. */
export const loginProof = uapi('Variables::get_user_information', { name: 'user' });

export function createPanelClient(options: ChannelOptions & { credential: Credential }) {
  const { credential, username, authMode } = options;
  const channel = createChannel(options);
  let accepted = false;
  let failedProof: unknown;
  let downloadPass: Pass | undefined;
  let loggingIn: Promise<Pass> | undefined;

  async function exchange(verb: 'read' | 'write', call: PanelCall): Promise<unknown> {
    const failedBefore = failedProof;
    const { envelope, secret } = await credential.use(async (secret) => {
      // Calls that queued behind a failed first one share its fate, not 20 seconds each.
      if (!accepted && failedProof !== failedBefore) throw failedProof;
      try {
        const envelope = await channel[verb](await channel.passFor(secret), call);
        accepted = true;
        return { envelope, secret };
      } catch (error) {
        if (verb === 'read') failedProof = error;
        throw error;
      }
    });
    return unwrap(envelope, [secret, ...passwordsIn(call)]);
  }

  /** For work that is too long to hold the credential, or that happens outside this client. */
  async function acceptedSecret(): Promise<string> {
    if (!accepted) await unlessRefused(exchange('read', loginProof));
    return credential.use(async (secret) => secret);
  }

  function requirePassword() {
    if (authMode !== 'password') throw new Failure('needsPassword');
  }

  async function logInForDownloads(): Promise<Pass> {
    if (channel.signsInByCookie) {
      // Shows that the cookie still lives, or has the owner asked for a new code.
      await unlessRefused(exchange('read', loginProof));
      return channel.passFor(await acceptedSecret());
    }
    const pass = await credential.use(channel.cookieLogin);
    // A login that still waits for its two-factor code would download that page as the file.
    await channel.read(pass, loginProof).catch((error) => {
      const turnedAway = failedWith(error, 'signInRefused', 'redirected', 'notPanel');
      throw turnedAway ? new Failure('downloadRefused') : error;
    });
    return pass;
  }

  const panel: PanelClient = {
    username,
    authMode,

    read: async (call, schema) => parseReply(schema, await exchange('read', call)),

    async write<T>(call: PanelCall, schema?: z.ZodType<T>) {
      const data = await exchange('write', call);
      return schema && parseReply(schema, data);
    },

    async upload(call, file, schema, { signal } = {}) {
      const form = multipartForm(call.fields, file);
      const secret = await acceptedSecret();
      try {
        const pass = await channel.passFor(secret);
        const envelope = await channel.write(pass, call, { ...form, signal });
        return parseReply(schema, unwrap(envelope, [secret]));
      } catch (error) {
        if (failedWith(error, 'signInRefused')) credential.stop(error as Failure);
        throw error;
      }
    },

    async download(absolutePath, sink, { signal } = {}) {
      requirePassword();
      const kept = downloadPass;
      const pass =
        kept ?? (await (loggingIn ??= logInForDownloads().finally(() => (loggingIn = undefined))));
      downloadPass = pass;
      try {
        await channel.download(pass, absolutePath, sink, signal);
      } catch (error) {
        if (!failedWith(error, 'downloadRefused')) throw error;
        if (downloadPass === pass) downloadPass = undefined;
        if (!kept) throw error;
        // A cookie is tied to the phone's address, so a kept one dies with a change of network.
        await panel.download(absolutePath, sink, { signal });
      }
    },
  };

  return {
    panel,
    hasSignedIn: () => accepted,

    async withPassword<T>(use: (password: string) => T | Promise<T>): Promise<T> {
      requirePassword();
      return acceptedSecret().then(use);
    },

    /** A write by whoever already holds the credential. */
    async writeWith(secret: string, call: PanelCall) {
      const envelope = await channel.write(await channel.passFor(secret), call);
      unwrap(envelope, [secret, ...passwordsIn(call)]);
    },
  };
}

/** Null when the server refuses: an older one lacks the call, or the host switched it off. */
export async function unlessRefused<T>(reading: Promise<T>): Promise<T | null> {
  try {
    return await reading;
  } catch (error) {
    if (failedWith(error, 'refused')) return null;
    throw error;
  }
}
