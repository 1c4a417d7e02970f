import { router } from 'expo-router';
import { useMemo } from 'react';

import { useFolder } from 'src/context/folder';

/** Takes the patient's own paths, such as `/treatment`, whoever has the folder open. */
export interface FolderRouter {
    href: (path: string) => string;
    push: (path: string) => void;
    replace: (path: string) => void;
    /** `fallback` is for a page that was opened by its address, with nothing behind it. */
    back: (fallback: string) => void;
}

export function useFolderRouter(): FolderRouter {
    const { patientId, viewer } = useFolder();
    const root = viewer.role === 'patient' ? '' : `/patients/${patientId}`;
    return useMemo(
        () => ({
            href: (path) => root + path,
            push: (path) => router.push(root + path),
            replace: (path) => router.replace(root + path),
            back: (fallback) =>
                router.canGoBack() ? router.back() : router.replace(root + fallback),
        }),
        [root],
    );
}
