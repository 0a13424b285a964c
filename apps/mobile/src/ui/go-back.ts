import { router } from 'expo-router';

/** Goes back, or to Home when the route was opened directly by a link. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
