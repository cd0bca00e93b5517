import { router } from 'expo-router';

export function openOrganization(organizationId: string): void {
  router.navigate(`/moderation/organizations/${organizationId}`);
}
