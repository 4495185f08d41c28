import { type Href, router } from 'expo-router';

/** A page that was opened by its address has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
