import type { RemoteFile } from './file';

export type FileOrder = 'name' | 'size' | 'modified';

const withoutCaseOrAccents = (text: string) =>
  (/[^ -~]/.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text
  ).toLowerCase();

// Keys are made once and compared as plain text: Intl.Collator costs a native call each time.
const nameKey = (name: string) =>
  withoutCaseOrAccents(name).replace(/\d+/g, (digits) => digits.padStart(16, '0'));

const MEASURES: Record<FileOrder, (file: RemoteFile) => number> = {
  name: () => 0,
  size: (file) => file.size,
  modified: (file) => file.modifiedAt.getTime(),
};

/** Folders first. Names sort as people expect: "2" before "10", whatever the case or accent. */
export function sortFiles(files: RemoteFile[], order: FileOrder, descending = false): RemoteFile[] {
  const direction = descending ? -1 : 1;
  const nameDirection = order === 'name' ? direction : 1;
  return files
    .map((file) => ({ file, measure: MEASURES[order](file), key: nameKey(file.name) }))
    .sort(
      (a, b) =>
        Number(b.file.isDir) - Number(a.file.isDir) ||
        (a.measure - b.measure) * direction ||
        (a.key < b.key ? -1 : Number(a.key > b.key)) * nameDirection,
    )
    .map(({ file }) => file);
}

export function filterFiles(files: RemoteFile[], typed: string): RemoteFile[] {
  const wanted = withoutCaseOrAccents(typed.trim());
  return wanted ? files.filter(({ name }) => withoutCaseOrAccents(name).includes(wanted)) : files;
}
