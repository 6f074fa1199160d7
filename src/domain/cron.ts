import { z } from 'zod';

import { says } from '@/i18n';

import { SCHEDULE_FIELDS, scheduleForm, scheduleText, type Schedule } from './cronSchedule';

/** A schedule such as @reboot is held in `minute`, and the other four fields are empty. */
export interface CronLine extends Schedule {
  command: string;
}

export interface CronJob extends CronLine {
  /** Follows the content, so an edit changes it, and identical jobs share it. */
  id: string;
}

export interface Crontab {
  jobs: CronJob[];
  /** Lines such as MAILTO="…". */
  variables: { name: string; value: string }[];
}

export const lineText = (line: CronLine) => `${scheduleText(line)} ${line.command.trim()}`;

/** The panel rewrites a job from five fields, so it would damage a job that has fewer. */
export const isEditable = (line: CronLine) => SCHEDULE_FIELDS.every((field) => line[field] !== '');

/** Pasted text often brings its line end along. */
function withoutLineEnd(typed: string): string {
  const [first = '', ...rest] = typed.trimStart().split(/[\r\n]/);
  return rest.join('').trim() === '' ? first : typed;
}

const command = z
  .string()
  .transform(withoutLineEnd)
  .refine((text) => text !== '', says('rules.required'))
  .refine((text) => !/[\r\n\0]/.test(text), says('rules.oneLine'));

export const cronJobForm = (stored?: CronLine) => scheduleForm(stored).extend({ command });

/** Cron ends a command at the first % that has no backslash before it. */
export const escapePercents = (text: string) =>
  text.replace(/\\.|%/g, (found) => (found === '%' ? '\\%' : found));

// What web pages and keyboards put in place of the characters that a shell understands.
const LOOKALIKES = [
  { kind: 'quotes', pattern: /[“”„]/g, plain: '"' },
  { kind: 'quotes', pattern: /[‘’]/g, plain: "'" },
  { kind: 'dashes', pattern: /[–−]/g, plain: '-' },
  { kind: 'dashes', pattern: /—/g, plain: '--' },
  { kind: 'spaces', pattern: /\u00a0/g, plain: ' ' },
] as const;

export const lookalikesIn = (text: string) => [
  ...new Set(LOOKALIKES.filter(({ pattern }) => text.search(pattern) >= 0).map(({ kind }) => kind)),
];

export const withPlainTwins = (text: string) =>
  LOOKALIKES.reduce((rest, { pattern, plain }) => rest.replace(pattern, plain), text);
