import { router } from 'expo-router';

/** `fallback` is for a page that was opened by its address, with nothing behind it. */
export function goBack(fallback: string): void {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
}
