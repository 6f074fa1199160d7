import { fileFailure } from '@/domain/file';
import { pathToBytes, toServerPath } from '@/domain/remotePath';
import type { Socket } from '@/platform/network.types';

import { type Control, fitsInCommand } from './control';
import { altersPath, type Dialect } from './dialect';

/** A control connection that is signed in. */
export interface Session {
  control: Control;
  dialect: Dialect;
  /** Where the server keeps the home. Not every server confines a login to it. */
  home: string;
  localAddress: string;
  remoteAddress: string;
  /** Gives a data connection the control connection's protection. */
  protect(data: Socket): Promise<Socket>;
}

/** Always names the full path, so that no command depends on an earlier CWD. */
export function commandFor({ dialect, home }: Session, verb: string, path: string): string {
  const bytes = pathToBytes(toServerPath(home, path));
  const command = `${verb} ${bytes}`;
  if (fitsInCommand(command) && !altersPath(dialect, verb, bytes)) return command;
  throw fileFailure('nameUnsafe', path);
}

export const ask = async (session: Session, verb: string, path: string) =>
  session.control.send(commandFor(session, verb, path));
