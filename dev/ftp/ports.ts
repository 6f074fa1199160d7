import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';

// Below the ports that the kernel hands out by itself.
const FIRST_PORT = 12_000;
const BLOCK_SIZE = 100;
const BLOCKS = 200;

/** Claims a run of ports against other processes, by listening on the first of them. */
export async function claimPorts() {
  const start = randomInt(BLOCKS);
  for (let step = 0; step < BLOCKS; step++) {
    const first = FIRST_PORT + ((start + step) % BLOCKS) * BLOCK_SIZE;
    if (await isListening(first + 1)) continue;
    const claim = createServer().listen(first, '127.0.0.1').unref();
    try {
      await once(claim, 'listening');
    } catch {
      continue;
    }
    const passive: [number, number] = [first + 2, first + BLOCK_SIZE - 1];
    return { control: first + 1, passive, release: () => claim.close() };
  }
  throw new Error('No ports are free for another FTP server.');
}

/** Asks the kernel, since a trial connection would count against a connection limit. */
export async function isListening(port: number): Promise<boolean> {
  const hex = port.toString(16).toUpperCase().padStart(4, '0');
  return (await readFile('/proc/net/tcp', 'utf8')).includes(`:${hex} 00000000:0000 0A`);
}
