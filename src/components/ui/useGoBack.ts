import { type Href, useRouter } from 'expo-router';

/** Returns a function that leaves the screen. A screen opened by a link has no history, and goes to `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();

  return function goBack(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(fallbackHref);
    }
  };
}
