import type { NotificationItem } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type NotificationEvent = NotificationItem['event'];

interface EventAppearance {
  icon: IconName;
  tone: Tone;
}

const EVENT_APPEARANCES: Record<NotificationEvent, EventAppearance> = {
  opportunity_published: { icon: 'auto-awesome', tone: 'info' },
  submission_approved: { icon: 'check-circle', tone: 'success' },
  submission_rejected: { icon: 'cancel', tone: 'danger' },
  organization_approved: { icon: 'domain', tone: 'success' },
  organization_declined: { icon: 'domain-disabled', tone: 'danger' },
  id_created: { icon: 'qr-code-2', tone: 'info' },
  id_code_replaced: { icon: 'qr-code-2', tone: 'neutral' },
  pin_changed: { icon: 'password', tone: 'neutral' },
  pin_locked: { icon: 'lock', tone: 'warning' },
  visibility_changed: { icon: 'visibility', tone: 'neutral' },
  phone_changed: { icon: 'smartphone', tone: 'neutral' },
  saved_deadline_changed: { icon: 'event', tone: 'warning' },
  saved_removed: { icon: 'gpp-bad', tone: 'danger' },
  announcement: { icon: 'campaign', tone: 'warning' },
};

/** An event that is newer than this build of the app looks like an announcement. */
export function getEventAppearance(event: NotificationEvent): EventAppearance {
  return EVENT_APPEARANCES[event] ?? EVENT_APPEARANCES.announcement;
}
