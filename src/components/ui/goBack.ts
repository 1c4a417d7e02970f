import { router } from 'expo-router';

import type { Path } from 'src/features/navigation/path';

/** `fallback` is for a page that was opened by its address, with nothing behind it. */
export function goBack(fallback: Path): void {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
}
