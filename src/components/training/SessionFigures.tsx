import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sessionSeconds } from 'domain/training/duration';
import type { TrainingSession } from 'domain/training/records';
import { Banner, Card, Column, Grid, Stat } from 'src/components/ui';
import { formatPercent } from 'src/locales/format';

import { Fact } from './Fact';
import { SessionChart } from './SessionChart';

interface Props {
    session: TrainingSession;
}

export function SessionFigures({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { avgBpm, maxBpm, timeInZonePct, mainInZonePct, zone } = session;
    const { secondsBelow, secondsInZone, secondsAbove } = session;
    const time = (seconds: number): string =>
        t('summary.minutesAndSeconds', {
            minutes: Math.floor(seconds / 60),
            seconds: seconds % 60,
        });

    return (
        <Column>
            {avgBpm === null ? (
                <Banner title={t('summary.noHeartRate')} />
            ) : (
                <Grid minWidth={84} gap="sm">
                    <Stat value={String(avgBpm)} label={t('summary.average')} />
                    {maxBpm !== null && (
                        <Stat value={String(maxBpm)} label={t('summary.highest')} />
                    )}
                    {timeInZonePct !== null && (
                        <Stat value={formatPercent(timeInZonePct)} label={t('summary.inZone')} />
                    )}
                </Grid>
            )}
            {session.samples.length > 0 && <SessionChart session={session} />}
            <Card>
                <Fact label={t('summary.duration')} value={time(sessionSeconds(session))} />
                {zone && secondsBelow + secondsInZone + secondsAbove > 0 && (
                    <>
                        <Fact label={t('summary.below', zone)} value={time(secondsBelow)} />
                        <Fact label={t('summary.within', zone)} value={time(secondsInZone)} />
                        <Fact label={t('summary.above', zone)} value={time(secondsAbove)} />
                    </>
                )}
                {mainInZonePct !== null && (
                    <Fact label={t('summary.mainInZone')} value={formatPercent(mainInZonePct)} />
                )}
            </Card>
        </Column>
    );
}
