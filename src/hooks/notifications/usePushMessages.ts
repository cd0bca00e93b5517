import { useEffect } from 'react';

import type { NotificationItem } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { useServices } from '@/contexts/ServicesContext';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
import { invalidateOrganizations } from '@/hooks/organizations/organizationQueries';
import { invalidateMyProfile } from '@/hooks/profile/useMyProfile';
import { invalidateSavedItems } from '@/offline/savedItemsQuery';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';
import type { PushMessage } from '@/services/pushGateway';
import { onSessionEnd, useSessionStore } from '@/stores/session';

import { flushPendingReads, getNotificationListKey, setUnreadCount } from './notificationCache';

const INVALIDATORS_BY_EVENT: Partial<Record<NotificationItem['event'], (() => unknown)[]>> = {
  opportunity_published: [invalidateOpportunities],
  submission_approved: [invalidateSubmissions, invalidateOpportunities],
  submission_rejected: [invalidateSubmissions],
  organization_approved: [invalidateOrganizations],
  organization_declined: [invalidateOrganizations],
  id_code_replaced: [invalidateMyProfile],
  visibility_changed: [invalidateMyProfile],
  phone_changed: [invalidateMyProfile],
  saved_deadline_changed: [invalidateSavedItems, invalidateOpportunities],
  saved_removed: [invalidateSavedItems, invalidateOpportunities],
};

function handleMessage({ notifications, unreadCount }: PushMessage): void {
  const { userId } = useSessionStore.getState();
  if (userId === null) return;
  setUnreadCount(userId, unreadCount);
  void flushPendingReads(userId);
  if (notifications.length === 0) return;
  void queryClient.invalidateQueries({ queryKey: getNotificationListKey(userId) });
  const invalidators = notifications.flatMap(({ event }) => INVALIDATORS_BY_EVENT[event] ?? []);
  new Set(invalidators).forEach((invalidate) => invalidate());
}

/** Refreshes what a push message makes stale, and empties the tray when the session ends. */
export function usePushMessages(): void {
  const { pushGateway, localNotifications } = useServices();

  useEffect(() => pushGateway.onMessage(handleMessage), [pushGateway]);
  useEffect(() => onSessionEnd(() => localNotifications.dismissAll()), [localNotifications]);
}
