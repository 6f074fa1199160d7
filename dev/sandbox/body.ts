import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import busboy from 'busboy';

import type { Upload } from './module';

export interface Body {
  /** The query's fields and the body's together. */
  form: URLSearchParams;
  json?: unknown;
  uploads?: Upload[];
}

export async function readBody(request: IncomingMessage, url: URL): Promise<Body> {
  const form = new URLSearchParams(url.search);
  const type = request.headers['content-type'] ?? '';

  if (type.startsWith('multipart/form-data')) {
    const uploads: Promise<Upload>[] = [];
    const parser = busboy({ headers: request.headers, defParamCharset: 'utf8', preservePath: true })
      .on('field', (name, value) => form.append(name, value))
      .on('file', (_field, stream, { filename = '' }) => {
        const upload = buffer(stream).then((bytes) => ({ name: filename, bytes }));
        // A cut upload fails the pipeline too, which reports it.
        upload.catch(() => {});
        uploads.push(upload);
      });
    await pipeline(request, parser);
    return { form, uploads: await Promise.all(uploads) };
  }

  const text = (await buffer(request)).toString();
  if (type.startsWith('application/json')) return { form, json: JSON.parse(text) };
  if (type.startsWith('application/x-www-form-urlencoded')) {
    new URLSearchParams(text).forEach((value, name) => form.append(name, value));
  }
  return { form };
}
