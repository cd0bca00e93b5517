import { router } from 'expo-router';

/** Unlike `push`, `navigate` opens one screen for a double tap. */
export function openOpportunity(id: string): void {
  router.navigate(`/o/${id}`);
}
