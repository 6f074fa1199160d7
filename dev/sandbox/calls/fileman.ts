import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { modeFromBits } from '@/domain/fileMode';

import { handToFtpUser } from '../../ftp';
import type { SandboxAccount } from '../account';
import { realPath } from '../disk';
import { entryPath, operations, reasonOf, requireRoom, worded } from '../fileOperations';
import { call, defineModule, Refusal, type Upload } from '../module';

const feature = 'filemanager';

/** Like the real panel, it shows a link to a folder as that folder. */
function describe({ home, folder }: SandboxAccount, path: string, onDisk: fs.PathLike = path) {
  const own = fs.lstatSync(onDisk);
  const target = own.isSymbolicLink() && fs.existsSync(onDisk) ? fs.statSync(onDisk) : own;
  const stats = target.isDirectory() ? target : own;
  const fullpath = home + path.slice(folder.length);
  return {
    file: basename(fullpath),
    fullpath,
    path: dirname(fullpath),
    type: stats.isDirectory() ? 'dir' : stats.isSymbolicLink() ? 'link' : 'file',
    size: String(stats.size),
    mtime: Math.floor(stats.mtimeMs / 1000),
    mode: stats.mode,
    nicemode: modeFromBits(stats.mode),
  };
}

function storeUpload(account: SandboxAccount, folder: string, upload: Upload, overwrite: boolean) {
  const { name: file, bytes } = upload;
  try {
    if (/^\.{0,2}$|[<>;/]/.test(file)) throw new Refusal(`The name “${file}” is not allowed.`);
    const path = join(folder, file);
    if (overwrite) fs.rmSync(path, { force: true });
    // Opened before the space is checked, so a full account loses the file that it overwrites.
    fs.writeFileSync(path, '', { flag: 'wx', mode: 0o644 });
    handToFtpUser(path);
    requireRoom(account, bytes.length);
    fs.writeFileSync(path, bytes);
    return { file, status: 1, size: bytes.length, reason: `Upload of “${file}” succeeded.` };
  } catch (error) {
    return { file, status: 0, size: 0, reason: reasonOf(error) };
  }
}

const singlePath = (op: 'rename' | 'copy') =>
  call({
    feature,
    required: ['source', 'destination'],
    run(account, { source, destination }) {
      const [from, to] = [entryPath(account, source), entryPath(account, destination)];
      worded(() => operations[op](account, [from], to));
      return { src: source, dest: destination };
    },
  });

export default defineModule({
  uapi: {
    'Fileman::list_files': call({
      feature,
      required: ['dir'],
      optional: ['show_hidden'],
      run: (account, { dir, show_hidden }) =>
        worded(() => {
          const folder = fs.realpathSync(realPath(account, dir));
          const onDisk = (name: Buffer) => Buffer.concat([Buffer.from(`${folder}/`), name]);
          return fs
            .readdirSync(folder, 'buffer')
            .map((name) => describe(account, join(folder, name.toString()), onDisk(name)))
            .filter(({ file }) => show_hidden === '1' || !file.startsWith('.'));
        }),
    }),

    'Fileman::get_file_information': call({
      feature,
      required: ['path'],
      optional: ['show_hidden'],
      run: (account, { path }) => worded(() => describe(account, entryPath(account, path))),
    }),

    'Fileman::get_file_content': call({
      feature,
      required: ['dir', 'file'],
      optional: ['from_charset', 'to_charset', 'update_html_document_encoding'],
      run(account, { dir, file, from_charset = 'utf-8', update_html_document_encoding }) {
        const path = `${dir}/${file}`;
        const encoding = from_charset === 'ISO-8859-1' ? 'latin1' : 'utf8';
        const text = worded(() => fs.readFileSync(realPath(account, path), encoding));
        const rewrites = update_html_document_encoding !== '0' && /\.html?$/.test(file);
        const content = rewrites ? text.replace(/(charset=["']?)[\w-]+/i, '$1utf-8') : text;
        return { content, path, dir, filename: file, from_charset, to_charset: 'utf-8' };
      },
    }),

    'Fileman::upload_files': call({
      feature,
      optional: ['dir', 'overwrite'],
      run(account, { dir = '', overwrite }, { uploads: files }) {
        const folder = realPath(account, dir);
        const created = worded(() => fs.mkdirSync(folder, { recursive: true }));
        if (created) handToFtpUser(created);
        const uploads = files.map((file) => storeUpload(account, folder, file, overwrite === '1'));
        const succeeded = uploads.filter(({ status }) => status).length;
        return { uploads, succeeded, failed: uploads.length - succeeded, warned: 0 };
      },
    }),

    'Fileman::delete_file': call({
      feature,
      required: ['path'],
      run: (account, { path }) =>
        worded(() => operations.unlink(account, [entryPath(account, path)])),
    }),
    'Fileman::rename_file': singlePath('rename'),
    'Fileman::move_file': singlePath('rename'),
    'Fileman::copy_file': singlePath('copy'),
  },

  api2: {
    'Fileman::mkdir': call({
      feature,
      required: ['path', 'name'],
      optional: ['permissions'],
      run(account, { path, name, permissions = '0755' }) {
        const folder = entryPath(account, `${path}/${name}`);
        requireRoom(account, 1);
        worded(() => fs.mkdirSync(folder, parseInt(permissions, 8)));
        handToFtpUser(folder);
        return { path, name, permissions };
      },
    }),

    'Fileman::fileop': call({
      feature,
      required: ['op', 'sourcefiles', 'doubledecode'],
      optional: ['destfiles', 'metadata'],
      run(account, { op, sourcefiles, destfiles, metadata = '' }) {
        if (!Object.hasOwn(operations, op)) throw new Refusal(`Unknown operation “${op}”.`);
        // Split at every comma, and a piece without a leading slash starts at the home.
        const sources = sourcefiles.split(',');
        return (op === 'compress' ? [sources] : sources.map((one) => [one])).map((group) => {
          const row = { src: group.join(','), dest: destfiles ?? null };
          try {
            const paths = group.map((source) => entryPath(account, source)) as [string];
            const destination = entryPath(account, destfiles ?? '');
            operations[op as keyof typeof operations](account, paths, destination, metadata);
            return { ...row, result: 1 };
          } catch (error) {
            return { ...row, result: 0, err: reasonOf(error) };
          }
        });
      },
    }),
  },
});
