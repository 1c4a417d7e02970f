import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPartlyMeasured } from 'domain/training/duration';
import { highestRate } from 'domain/training/episodes';
import type { TrainingSession } from 'domain/training/records';
import { Banner, Column, Grid, Stat, Text } from 'src/components/ui';
import { briefPeakWords, coverageWords, lengthWords } from 'src/features/training/sessionWords';
import { formatPercent } from 'src/locales/format';

import { SessionChart } from './SessionChart';

interface Props {
    session: TrainingSession;
}

function HeartRateStats({ session }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'summary' });
    const { avgBpm, timeInZonePct, stuckSeconds, samples, episodes } = session;
    const maxBpm = highestRate(session);
    const length = briefPeakWords(session);
    if (avgBpm === null)
        return samples.length || episodes?.length ? null : <Banner title={t('noHeartRate')} />;
    return (
        <>
            <Grid minWidth={84} gap="sm">
                <Stat value={String(avgBpm)} label={t('average')} />
                {maxBpm !== null && <Stat value={String(maxBpm)} label={t('highest')} />}
                {timeInZonePct !== null && (
                    <Stat value={formatPercent(timeInZonePct)} label={t('inZone')} />
                )}
            </Grid>
            {isPartlyMeasured(session) && (
                <Banner title={coverageWords(session)} message={t('partly')} />
            )}
            {stuckSeconds ? (
                <Banner
                    title={t('stuck.title')}
                    message={t('stuck.message', { length: lengthWords(stuckSeconds) })}
                />
            ) : null}
            {length && <Text variant="caption">{t('briefPeak', { bpm: maxBpm, length })}</Text>}
        </>
    );
}

export function SessionFigures({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    return (
        <Column>
            <HeartRateStats session={session} />
            {session.samples.length > 0 && <SessionChart session={session} />}
            {session.samples.length > 0 && <Text variant="caption">{t('noEcg')}</Text>}
        </Column>
    );
}
