import { router } from 'expo-router';

/** Goes to Home when a deep link opened the screen and there is no previous one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
