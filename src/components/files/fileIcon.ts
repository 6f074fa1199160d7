import { fileKind, type FileKind, type NamedFile } from '@/domain/fileKind';
import type { Tone } from '@/theme';

import type { IconName } from '../Icon';

const LOOKS: Record<FileKind, { icon: IconName; tone: Tone }> = {
  folder: { icon: 'folder', tone: 'warning' },
  link: { icon: 'link-outline', tone: 'neutral' },
  text: { icon: 'document-text-outline', tone: 'info' },
  image: { icon: 'image-outline', tone: 'success' },
  code: { icon: 'code-slash-outline', tone: 'accent' },
  settings: { icon: 'settings-outline', tone: 'info' },
  archive: { icon: 'archive-outline', tone: 'danger' },
  database: { icon: 'server-outline', tone: 'info' },
  video: { icon: 'film-outline', tone: 'success' },
  audio: { icon: 'musical-notes-outline', tone: 'success' },
  document: { icon: 'reader-outline', tone: 'danger' },
  binary: { icon: 'document-outline', tone: 'neutral' },
};

/** Spread it into a `Row` or an `IconTile`. */
export const fileIcon = (file: NamedFile) => LOOKS[fileKind(file)];
