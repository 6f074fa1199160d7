import { Buffer } from 'buffer';

import { Failure } from '@/domain/failure';
import type { ByteSource } from '@/platform/bytes.types';

import type { PanelCall } from './call';

export interface UploadedFile {
  name: string;
  source: ByteSource;
}

// No escape for these is understood by every server, and a changed name could replace another file.
const UNSENDABLE = /["\\\r\n\0]/;

const randomWord = () => Math.random().toString(36).slice(2);

/** A form with one file, read piece by piece as it is sent. */
export function multipartForm(fields: PanelCall['fields'], { name, source }: UploadedFile) {
  if (UNSENDABLE.test(name)) throw new Failure('nameNotUploadable', { values: { name } });
  const boundary = `hostkeel-${randomWord()}${randomWord()}${randomWord()}`;
  const part = (field: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${field}"`;
  const head = Buffer.from(
    fields.map(([field, value]) => `${part(field)}\r\n\r\n${value}\r\n`).join('') +
      `${part('file-0')}; filename="${name}"\r\nContent-Type: application/octet-stream\r\n\r\n`,
  );
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);

  const [before, after] = [[head], [tail]];
  const body: ByteSource = {
    size: head.length + source.size + tail.length,
    read: async () =>
      after.length === 0 ? null : (before.pop() ?? (await source.read()) ?? after.pop() ?? null),
  };
  return { headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` }, body };
}
