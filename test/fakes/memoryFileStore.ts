import { randomBytes } from 'node:crypto';

import { fileFailure, type RemoteFile, throwIfCancelled } from '@/domain/file';
import { modeFromBits } from '@/domain/fileMode';
import {
  baseName,
  HOME,
  isWithin,
  joinPath,
  parentPath,
  resolvePath,
  showName,
  toServerPath,
} from '@/domain/remotePath';
import { type FileStore, outcomeOf, type Removable } from '@/services/files/fileStore';
import { temporaryPaths } from '@/services/files/temporaryPath';
import { readAll } from '@/services/transport/body';
import type { Tree } from '@dev/sandbox/disk';

interface Node {
  mode: string;
  modifiedAt: Date;
  bytes?: Buffer;
  target?: string;
}

const isFolder = (node: Node) => !node.bytes && !node.target;

/** An in-memory tree that passes the same contract test as the real stores. */
export function memoryFileStore(tree: Tree = {}): FileStore & { add(tree: Tree): void } {
  const nodes = new Map<string, Node>();
  const create = (path: string, node: Partial<Node> = {}) =>
    void nodes.set(path, { mode: node.bytes ? '0644' : '0755', modifiedAt: new Date(), ...node });

  function add(more: Tree) {
    for (const [name, value] of Object.entries(more)) {
      const { content = '', linkTo, mode } = typeof value === 'string' ? { content: value } : value;
      const path = resolvePath(HOME, name)!;
      if (!nodes.has(parentPath(path))) add({ [`${parentPath(path)}/`]: {} });
      if (linkTo) create(path, { target: resolvePath(parentPath(path), linkTo)! });
      else create(path, name.endsWith('/') ? {} : { bytes: Buffer.from(content) });
      if (mode) find(path).mode = modeFromBits(mode);
    }
  }

  const followed = (path: string): string => nodes.get(located(path))?.target ?? located(path);
  const located = (path: string) =>
    toServerPath(HOME, path) === HOME ? HOME : joinPath(followed(parentPath(path)), baseName(path));

  function find(path: string): Node {
    const node = nodes.get(located(path));
    if (!node) throw fileFailure('notFound', path);
    return node;
  }

  function namesIn(folder: string): string[] {
    const real = followed(folder);
    if (!isFolder(find(real))) throw fileFailure('notAFolder', folder);
    return [...nodes.keys()].filter((at) => at !== HOME && parentPath(at) === real).map(baseName);
  }

  function describe(path: string): RemoteFile {
    const node = find(path);
    const { mode, modifiedAt, bytes, target = null } = node;
    const kind = { isDir: isFolder(node), isLink: target !== null, linkTarget: target };
    return { path, name: showName(path), ...kind, size: bytes?.length ?? 0, modifiedAt, mode };
  }

  async function removeOne({ path, isDir }: Removable) {
    if (isFolder(find(path)) !== isDir) throw fileFailure(isDir ? 'notAFolder' : 'notAFile', path);
    if (isDir && namesIn(path).length > 0) throw fileFailure('folderNotEmpty', path);
    nodes.delete(located(path));
  }

  create(HOME);
  add(tree);
  return {
    add,
    concurrency: 8,
    temporaryBeside: temporaryPaths(randomBytes),
    list: async (folder) => ({
      files: namesIn(folder).map((name) => describe(joinPath(folder, name))),
      incomplete: false,
      behindLink: followed(folder) !== folder,
    }),
    stat: async (path) => (nodes.has(located(path)) ? describe(path) : null),
    async get(path, sink, { offset = 0, signal } = {}) {
      const { bytes } = find(followed(path));
      if (!bytes) throw fileFailure('notAFile', path);
      await sink.write(bytes.subarray(offset));
      throwIfCancelled(signal);
    },
    async put(path, source, { signal } = {}) {
      find(parentPath(path));
      create(located(path), { bytes: await readAll(source) });
      throwIfCancelled(signal);
    },
    async mkdir(path) {
      find(parentPath(path));
      if (nodes.has(located(path))) throw fileFailure('alreadyExists', path);
      create(located(path));
    },
    async rename(from, to) {
      [from, parentPath(to)].forEach(find);
      const [source, target] = [located(from), located(to)];
      for (const [path, node] of [...nodes].filter(([at]) => isWithin(at, source))) {
        nodes.delete(path);
        nodes.set(target + path.slice(source.length), node);
      }
    },
    chmod: async (path, mode) => void (find(followed(path)).mode = mode),
    remove: (files) => Promise.all(files.map((file) => outcomeOf(removeOne(file)))),
  };
}
