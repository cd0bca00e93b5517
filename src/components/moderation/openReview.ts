import { router } from 'expo-router';

export function openReview(opportunityId: string): void {
  router.push(`/moderation/opportunities/${opportunityId}`);
}
