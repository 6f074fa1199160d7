import { t, type TextKey, type TextValues } from '@/i18n';
import { connectionFailures, fileFailures, panelFailures } from '@/i18n/strings';

import type { CertificateQuestion } from './certificate';

const wordings = { connectionFailures, panelFailures, fileFailures };
type Wordings = typeof wordings;

/** A kind exists by having its words, so none can reach the owner unworded. */
export type FailureKind = { [S in keyof Wordings]: keyof Wordings[S]['en'] }[keyof Wordings];

export interface FailureDetail {
  /** Fills the placeholders of the kind's words. Never a secret. */
  values?: TextValues;
  /** The server's own words, as plain text. */
  serverText?: string[];
  question?: CertificateQuestion;
}

function word(kind: FailureKind, { values, serverText = [] }: FailureDetail): string {
  if (kind === 'refused' && serverText.length > 0) return serverText.join('\n');
  const section = Object.entries(wordings).find(([, words]) => kind in words.en)?.[0];
  return [t(`${section}.${kind}` as TextKey, values), ...serverText].join('\n');
}

/** The one error that services throw. Its `message` is ready to show. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly detail: FailureDetail;

  constructor(kind: FailureKind, detail: FailureDetail = {}) {
    super(word(kind, detail));
    this.name = 'Failure';
    this.kind = kind;
    this.detail = detail;
  }
}

/** Another error's text is dropped: a library may have put a request, secret included, in it. */
export const toFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('unexpected');

export const failedWith = (error: unknown, ...kinds: FailureKind[]): boolean =>
  error instanceof Failure && kinds.includes(error.kind);
