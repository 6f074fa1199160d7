import { Failure } from '@/domain/failure';

import { cleanServerText } from './serverText';

export type Envelope = { ok: true; data: unknown } | { ok: false; messages: unknown[] };

type Fields = Record<string, unknown>;

const fieldsOf = (value: unknown) => (typeof value === 'object' && value ? value : {}) as Fields;
const rowsOf = (value: unknown) => [value].flat().map(fieldsOf);

// In lists `status` is ordinary data, such as "complete", so only these two mean failure.
const isZero = (value: unknown) => value === 0 || value === '0';

function fromUapi({ status, data, errors, warnings, messages }: Fields): Envelope | null {
  if (status === 1 || status === '1') return { ok: true, data: data ?? null };
  if (!isZero(status)) return null;
  const uploadReasons = rowsOf(fieldsOf(data).uploads).map((upload) => upload.reason);
  return { ok: false, messages: [errors, uploadReasons, warnings, messages] };
}

/** `event.result: 1` only says that the call ran; each module reports failure in its own way. */
function fromApi2({ error, event, data }: Fields): Envelope | null {
  const rows = rowsOf(data);
  const failed = [fieldsOf(event), ...rows, fieldsOf(rows[0]?.result)].filter(
    (part) => isZero(part.result) || isZero(part.status),
  );
  if (!error && failed.length === 0) return data === undefined ? null : { ok: true, data };
  const explaining = isZero(fieldsOf(event).result) ? [...failed, ...rows] : failed;
  const reasons = explaining.map((part) => [part.reason, part.err, part.statusmsg, part.statustxt]);
  return { ok: false, messages: [error, ...reasons] };
}

/** Null when `body` is neither API's envelope. */
export function readEnvelope(body: unknown): Envelope | null {
  const fields = fieldsOf(body);
  return 'cpanelresult' in fields ? fromApi2(fieldsOf(fields.cpanelresult)) : fromUapi(fields);
}

/** The reply's data, or `refused` with all that the server said. */
export function unwrap(envelope: Envelope, secrets: string[] = []): unknown {
  if (envelope.ok) return envelope.data;
  throw new Failure('refused', { serverText: cleanServerText(envelope.messages, secrets) });
}
