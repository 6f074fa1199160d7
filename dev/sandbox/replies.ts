import type { Readable } from 'node:stream';

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string | Readable;
}

const replyOf =
  (type: string) =>
  (status: number, body: Reply['body'], headers: Reply['headers'] = {}): Reply => ({
    status,
    headers: { 'Content-Type': type, ...headers },
    body,
  });

export const html = replyOf('text/html; charset=utf-8');
export const bytes = replyOf('application/octet-stream');
export const json = (status: number, body: unknown, headers?: Reply['headers']) =>
  replyOf('application/json; charset=utf-8')(status, JSON.stringify(body), headers);

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A plain page. `content` is HTML. */
export const htmlPage = (title: string, content = '') => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; margin: 24px; color: #1f2937; background: #fff }
  input, button { display: block; margin: 4px 0 16px; padding: 10px; font: inherit }
</style>
<main><h1>${escapeHtml(title)}</h1>${content}</main>
</html>`;
