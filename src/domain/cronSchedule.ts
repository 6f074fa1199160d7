import cronstrue from 'cronstrue';
import 'cronstrue/locales/es';
import { z } from 'zod';

import { currentLanguage, says } from '@/i18n';

export const SCHEDULE_FIELDS = ['minute', 'hour', 'day', 'month', 'weekday'] as const;
type ScheduleField = (typeof SCHEDULE_FIELDS)[number];
export type Schedule = Record<ScheduleField, string>;

export const FIELD_RANGES = {
  minute: { min: 0, max: 59 },
  hour: { min: 0, max: 23 },
  day: { min: 1, max: 31 },
  month: { min: 1, max: 12 },
  weekday: { min: 0, max: 7 },
};

const always: Schedule = { minute: '*', hour: '*', day: '*', month: '*', weekday: '*' };
const daily = { ...always, minute: '0', hour: '0' };

export const SCHEDULE_PRESETS = [
  { name: 'fiveMinutes', schedule: { ...always, minute: '*/5' } },
  { name: 'quarterHour', schedule: { ...always, minute: '*/15' } },
  { name: 'hourly', schedule: { ...always, minute: '0' } },
  { name: 'daily', schedule: daily },
  { name: 'weekly', schedule: { ...daily, weekday: '0' } },
  { name: 'monthly', schedule: { ...daily, day: '1' } },
] as const;

export const DEFAULT_SCHEDULE: Schedule = daily;

/** As a crontab holds it: "0 3 * * *", or "@reboot". */
export const scheduleText = (schedule: Schedule) =>
  SCHEDULE_FIELDS.map((field) => schedule[field])
    .join(' ')
    .trim();

const LIST_ITEM = /^(?:(\d+)|(?:\*|(\d+)-(\d+))(?:\/(\d+))?)$/;

function fitsField(field: ScheduleField, text: string): boolean {
  const { min, max } = FIELD_RANGES[field];
  return text.split(',').every((item) => {
    const [whole, single, start = single ?? min, end = single ?? max, step = 1] =
      LIST_ITEM.exec(item) ?? [];
    return whole && min <= +start && +start <= +end && +end <= max && 1 <= +step && +step <= max;
  });
}

/** What the server already holds, such as MON, may stay although it could not be typed. */
export function scheduleForm(stored?: Schedule) {
  const rule = (field: ScheduleField) =>
    z
      .string()
      .transform((typed) =>
        typed
          .replace(/[–—−]/g, '-')
          .split(/([-,/])/)
          .map((part) => part.trim())
          .join(''),
      )
      .refine(
        (text) => text === stored?.[field] || fitsField(field, text),
        says('cron.fieldInvalid', FIELD_RANGES[field]),
      );
  return z.object({
    minute: rule('minute'),
    hour: rule('hour'),
    day: rule('day'),
    month: rule('month'),
    weekday: rule('weekday'),
  });
}

/** In plain words, or as it is written where it cannot be read. */
export function describeSchedule(schedule: Schedule): string {
  const text = scheduleText(schedule);
  try {
    return cronstrue.toString(text, {
      locale: currentLanguage(),
      use24HourTimeFormat: true,
      // Adds "every day" to a bare time, and would only pad the others.
      verbose: /^\d+ [\d,]+ \* \* \*$/.test(text),
    });
  } catch {
    return text;
  }
}
