import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoticeLine } from './NoticeLine';
import { useSyncWords } from './useSyncWords';

interface Props {
    /** Shows only while all is well. Otherwise it shows only while something is not. */
    quiet?: boolean;
}

export function SyncLine({ quiet = false }: Props): ReactNode {
    const { kind, ...words } = useSyncWords();
    if (quiet !== (kind === 'current')) return null;
    return <NoticeLine {...words} quiet={quiet} onPress={() => router.navigate('/sync')} />;
}
