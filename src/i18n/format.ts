import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import { currentLanguage, formatNumber, t } from '.';

export const BYTES_PER_MB = 1024 * 1024;
const UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

const inLanguage = () => ({ locale: currentLanguage() === 'es' ? es : enUS });

export function formatBytes(bytes: number): string {
  let [value, unit] = [bytes, 0];
  while (Math.round(value) >= 1024 && unit < UNITS.length - 1)
    [value, unit] = [value / 1024, unit + 1];
  const rounded = value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
  return `${formatNumber(rounded)} ${UNITS[unit]}`;
}

export const formatMegabytes = (megabytes: number) => formatBytes(megabytes * BYTES_PER_MB);

/** "480 MB of 500 MB", or "2.1 GB · no limit". */
export function formatUsage(used: number, limit: number | null, unit = formatMegabytes): string {
  return limit === null
    ? t('common.usedNoLimit', { used: unit(used) })
    : t('common.usedOf', { used: unit(used), limit: unit(limit) });
}

/** `pattern` is a date-fns one. */
export const formatDateAs = (date: Date, pattern: string) => format(date, pattern, inLanguage());

export const formatDateTime = (date: Date) => formatDateAs(date, 'd MMM yyyy, HH:mm');

/** As short as it can be: "Today 08:12", "3 Jan", "28 Dec 2026". */
export function formatDate(date: Date, now = new Date()): string {
  if (isSameDay(date, now)) return t('common.todayAt', { time: formatDateAs(date, 'HH:mm') });
  return formatDateAs(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatAge(date: Date, now = new Date()): string {
  if (now.getTime() - date.getTime() < 60_000) return t('common.justNow');
  return formatDistanceStrict(date, now, { ...inLanguage(), addSuffix: true });
}

export const formatQuota = (megabytes: number | null) =>
  megabytes === null ? t('common.unlimited') : formatMegabytes(megabytes);
