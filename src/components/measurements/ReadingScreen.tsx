import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from 'domain/measurements/records';
import { readingConcern } from 'domain/safety/readings';
import { useFolder } from 'src/context/folder';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useDeleteReading } from 'src/features/measurements/useReadingWrites';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useIsFresh } from 'src/features/records/useIsFresh';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { Button, Card, Grid, Row, Screen, Text, useCommand, useDialog, useToast } from '../ui';
import { AddressedReading } from './AddressedReading';
import { ReadingNotice } from './ReadingNotice';
import { UrgencyChip } from './UrgencyChip';
import { WeightGainNotice } from './WeightGainNotice';

export function ReadingScreen(): ReactNode {
    return <AddressedReading>{(reading) => <ReadingDetail reading={reading} />}</AddressedReading>;
}

function ReadingDetail({ reading }: { reading: Measurement }): ReactNode {
    const { t } = useTranslation('measurements');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const words = useReadingWords();
    const dialog = useDialog();
    const toast = useToast();
    const now = useNow();
    const isFresh = useIsFresh();
    const deleteReading = useDeleteReading();
    const alertStays = useAlertStaysNote()(
        readingConcern(reading)?.severity === 'urgent',
        'deleted',
    );
    const trend = `/measurements/${reading.kind}` as const;
    const value = words.value(reading);

    const deletion = useCommand(async () => {
        const question = t('reading.deletion', { returnObjects: true, value });
        const message = [question.message, alertStays].join(' ').trim();
        if (!(await dialog.confirm({ ...question, message, danger: true }))) return;
        // Leaves first, or the screen would turn to "not found" on its way out.
        router.back(trend);
        await deleteReading(reading);
        toast(t('reading.deleted'));
    });

    return (
        <Screen
            title={words.name(reading)}
            pageTitle={words.kind(reading.kind)}
            onBack={() => router.back(trend)}
        >
            {[reading.takenAt, reading.updatedAt].some(isFresh) && (
                <>
                    <ReadingNotice reading={reading} />
                    <WeightGainNotice reading={reading} />
                </>
            )}
            <Card tab={{ label: formatDateTime(reading.takenAt, zone, now) }}>
                <Text variant="figure">{value}</Text>
                <UrgencyChip reading={reading} />
                {reading.kind === 'diet' && reading.values.note ? (
                    <Text>{reading.values.note}</Text>
                ) : null}
                <Text variant="caption">
                    {t(
                        reading.updatedAt > reading.createdAt
                            ? 'reading.corrected'
                            : 'reading.saved',
                        {
                            when: formatDateTime(reading.updatedAt, zone),
                        },
                    )}
                </Text>
            </Card>

            {viewer.role === 'patient' && (
                <Grid minWidth={130}>
                    <Button
                        kind="secondary"
                        icon="create-outline"
                        label={t('reading.correct')}
                        onPress={() => router.push(`${trend}/${reading.id}/edit`)}
                    />
                    <Button
                        kind="danger"
                        icon="trash-outline"
                        label={t('reading.delete')}
                        onPress={deletion.run}
                    />
                </Grid>
            )}
            <Row
                icon="analytics-outline"
                title={t('reading.trend')}
                onPress={() => router.push(trend)}
            />
        </Screen>
    );
}
