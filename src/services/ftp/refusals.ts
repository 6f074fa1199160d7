import { Failure, type FailureKind } from '@/domain/failure';
import { fileFailure } from '@/domain/file';
import { pathFromBytes, showPath } from '@/domain/remotePath';

import type { Reply } from './replies';

const SHOWN_LINES = 3;
const SHOWN_LINE_LENGTH = 300;

// One code covers many causes. Matching only line ends keeps a file's name from passing as one.
const CAUSES: [RegExp, FailureKind][] = [
  [/(quota exceeded|no space left on device|error during write to file)$/im, 'accountFull'],
  [/no such file or directory$/im, 'notFound'],
  [/directory not empty$/im, 'folderNotEmpty'],
  [/file exists$/im, 'alreadyExists'],
  [/not a directory$/im, 'notAFolder'],
  [/(is a directory|regular files?)$/im, 'notAFile'],
  [/(permission denied|operation not permitted)$/im, 'permissionDenied'],
];

const CONNECTION_LIMIT =
  /(too many|maximum number of) (allowed )?(conn|user|client|host|sess)|\(the maximum\)/i;

const wordsOf = ({ lines }: Reply) =>
  lines
    .slice(0, SHOWN_LINES)
    .map((line) => showPath(pathFromBytes(line.replace(/^\d{3}[ -]?/, ''))))
    .map((line) => line.slice(0, SHOWN_LINE_LENGTH));

/** Why the server turned down a command about `path`. */
export function refusal(reply: Reply, path: string): Failure {
  const text = reply.lines.join('\n');
  const kind =
    reply.code === 552 || reply.code === 452
      ? 'accountFull'
      : CAUSES.find(([pattern]) => pattern.test(text))?.[1];
  return kind ? fileFailure(kind, path) : new Failure('refused', { serverText: wordsOf(reply) });
}

/** Why the server turned us away at the door. ProFTPD reports its connection limit with a 530. */
export function loginRefusal(reply: Reply): Failure {
  const text = reply.lines.join('\n');
  if (CONNECTION_LIMIT.test(text)) return new Failure('ftpBusy');
  if (/\b(TLS|SSL|cleartext|encryption)\b/i.test(text)) return new Failure('ftpNeedsTls');
  return new Failure(reply.code === 530 ? 'signInRefused' : 'ftpUnavailable');
}
