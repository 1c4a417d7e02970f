import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND } from 'domain/time/units';
import { Button, goBack } from 'src/components/ui';

import type * as screens from './lazyScreens';
import { StopPage, WaitPage } from './StopPage';

/** React's `lazy` would remember a failed fetch until the page is loaded again. */
function useLazyScreens(): UseQueryResult<typeof screens> {
    return useQuery({
        queryKey: ['lazy-screens'],
        queryFn: async () => await import('./lazyScreens'),
        staleTime: Infinity,
        refetchInterval: ({ state }) => !state.data && 5 * SECOND,
    });
}

export function lazyScreen(name: keyof typeof screens): ComponentType {
    return function LazyScreen() {
        const { t } = useTranslation();
        const { data, isFetched, refetch } = useLazyScreens();
        const Screen = data?.[name];
        if (Screen) return <Screen />;
        if (!isFetched) return <WaitPage />;
        return (
            <StopPage
                icon="cloud-offline-outline"
                title={t('failure.load')}
                message={t('failure.offline')}
                action={{ label: t('retry'), onPress: () => void refetch() }}
            >
                <Button kind="link" label={t('back')} onPress={() => goBack('/')} />
            </StopPage>
        );
    };
}

/** Fetches the screens before they are asked for, so that they open offline and without a wait. */
export function LazyScreenPrefetch(): ReactNode {
    useLazyScreens();
    return null;
}
