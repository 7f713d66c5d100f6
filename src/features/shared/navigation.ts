import { router, type Href } from 'expo-router';

/** After a reload or a deep link there is nothing behind a screen, so it goes up to its parent. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
