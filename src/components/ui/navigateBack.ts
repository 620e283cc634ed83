import { router } from 'expo-router';

/** A screen that was opened by a link has no history, so it returns to Camera. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
