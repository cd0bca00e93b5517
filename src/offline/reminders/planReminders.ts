import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';
import type { SavedCopy, SavedEntry } from '@/offline/savedEntries';
import { filterEntries } from '@/offline/savedSections';
import type { ScheduledNotification } from '@/services/localNotifications';
import { formatDate } from '@/utils/dateFormat';
import { addDays, getPakistanInstant, getToday } from '@/utils/dates';

export const REMINDER_ID_PREFIX = 'reminder:';

/** iOS keeps 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;
const REMINDER_HOUR = 9;
const LEAD_DAY_COUNTS = [3, 0];

function buildReminder(
  { id, title, deadline }: SavedCopy,
  leadDayCount: number,
  language: Language,
): ScheduledNotification {
  const t = i18n.getFixedT(language, 'saved');
  return {
    id: `${REMINDER_ID_PREFIX}${id}:${leadDayCount}`,
    title:
      leadDayCount === 0
        ? t('reminders.todayTitle')
        : t('reminders.soonTitle', { count: leadDayCount }),
    body: t('reminders.body', { title, date: formatDate(deadline, language, 'weekday') }),
    url: `/o/${id}`,
    triggerAtMs: getPakistanInstant(addDays(deadline, -leadDayCount), REMINDER_HOUR).getTime(),
  };
}

/** The nearest reminders after `nowMs`, for open entries that are not marked as applied. */
export function planReminders(
  entries: SavedEntry[],
  nowMs: number,
  language: Language,
): ScheduledNotification[] {
  return filterEntries(entries, 'toApply', getToday(nowMs))
    .flatMap(({ opportunity }) =>
      LEAD_DAY_COUNTS.map((leadDayCount) => buildReminder(opportunity, leadDayCount, language)),
    )
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .sort((a, b) => a.triggerAtMs - b.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
