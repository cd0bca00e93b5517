import { router } from 'expo-router';

export function openReview(opportunityId: string): void {
  router.navigate(`/moderation/opportunities/${opportunityId}`);
}
