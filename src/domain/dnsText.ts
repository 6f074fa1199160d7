import { Buffer } from 'buffer';
import { z } from 'zod';

import { says } from '@/i18n';

import { requiredText } from './rules';

const MAX_PIECE_BYTES = 255;
// Fits a record's 64 KB, whatever the characters.
const MAX_TEXT_LENGTH = 16_000;

const QUOTED_PIECE = /"((?:[^"\\]|\\[^])*)"/g;
const QUOTED_VALUE = /^\(?\s*((?:"(?:[^"\\]|\\[^])*"\s*)+)(?:\)\s*(?:;.*)?)?$/;
const STARTS_QUOTED = /^\(?\s*["“”]/;
const WHOLE_RECORD = /^\S+\s+(\d+\s+)?(IN\s+TXT\s|TXT\s+["(])/i;
const DKIM_KEY = /^(v=DKIM1|k=rsa|k=ed25519)\b/;

/** A TXT value as the pieces that DNS stores, never cut inside a character. */
export function splitText(text: string): string[] {
  const pieces: string[] = [];
  let [piece, bytes] = ['', 0];
  for (const character of text) {
    const size = Buffer.byteLength(character);
    if (bytes + size > MAX_PIECE_BYTES) {
      pieces.push(piece);
      [piece, bytes] = ['', 0];
    }
    piece += character;
    bytes += size;
  }
  return [...pieces, piece];
}

/** In a zone file, `\"` is a quote and `\195\169` are two bytes. */
const unescape = (piece: string) =>
  piece.replace(/((?:\\\d{3})+)|\\([^])/g, (_, codes?: string, character = '') =>
    codes ? Buffer.from(codes.split('\\').slice(1).map(Number)).toString() : character,
  );

/** Null when the text opens a quote but is not made of quoted pieces. */
function unquote(text: string): string | null {
  if (!STARTS_QUOTED.test(text)) return text;
  // Phone keyboards and web pages curl the quotes.
  const straight = text.includes('"') ? text : text.replace(/[“”]/g, '"');
  const pieces = QUOTED_VALUE.exec(straight)?.[1]?.match(QUOTED_PIECE);
  return pieces?.map((piece) => unescape(piece.slice(1, -1))).join('') ?? null;
}

/** Only in a key is it certain that a line break, or the seam of two pieces, stands for nothing. */
function joinKey(text: string): string {
  if (!DKIM_KEY.test(text)) return text;
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/;$/, '; '))
    .join('')
    .replace(/\bp=[^;]*/, (key) => key.replace(/"\s*"/g, ''))
    .trim();
}

/** A TXT value as providers print it: bare, in quotes, or in several quoted pieces. */
export const pastedText = requiredText
  .max(MAX_TEXT_LENGTH, { ...says('rules.tooLong', { count: MAX_TEXT_LENGTH }), abort: true })
  .refine((text) => !WHOLE_RECORD.test(text), says('dns.errors.wholeRecord'))
  .transform(unquote)
  .pipe(z.string(says('dns.errors.quotes')).min(1, says('rules.required')))
  .transform(joinKey)
  .refine((text) => !/[\r\n]/.test(text), says('rules.oneLine'));
