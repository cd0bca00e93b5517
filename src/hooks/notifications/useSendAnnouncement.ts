import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type AnnouncementInput, sendAnnouncement } from '@/api/generated';
import { invalidateModeration } from '@/hooks/moderation/moderationQueries';

export function useSendAnnouncement(): UseMutationResult<unknown, Error, AnnouncementInput> {
  return useMutation({
    mutationFn: (body) => sendAnnouncement({ body }),
    onSuccess: () => void invalidateModeration('history'),
  });
}
