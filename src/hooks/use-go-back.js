import { useRouter } from 'expo-router';

/** Returns `goBack()`. A screen that was opened from a link may have no history, and returns to the first tab. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
