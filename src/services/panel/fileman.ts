import { Buffer } from 'buffer';
import { z } from 'zod';

import { Failure, failedWith } from '@/domain/failure';
import { type Cancellable, fileFailure } from '@/domain/file';
import { modeFromBits } from '@/domain/fileMode';
import { baseName, parentPath } from '@/domain/remotePath';
import type { ByteSource } from '@/platform/bytes.types';

import { api2, type Params, uapi } from './call';
import type { PanelClient } from './client';
import { cleanServerText } from './serverText';
import { flag, number, text, unixTime } from './values';

// The panel's file calls. Every path here is absolute, as the server spells it.

const row = z.object({
  file: text,
  fullpath: text,
  type: z.string(),
  size: number.nullish().transform((size) => size ?? 0),
  mtime: unixTime,
  nicemode: text
    .pipe(z.string().regex(/^[0-7]+$/))
    .transform((octal) => modeFromBits(parseInt(octal, 8))),
});

export type FileRow = z.infer<typeof row>;

export const listFiles = (panel: PanelClient, dir: string) =>
  panel.read(uapi('Fileman::list_files', { dir, show_hidden: true }), z.array(row));

export const describeFile = (panel: PanelClient, path: string) =>
  panel.read(uapi('Fileman::get_file_information', { path, show_hidden: true }), row);

const ENVELOPE_BYTES = 64 * 1024;

/** Read as Latin-1, each character of the reply is one byte of the file. */
export async function readFileBytes(
  panel: PanelClient,
  path: string,
  maxBytes: number,
): Promise<Uint8Array> {
  const call = uapi('Fileman::get_file_content', {
    dir: parentPath(path),
    file: baseName(path),
    from_charset: 'ISO-8859-1',
    to_charset: 'UTF-8',
    update_html_document_encoding: false,
  });
  const bytes = z.string().refine((content) => !/[\u0100-\uffff]/.test(content));
  // JSON can spend six characters on a byte.
  const maxReplyBytes = 6 * maxBytes + ENVELOPE_BYTES;
  const { content } = await panel.read({ ...call, maxReplyBytes }, z.object({ content: bytes }));
  return Buffer.from(content, 'latin1');
}

export async function uploadFile(
  panel: PanelClient,
  path: string,
  source: ByteSource,
  options?: Cancellable,
) {
  const call = uapi('Fileman::upload_files', { dir: parentPath(path), overwrite: true });
  const reply = z.object({ uploads: z.tuple([z.object({ status: flag, reason: text })]) });
  const { uploads } = await panel.upload(call, { name: baseName(path), source }, reply, options);
  const [{ status, reason }] = uploads;
  if (!status) throw new Failure('refused', { serverText: cleanServerText([reason], []) });
}

export const makeFolder = (panel: PanelClient, path: string) =>
  panel.write(
    api2('Fileman::mkdir', { path: parentPath(path), name: baseName(path), permissions: '0755' }),
  );

/** `fileop` splits its lists at commas, so "a,public_html" would name the whole site. */
export const fitsFileop = (path: string) => !path.includes(',');

type Operation = 'unlink' | 'rename' | 'copy' | 'chmod' | 'compress' | 'extract';

export async function fileop(
  panel: PanelClient,
  op: Operation,
  sources: string[],
  more: { destfiles?: string; metadata?: string } = {},
) {
  const unfit = [...sources, more.destfiles ?? ''].find((path) => !fitsFileop(path));
  if (unfit) throw fileFailure('nameUnsafe', unfit);
  const params = { op, sourcefiles: sources.join(','), ...more, doubledecode: false };
  await panel.write(api2('Fileman::fileop', params));
}

/** Since version 136 there are calls for one path, which may hold a comma. */
async function singlePathCall(panel: PanelClient, name: string, path: string, params: Params) {
  try {
    await panel.write(uapi(`Fileman::${name}`, params));
  } catch (error) {
    // In any language, the refusal of an unknown function names that function.
    const isOlderServer = failedWith(error, 'refused') && String(error).includes(name);
    throw isOlderServer ? fileFailure('nameUnsafe', path) : error;
  }
}

/** Takes a folder's contents with it. */
export const deletePath = (panel: PanelClient, path: string) =>
  fitsFileop(path)
    ? fileop(panel, 'unlink', [path])
    : singlePathCall(panel, 'delete_file', path, { path });

function relocate(panel: PanelClient, op: Operation, call: string, paths: [string, string]) {
  const [source, destination] = paths;
  const unfit = paths.find((path) => !fitsFileop(path));
  return unfit
    ? singlePathCall(panel, call, unfit, { source, destination })
    : fileop(panel, op, [source], { destfiles: destination });
}

export function movePath(panel: PanelClient, from: string, to: string) {
  const call = parentPath(from) === parentPath(to) ? 'rename_file' : 'move_file';
  return relocate(panel, 'rename', call, [from, to]);
}

export const copyPath = (panel: PanelClient, from: string, to: string) =>
  relocate(panel, 'copy', 'copy_file', [from, to]);
