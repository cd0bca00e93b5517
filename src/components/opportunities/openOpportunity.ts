import { router } from 'expo-router';

export function openOpportunity(id: string): void {
  router.push(`/o/${id}`);
}
