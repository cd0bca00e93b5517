import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

export function useIsModerator(): boolean {
  return useCurrentUser().data?.role === 'moderator';
}
