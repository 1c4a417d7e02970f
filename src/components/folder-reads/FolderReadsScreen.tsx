import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, EmptyState, goBack, Loaded, Row, Screen, Text } from 'src/components/ui';
import { useFolderReads } from 'src/features/folder-reads/useFolderReads';
import { useToday } from 'src/features/records/useToday';
import { formatList, formatRelativeDay } from 'src/locales/format';

export function FolderReadsScreen(): ReactNode {
    const { t } = useTranslation(['care-links', 'common']);
    const reads = useFolderReads();
    const today = useToday();
    return (
        <Screen title={t('reads.title')} onBack={() => goBack('/care-team')}>
            <Loaded query={reads}>
                {(days) =>
                    days.length ? (
                        <Column gap="sm">
                            {days.map(([day, names]) => (
                                <Row
                                    key={day}
                                    icon="eye-outline"
                                    title={formatRelativeDay(day, today)}
                                    detail={formatList(names)}
                                />
                            ))}
                        </Column>
                    ) : (
                        <EmptyState
                            icon="eye-outline"
                            {...t('reads.empty', { returnObjects: true })}
                        />
                    )
                }
            </Loaded>
            {reads.hasNextPage && (
                <Button
                    kind="secondary"
                    label={t('common:showMore')}
                    busy={reads.isFetchingNextPage}
                    onPress={() => void reads.fetchNextPage()}
                />
            )}
            <Text variant="caption" align="center">
                {t('reads.note')}
            </Text>
        </Screen>
    );
}
