import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from 'domain/measurements/records';
import { readingConcern } from 'domain/safety/readings';
import { useFolder } from 'src/context/folder';
import { readingPath } from 'src/features/measurements/readingPath';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { Button, Column, Row, Text } from '../ui';
import { UrgencyChip } from './UrgencyChip';

const PAGE = 15;

/** Takes readings oldest first, and shows the newest. */
export function ReadingList({ readings }: { readings: Measurement[] }): ReactNode {
    const { t } = useTranslation();
    const { zone } = useFolder();
    const router = useFolderRouter();
    const words = useReadingWords();
    const now = useNow();
    const [shown, setShown] = useState(PAGE);
    const newest = readings.slice(-shown).reverse();

    return (
        <Column gap="sm">
            {newest.map((reading) => (
                <Row
                    key={reading.id}
                    title={words.value(reading)}
                    detail={formatDateTime(reading.takenAt, zone, now)}
                    trailing={readingConcern(reading) && <UrgencyChip reading={reading} />}
                    onPress={() => router.push(readingPath(reading))}
                >
                    {reading.kind === 'diet' && reading.values.note ? (
                        <Text numberOfLines={2}>{reading.values.note}</Text>
                    ) : null}
                </Row>
            ))}
            {readings.length > shown && (
                <Button
                    kind="secondary"
                    label={t('showMore')}
                    onPress={() => setShown(2 * shown)}
                />
            )}
        </Column>
    );
}
