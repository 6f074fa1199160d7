import { z } from 'zod';

import { says } from '@/i18n';

// A mode is four octal digits. Its last three are the permissions, which the owner edits.

export const MODE_HOLDERS = ['owner', 'group', 'others'] as const;
export const MODE_RIGHTS = ['read', 'write', 'execute'] as const;
export type ModeHolder = (typeof MODE_HOLDERS)[number];
export type ModeRight = (typeof MODE_RIGHTS)[number];

export const modeFromBits = (bits: number) => (bits & 0o7777).toString(8).padStart(4, '0');

export const permissionsOf = (mode: string) => mode.slice(-3);

/** Typed as "644" or "0644"; gives "644". */
export const permissions = z
  .string()
  .trim()
  .regex(/^0?[0-7]{3}$/, says('fileFailures.modeInvalid'))
  .transform(permissionsOf);

const bitOf = (holder: ModeHolder, right: ModeRight) =>
  0o400 >> (MODE_HOLDERS.indexOf(holder) * 3 + MODE_RIGHTS.indexOf(right));

export const hasRight = (digits: string, holder: ModeHolder, right: ModeRight) =>
  (parseInt(digits, 8) & bitOf(holder, right)) !== 0;

/** The three digits after one checkbox is tapped. */
export const toggleRight = (digits: string, holder: ModeHolder, right: ModeRight) =>
  permissionsOf(modeFromBits(parseInt(digits, 8) ^ bitOf(holder, right)));
