import type { Endpoint } from '@/domain/certificate';
import { Failure, type FailureKind } from '@/domain/failure';

import type { HttpsReply } from '../transport/https';
import { type Envelope, readEnvelope } from './envelopes';

const BOT_FILTER = /bot-protection|<title>\s*(one moment, please|just a moment)/i;

/** The panel's siblings, known by their usual ports and by the cookies that their pages set. */
const SIBLINGS = [
  { kind: 'whmPort', ports: [2086, 2087], cookie: 'whostmgrsession=' },
  { kind: 'webmailPort', ports: [2095, 2096], cookie: 'webmailsession=' },
] as const;

/** Asked before anything is sent, since a login there would count as a failed one. */
export function refuseSiblingPort({ port }: Endpoint) {
  const sibling = SIBLINGS.find(({ ports }) => ports.some((usual) => usual === port));
  if (sibling) throw new Failure(sibling.kind, { values: { port } });
}

export function jsonOf(reply: HttpsReply): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    return undefined;
  }
}

function kindOf({ status, headers, setCookies, text }: HttpsReply): FailureKind {
  if (headers['cf-mitigated'] || BOT_FILTER.test(text)) return 'botFilter';
  const sets = (cookie: string) => setCookies.some((line) => line.startsWith(cookie));
  const sibling = SIBLINGS.find(({ cookie }) => sets(cookie));
  if (sibling && !sets('cpsession=')) return sibling.kind;
  if (status === 401 || status === 403) return 'signInRefused';
  if (status === 429) return 'tooManyRequests';
  if (status >= 500) return 'serverError';
  // A fetch that may not follow a redirect reports it as status 0.
  if (status === 0 || (status >= 300 && status < 400)) return 'redirected';
  return status === 200 && !text.trimStart().startsWith('<') ? 'replyNotUnderstood' : 'notPanel';
}

/** Why a reply is not the one that the panel would give. */
export const explainReply = (reply: HttpsReply, { host, port }: Endpoint) =>
  new Failure(kindOf(reply), { values: { host, port, status: reply.status } });

/** An envelope, even one that refuses the call, shows that the login was accepted. */
export function envelopeOf(reply: HttpsReply, endpoint: Endpoint): Envelope {
  const envelope = reply.status === 200 ? readEnvelope(jsonOf(reply)) : null;
  if (!envelope) throw explainReply(reply, endpoint);
  return envelope;
}
