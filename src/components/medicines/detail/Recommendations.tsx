import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recommendation } from 'domain/medicines/records';
import { Button, Card, Column, IconButton, Inline, Loaded, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useRecommendations } from 'src/features/medicines/useRecommendations';
import { formatDateTime, formatFacts } from 'src/locales/format';

import { RecommendationSheet } from './RecommendationSheet';

interface Props {
    medicineId: string;
}

export function Recommendations({ medicineId }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { viewer, zone } = useFolder();
    const authorName = useAuthorName();
    const recommendations = useRecommendations(medicineId);
    const [open, setOpen] = useState<Pick<Recommendation, 'id' | 'text'>>();

    const line = ({ id, text, authorId, updatedAt }: Recommendation): ReactNode => (
        <Inline key={id} align="flex-start">
            <Column grow gap="none">
                <Text color="ink">{text}</Text>
                <Text variant="caption">
                    {formatFacts(
                        t('advice.by', { name: authorName(authorId) }),
                        formatDateTime(updatedAt, zone),
                    )}
                </Text>
            </Column>
            {authorId === viewer.id && (
                <IconButton
                    icon="create-outline"
                    label={t('advice.edit')}
                    onPress={() => setOpen({ id, text })}
                />
            )}
        </Inline>
    );
    return (
        <Card title={t('advice.title')}>
            <Loaded query={recommendations}>
                {(all) =>
                    all.length ? (
                        all.map(line)
                    ) : (
                        <Text variant="caption">{t(`advice.none.${viewer.role}`)}</Text>
                    )
                }
            </Loaded>
            {viewer.role === 'professional' && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('advice.add')}
                    onPress={() => setOpen({ id: randomUUID(), text: '' })}
                />
            )}
            {open && (
                <RecommendationSheet
                    {...open}
                    medicineId={medicineId}
                    onClose={() => setOpen(undefined)}
                />
            )}
        </Card>
    );
}
