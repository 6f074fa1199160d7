import { isToday } from 'date-fns/isToday';

import { formatDate, formatDateTime } from '@/i18n/format';

/** In a log the time of day matters, whatever the date. */
export const formatMoment = (time: Date) =>
  isToday(time) ? formatDate(time) : formatDateTime(time);
