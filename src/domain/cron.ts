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

const command = z
  .string()
  // Pasted text often brings its line end along.
  .transform((typed) => typed.trimStart().replace(/[\r\n]\s*$/, ''))
  .refine((text) => text !== '', says('rules.required'))
  .refine((text) => !/[\r\n\0]/.test(text), says('rules.oneLine'));

export const cronJobForm = (stored?: CronLine) => scheduleForm(stored).extend({ command });

/** Cron ends a command at the first % that has no backslash before it. */
export const escapePercents = (text: string) =>
  text.replace(/\\.|%/g, (found) => (found === '%' ? '\\%' : found));

const PLAIN_TWINS: Record<string, string> = {
  '“': '"',
  '”': '"',
  '„': '"',
  '‘': "'",
  '’': "'",
  '–': '-',
  '−': '-',
  '—': '--',
  '\u00a0': ' ',
};

/** Characters that web pages and keyboards put in place of those that a shell understands. */
export const lookalikesIn = (text: string) =>
  Object.keys(PLAIN_TWINS).filter((character) => text.includes(character));

export const withPlainTwins = (text: string) =>
  [...text].map((character) => PLAIN_TWINS[character] ?? character).join('');
