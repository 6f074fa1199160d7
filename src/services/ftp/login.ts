import { Buffer } from 'buffer';

import type { Endpoint } from '@/domain/certificate';
import { Failure, failedWith } from '@/domain/failure';
import type { Socket, Sockets } from '@/platform/network.types';

import type { Credential } from '../credential';
import { withDeadline } from '../transport/deadline';
import type { TrustGate } from '../transport/trustGate';
import { Control, fitsInCommand, REPLY_TIMEOUT_MS } from './control';
import { dialectOf, workingFolder } from './dialect';
import { loginRefusal } from './refusals';
import { byteString, isSuccess, type Reply, ReplyParser } from './replies';
import type { Session } from './session';

// Short, because a firewall that drops FTP holds up the change to the panel route this long.
const CONNECT_TIMEOUT_MS = 8000;

export interface LoginOptions {
  endpoint: Endpoint;
  username: string;
  credential: Pick<Credential, 'use'>;
  /** False only by the owner's choice. */
  tls: boolean;
  sockets: Sockets;
  gate: TrustGate;
  /** The server's own name, from its panel. FTP's certificate is usually for this name. */
  serverName(): string | null;
}

/** Reads no further than it must, since the TLS handshake needs the socket to itself. */
async function greet(socket: Socket, { endpoint, tls }: LoginOptions): Promise<Reply> {
  const values = { ...endpoint };
  const parser = new ReplyParser();
  const replies: Reply[] = [];
  async function nextReply(): Promise<Reply> {
    for (;;) {
      const reply = replies.shift();
      if (reply) return reply;
      const chunk = await socket.read();
      if (!chunk) throw new Failure('connectionLost', { values });
      try {
        replies.push(...parser.push(chunk));
      } catch {
        throw new Failure('notFtp', { values });
      }
    }
  }

  // Asking before the greeting saves a round trip. If the server has hung up, the read says why.
  if (tls) await socket.write(Buffer.from('AUTH TLS\r\n')).catch(() => {});
  const greeting = await nextReply();
  if (greeting.code !== 220) {
    const failure = loginRefusal(greeting);
    throw failedWith(failure, 'ftpBusy') ? failure : new Failure('ftpUnavailable');
  }
  if (!tls) return greeting;
  if ((await nextReply()).code !== 234) throw new Failure('ftpNoTls', { values });
  // Whatever trails the 234 is unprotected, and could pose as the answer to a later command.
  if (replies.length > 0 || !parser.isBetweenReplies) throw new Failure('tlsFailed', { values });
  return greeting;
}

async function connectAs(name: string, options: LoginOptions) {
  const { endpoint, sockets, gate, tls } = options;
  const socket = await sockets.connect(endpoint, CONNECT_TIMEOUT_MS);
  try {
    const silent = () => new Failure('timeout', { values: { ...endpoint } });
    const greeting = await withDeadline(greet(socket, options), REPLY_TIMEOUT_MS, silent);
    const secured = tls ? await gate.secure(socket, endpoint, name) : null;
    return {
      control: new Control(secured ?? socket, endpoint.host),
      dialect: dialectOf(greeting),
      localAddress: socket.localAddress,
      remoteAddress: socket.remoteAddress,
      protect: async (data: Socket) => (secured ? gate.secureLike(data, secured) : data),
    };
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

/** Resolves once the password is accepted, with the replies to what was sent behind it. */
async function signIn(control: Control, { username, tls }: LoginOptions, password: string) {
  if (!fitsInCommand(username + password)) throw new Failure('unsendable');
  // Here even a 421 is an answer: its words say why we are turned away.
  const send = (command: string) =>
    control.send(byteString(Buffer.from(command)), { inStep: () => true });
  const accepted = (reply: Reply) => {
    if (reply.code >= 400) throw loginRefusal(reply);
  };

  const user = send(`USER ${username}`);
  // Unencrypted, the password waits: a server that demands TLS says so in this reply.
  if (!tls) accepted(await user);
  const pass = send(`PASS ${password}`);
  const protection = tls ? [send('PBSZ 0'), send('PROT P')] : [];
  const settings = { protection, binary: send('TYPE I'), folder: send('PWD') };
  accepted(await user);
  accepted(await pass);
  return settings;
}

/** Gives the function that opens one more signed-in connection. */
export function createLogin(options: LoginOptions): () => Promise<Session> {
  const { endpoint, credential } = options;
  let certifiedName: string | undefined;

  async function connect() {
    const names = [certifiedName, options.serverName(), endpoint.host];
    let question: unknown;
    for (const name of new Set(names)) {
      if (!name) continue;
      try {
        const connection = await connectAs(name, options);
        certifiedName = name;
        return connection;
      } catch (error) {
        if (!failedWith(error, 'certificateUntrusted', 'certificateChanged')) throw error;
        question = error;
      }
    }
    throw question;
  }

  return async () => {
    const connection = await connect();
    const { control, dialect } = connection;
    try {
      const settings = await credential.use((password) => signIn(control, options, password));
      if (!(await Promise.all(settings.protection)).every(isSuccess))
        throw new Failure('ftpDataNotSecured');
      const home = workingFolder(dialect, await settings.folder);
      if (!home || !isSuccess(await settings.binary)) throw new Failure('replyNotUnderstood');
      return { ...connection, home };
    } catch (error) {
      control.close();
      throw error;
    }
  };
}
