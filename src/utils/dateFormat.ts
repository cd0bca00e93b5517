import 'moment/locale/ur';

import moment from 'moment';

import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';

import { getToday, parseCalendarDate, toPakistanTime, type Instant } from './dates';

// Importing a locale makes it moment's global default. Urdu is applied per call instead.
moment.locale('en');

const DATE_FORMATS = {
  full: 'D MMM YYYY',
  short: 'D MMM',
  weekday: 'ddd D MMM',
} as const;

type DateStyle = keyof typeof DATE_FORMATS;

const RELATIVE_TIME_LIMIT_DAYS = 7;

/** Formats a `YYYY-MM-DD` string: `22 Jan 2027` (full), `22 Jan` (short), `Fri 22 Jan` (weekday). */
export function formatDate(date: string, language: Language, style: DateStyle = 'full'): string {
  return parseCalendarDate(date).locale(language).format(DATE_FORMATS[style]);
}

/** Formats `instant` as 24-hour Pakistan time. */
export function formatTime(instant: Instant): string {
  return toPakistanTime(instant).format('HH:mm');
}

export function formatDateTime(instant: Instant, language: Language): string {
  return toPakistanTime(instant).locale(language).format(`${DATE_FORMATS.full}, HH:mm`);
}

/** Formats the time since `instant`, or its date once it is a week old. */
export function formatRelativeTime(
  instant: Instant,
  language: Language,
  now: Instant = Date.now(),
): string {
  const t = i18n.getFixedT(language, 'common');
  const elapsed = moment.duration(moment(now).diff(instant));
  if (elapsed.asMinutes() < 1) {
    return t('relativeTime.now');
  }
  if (elapsed.asHours() < 1) {
    return t('relativeTime.minutes', { count: Math.floor(elapsed.asMinutes()) });
  }
  if (elapsed.asDays() < 1) {
    return t('relativeTime.hours', { count: Math.floor(elapsed.asHours()) });
  }
  if (elapsed.asDays() < RELATIVE_TIME_LIMIT_DAYS) {
    return t('relativeTime.days', { count: Math.floor(elapsed.asDays()) });
  }
  return formatDate(getToday(instant), language);
}
