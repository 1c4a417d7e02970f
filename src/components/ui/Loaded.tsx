import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { failureText } from './failureText';
import { Spinner } from './Spinner';

interface Props<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
    children: (data: Data) => ReactNode;
}

/** A query's data once there is some. Until then a spinner, or why it failed and a way to retry. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
    const { t } = useTranslation();
    const { data, error, refetch } = query;
    return (
        <>
            {error && (
                <Banner
                    tone="warning"
                    title={t(data === undefined ? 'failure.load' : 'failure.refresh')}
                    message={failureText(error)}
                    action={{ label: t('retry'), icon: 'refresh', onPress: () => void refetch() }}
                />
            )}
            {data === undefined ? !error && <Spinner /> : children(data)}
        </>
    );
}
