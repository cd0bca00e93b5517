import { router } from 'expo-router';

import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';

export function useOpenRequestForm(): () => void {
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn('organization', () => router.navigate('/organizations/request'));
}
