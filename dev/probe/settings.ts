import { parseArgs } from 'node:util';

import { z } from 'zod';

import { hostAddress, portNumber, requiredText } from '@/domain/rules';

import { UsageError } from './commands';

const USAGE =
  'HOSTKEEL_SECRET=… npm run -s probe -- --host H --user U [--panel-port N] [--ftp-port N] ' +
  '[--token] [--trust AA:BB:…] [--route ftp|panel] VERB [ARGUMENT…]';

const OPTIONS = {
  host: { type: 'string', default: '' },
  user: { type: 'string', default: '' },
  'panel-port': { type: 'string', default: '2083' },
  'ftp-port': { type: 'string', default: '21' },
  token: { type: 'boolean', default: false },
  trust: { type: 'string' },
  route: { type: 'string' },
} as const;

const settings = z.object({
  host: hostAddress,
  user: requiredText,
  'panel-port': portNumber,
  'ftp-port': portNumber,
  token: z.boolean(),
  trust: requiredText
    .toUpperCase()
    .regex(
      /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
      'Give a SHA-256 fingerprint: 32 hex pairs joined by colons.',
    )
    .optional(),
  route: z.enum(['ftp', 'panel']).optional(),
});

export function readSettings(args: string[], secret: string | undefined) {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (!secret) throw new Error('Put the password or the token in HOSTKEEL_SECRET.');
    return { ...settings.parse(values), secret, words: positionals };
  } catch (error) {
    const causes =
      error instanceof z.ZodError
        ? error.issues.map(({ path, message }) => `--${path.join('')}: ${message}`)
        : [(error as Error).message];
    throw new UsageError([...causes, USAGE].join('\n'));
  }
}
