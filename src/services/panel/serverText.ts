import { decodeHTMLStrict } from 'entities/decode';

const MASK = '••••••';
const MAX_LENGTH = 4000;
const LINE_BREAK = /<(?:br|\/p|\/li|\/div) ?\/?>|\r\n?/gi;
// Only real tags, so that "<info@example.com>" is kept.
const TAG = /<\/?(?:a|b|code|div|em|font|h\d|i|li|ol|p|pre|span|strong|tt|u|ul)(?:\s[^<>]*)?>/gi;

/** A server's messages as plain text, once each, without the secrets that it may have echoed. */
export function cleanServerText(messages: unknown[], secrets: string[] = []): string[] {
  const spellings = secrets
    .filter(Boolean)
    .flatMap((secret) => [secret, new URLSearchParams([['', secret]]).toString().slice(1)])
    .sort((a, b) => b.length - a.length);
  const mask = (message: string) =>
    spellings.reduce((rest, secret) => rest.replaceAll(secret, MASK), message);

  const texts = messages
    .flat()
    .filter((message) => typeof message === 'string')
    // Masked on both sides of decoding: a secret can come back raw or as entities.
    .map((message) => mask(message).replace(LINE_BREAK, '\n').replace(TAG, ''))
    .map((message) => mask(decodeHTMLStrict(message)).trim().slice(0, MAX_LENGTH));
  return [...new Set(texts)].filter(Boolean);
}
