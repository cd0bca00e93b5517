import type { LocalNotifications, ScheduledNotification } from '@/services/localNotifications';

import { REMINDER_ID_PREFIX } from './planReminders';

let lastSync: Promise<void> = Promise.resolve();

function isSameReminder(a: ScheduledNotification, b: ScheduledNotification): boolean {
  return (
    a.id === b.id && a.triggerAtMs === b.triggerAtMs && a.title === b.title && a.body === b.body
  );
}

async function applyPlan(
  localNotifications: LocalNotifications,
  plan: ScheduledNotification[],
): Promise<void> {
  const scheduledNotifications = await localNotifications.listScheduled();
  for (const { id } of scheduledNotifications) {
    const isObsolete = id.startsWith(REMINDER_ID_PREFIX) && !plan.some((item) => item.id === id);
    if (isObsolete) await localNotifications.cancel(id);
  }
  for (const reminder of plan) {
    const isScheduled = scheduledNotifications.some((item) => isSameReminder(item, reminder));
    if (!isScheduled) await localNotifications.schedule(reminder);
  }
}

/** Makes the phone's scheduled reminders equal `plan`. Calls run in order, never overlapping. */
export function syncReminders(
  localNotifications: LocalNotifications,
  plan: ScheduledNotification[],
): Promise<void> {
  const runSync = (): Promise<void> => applyPlan(localNotifications, plan);
  lastSync = lastSync.then(runSync, runSync);
  return lastSync;
}
