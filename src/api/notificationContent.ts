import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';
import { formatDate } from '@/utils/dateFormat';
import { getTextDirection, isolateText } from '@/utils/textDirection';

import type { NotificationItem } from './generated';
import { translateRejectReason } from './translateRejectReason';

export const NOTIFICATIONS_PATH = '/notifications';

/** The query parameter of a tray alert's URL that names the notification to mark read. */
export const NOTIFICATION_ID_PARAMETER = 'notificationId';

export interface NotificationText {
  title: string;
  body: string;
}

/** Formats a date, and isolates text whose direction differs from that of `language`. */
function formatParameter(name: string, value: string, language: Language): string {
  if (name === 'deadline') return formatDate(value, language);
  return getTextDirection(value) === i18n.dir(language) ? value : isolateText(value);
}

/** An event that is newer than this build of the app keeps the server's English text. */
export function translateNotification(
  { event, parameters, title, body }: NotificationItem,
  language: Language,
): NotificationText {
  if (!i18n.exists(`notifications:events.${event}.title`)) return { title, body };
  const t = i18n.getFixedT(language, 'notifications');
  const replace = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      formatParameter(
        name,
        name === 'reason' ? translateRejectReason(value, parameters.reasonCode, language) : value,
        language,
      ),
    ]),
  );
  return {
    title: t(`events.${event}.title`, { replace }),
    body: t(`events.${event}.body`, { replace }),
  };
}

/** The route that a tap opens. A notification without a target is read in the list. */
export function getNotificationPath({ event, targetId }: NotificationItem): string {
  switch (event) {
    case 'opportunity_published':
    case 'submission_approved':
    case 'saved_deadline_changed':
    case 'saved_removed':
      return targetId ? `/o/${targetId}` : NOTIFICATIONS_PATH;
    case 'submission_rejected':
      return targetId ? `/submissions/${targetId}` : '/submissions';
    case 'organization_approved':
    case 'organization_declined':
      return '/organizations/mine';
    case 'pin_changed':
    case 'pin_locked':
      return '/settings/pin';
    case 'id_created':
    case 'id_code_replaced':
    case 'visibility_changed':
    case 'phone_changed':
      return '/id';
    default:
      return NOTIFICATIONS_PATH;
  }
}
