import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

/** Below this age an edit from before midnight is given in hours, not as "yesterday". */
const MAX_OVERNIGHT_HOURS = 6;
const DAYS_PER_WEEK = 7;

/** Describes `editedAt` relative to `now`. A future time, caused by clock skew, counts as `now`. */
export function formatEditedTime(editedAt: Date, now: Date, t: TFunction<'projects'>): string {
  const minuteCount = differenceInMinutes(now, editedAt);
  const hourCount = differenceInHours(now, editedAt);
  const dayCount = differenceInCalendarDays(now, editedAt);

  if (minuteCount < 1) {
    return t('edited.now');
  }
  if (hourCount < 1) {
    return t('edited.minutes', { minuteCount });
  }
  if (dayCount === 0 || hourCount < MAX_OVERNIGHT_HOURS) {
    return t('edited.hours', { hourCount });
  }
  if (dayCount === 1) {
    return t('edited.yesterday');
  }
  if (dayCount < DAYS_PER_WEEK) {
    return t('edited.weekday', { editedAt });
  }
  return t(isSameYear(now, editedAt) ? 'edited.date' : 'edited.dateWithYear', { editedAt });
}
