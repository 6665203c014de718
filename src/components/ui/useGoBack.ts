import { type Href, router } from 'expo-router';

/** Returns a function that leaves the screen. A screen opened by a link has no history, and goes to `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return function goBack(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(fallbackHref);
    }
  };
}
