import { router } from 'expo-router';
import { useMemo } from 'react';

import { useFolder } from 'src/context/folder';
import type { FolderPath, Path } from 'src/features/navigation/path';

/** Takes the patient's own paths, such as `/treatment`, whoever has the folder open. */
export interface FolderRouter {
    push: (path: FolderPath) => void;
    replace: (path: FolderPath) => void;
    /** `fallback` is for a page that was opened by its address, with nothing behind it. */
    back: (fallback: FolderPath) => void;
}

export function useFolderRouter(): FolderRouter {
    const { patientId, viewer } = useFolder();
    const root = viewer.role === 'patient' ? '' : `/patients/${patientId}`;
    return useMemo(() => {
        const inFolder = (path: FolderPath): Path => (root + path) as Path;
        return {
            push: (path) => router.push(inFolder(path)),
            replace: (path) => router.replace(inFolder(path)),
            back: (fallback) =>
                router.canGoBack() ? router.back() : router.replace(inFolder(fallback)),
        };
    }, [root]);
}
