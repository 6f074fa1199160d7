import { MAX_IMAGE_BYTES, type RemoteFile } from './file';

const EXTENSIONS = {
  image: 'jpg jpeg png gif webp avif bmp ico heic',
  code: 'php phtml html htm shtml css scss less js mjs cjs ts jsx tsx vue json xml svg py pl cgi rb sh twig tpl',
  settings: 'htaccess htpasswd env ini conf config cnf yml yaml toml',
  archive: 'zip tar gz tgz bz2',
  database: 'sql',
  video: 'mp4 m4v mov webm avi mkv',
  audio: 'mp3 m4a wav ogg flac',
  document: 'pdf doc docx xls xlsx ppt pptx odt ods',
  binary: 'woff woff2 ttf otf eot rar 7z xz wpress sqlite psd tif tiff mo so exe iso',
};

export type FileKind = keyof typeof EXTENSIONS | 'folder' | 'link' | 'text';
export type NamedFile = Pick<RemoteFile, 'name'> & Partial<Pick<RemoteFile, 'isDir' | 'isLink'>>;

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map((extension) => [`.${extension}`, kind as FileKind]),
  ),
);

/** By the name alone. What is unknown counts as text, until its bytes say otherwise. */
export function fileKind({ name, isDir, isLink }: NamedFile): FileKind {
  if (isDir) return 'folder';
  if (isLink) return 'link';
  return KINDS.get(name.slice(name.lastIndexOf('.')).toLowerCase()) ?? 'text';
}

const TEXT_KINDS: FileKind[] = ['text', 'code', 'settings', 'database'];

/** Null where only a download will do. The text viewer has its own answer for a large file. */
export function viewerFor({ name, size }: RemoteFile): 'text' | 'image' | null {
  const kind = fileKind({ name });
  if (kind === 'image') return size <= MAX_IMAGE_BYTES ? 'image' : null;
  return TEXT_KINDS.includes(kind) ? 'text' : null;
}

/** "site.tar.gz" is "site" and ".tar.gz". A dotfile's leading dot starts no extension. */
export function splitExtension({ name, isDir }: NamedFile): [stem: string, extension: string] {
  const extension = isDir ? '' : (/(\.tar)?\.[^.]+$/i.exec(name.slice(1))?.[0] ?? '');
  return [name.slice(0, name.length - extension.length), extension];
}
