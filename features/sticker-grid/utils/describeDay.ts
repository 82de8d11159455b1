import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';

/** Returns the date header for `timestamp`. It names the year only if that is not `today`'s. */
export function describeDay(timestamp: number, today: number): string {
  const ageDays = differenceInCalendarDays(today, timestamp);
  if (ageDays === 0) return i18n.t('grid.today');
  if (ageDays === 1) return i18n.t('grid.yesterday');
  const pattern = isSameYear(timestamp, today)
    ? i18n.t('grid.datePattern.currentYear')
    : i18n.t('grid.datePattern.otherYear');
  const date = formatDate(timestamp, pattern);
  // Spanish weekdays are lowercase.
  return date[0].toUpperCase() + date.slice(1);
}
