import { Buffer } from 'buffer';

import { joinPath, parentPath } from '@/domain/remotePath';

export type RandomBytes = (count: number) => Uint8Array;

/** Web servers refuse to serve a name that starts with ".ht", and files can hold passwords. */
export const temporaryPaths = (randomBytes: RandomBytes) => (beside: string) =>
  joinPath(parentPath(beside), `.ht-hostkeel-${Buffer.from(randomBytes(16)).toString('hex')}`);
