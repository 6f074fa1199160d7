import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import { Failure } from '@/domain/failure';

const PACKAGE = 'com/asterinet/react/tcpsocket';

export const hasJdk = spawnSync('javac', ['-version']).status === 0;

function launch(folder: string, ca: string) {
  const library = dirname(require.resolve('react-native-tcp-socket/package.json'));
  const patched = join(library, 'android/src/main/java', PACKAGE, 'OnDemandSocket.java');
  execFileSync('javac', ['-d', folder, patched, join(__dirname, 'SocketDriver.java')]);

  const roots = join(folder, 'roots.jks');
  const store = ['-keystore', roots, '-storetype', 'JKS', '-storepass', 'unused'];
  execFileSync('keytool', ['-importcert', '-noprompt', ...store], { input: ca, stdio: 'pipe' });
  const options = [`-Djavax.net.ssl.trustStore=${roots}`, '-cp', folder];
  return spawn('java', [...options, `${PACKAGE}/SocketDriver`], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

/** Loopback sockets run by the patch's own Java class, with `ca` as the system's only root. */
export function startJavaSockets(ca: string) {
  const folder = mkdtempSync(join(tmpdir(), 'hostkeel-java-'));
  const driver = launch(folder, ca);
  const waiting = new Map();
  let nextId = 0;

  createInterface(driver.stdout).on('line', (line) => {
    const [id, ...answer] = line.split(' ');
    waiting.get(Number(id))(answer);
    waiting.delete(Number(id));
  });

  async function ask(call, handle, argument = '', failure = 'connectionLost') {
    const [outcome, ...result] = await new Promise((resolve) => {
      waiting.set(++nextId, resolve);
      if (driver.stdin.writable) driver.stdin.write(`${nextId} ${call} ${handle} ${argument}\n`);
    });
    if (outcome !== 'ok') throw new Failure(failure, { serverText: result });
    return result;
  }

  async function open(call, argument, failure) {
    const handle = ++nextId;
    await ask(call, handle, argument, failure);
    let writes = Promise.resolve();
    const inOrder = (...asked) => (writes = writes.then(() => ask(...asked)));
    return {
      localAddress: '127.0.0.1',
      remoteAddress: '127.0.0.1',
      read: () => ask('read', handle).then(([text]) => (text ? Buffer.from(text, 'base64') : null)),
      write: (bytes) => inOrder('write', handle, Buffer.from(bytes).toString('base64')),
      end: () => inOrder('end', handle),
      destroy: () => void ask('destroy', handle),
      async upgrade(name) {
        const [der, trusted] = await ask('upgrade', handle, name, 'tlsFailed');
        return { der: Buffer.from(der, 'base64'), systemTrusted: trusted === 'true' };
      },
    };
  }

  return {
    connect: ({ port }) => open('connect', port, 'portClosed'),
    async listen() {
      const handle = ++nextId;
      const [port] = await ask('listen', handle);
      return {
        port: Number(port),
        accept: () => open('accept', handle),
        close: () => void ask('unlisten', handle),
      };
    },
    async stop() {
      driver.stdin.end();
      await once(driver, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
