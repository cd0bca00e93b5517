import { router } from 'expo-router';

export function openModeratedOrganization(organizationId: string): void {
  router.navigate(`/moderation/organizations/${organizationId}`);
}
