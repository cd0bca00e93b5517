import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type AnnouncementInput, sendAnnouncement } from '@/api/generated';

export function useSendAnnouncement(): UseMutationResult<unknown, Error, AnnouncementInput> {
  return useMutation({ mutationFn: (body) => sendAnnouncement({ body }) });
}
