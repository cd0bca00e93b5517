import { useRouter } from 'expo-router';

/** Returns a function that pops the screen, or opens the feed when there is no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
