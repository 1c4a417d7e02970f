import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { measuredSeconds, sessionSeconds } from 'domain/training/duration';
import { paceOf } from 'domain/training/progress';
import type { TrainingSession } from 'domain/training/records';
import { Card } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useSessionPressures } from 'src/features/training/useSavedSessions';
import { formatNumber, formatPercent, formatTime } from 'src/locales/format';

import { Fact } from './Fact';

interface Props {
    session: TrainingSession;
}

export function SessionFacts({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    const timeZone = useFolder().zone;
    const readingWords = useReadingWords();
    const { zone, mainInZonePct, restingBpm, recovery, distanceMetres, intervals, talkTest } =
        session;
    const { secondsBelow, secondsInZone, secondsAbove, stopBpm, plannedMinutes } = session;
    const measured = measuredSeconds(session);
    const time = (seconds: number): string =>
        t('summary.minutesAndSeconds', {
            minutes: Math.floor(seconds / 60),
            seconds: seconds % 60,
        });

    return (
        <Card>
            <Fact label={t('summary.duration')} value={time(sessionSeconds(session))} />
            {plannedMinutes ? (
                <Fact
                    label={t('summary.planned')}
                    value={t('before.minutes', { minutes: plannedMinutes })}
                />
            ) : null}
            {intervals && (
                <Fact label={t('summary.intervals')} value={t('summary.rounds', intervals)} />
            )}
            {measured > 0 && <Fact label={t('summary.measured')} value={time(measured)} />}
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
            {stopBpm ? (
                <Fact label={t('plan.stopBpm')} value={t('monitor.bpm', { bpm: stopBpm })} />
            ) : null}
            {talkTest && <Fact label={t('talk.name')} value={t(`talk.${talkTest}.answer`)} />}
            {restingBpm ? (
                <Fact label={t('summary.resting')} value={t('monitor.bpm', { bpm: restingBpm })} />
            ) : null}
            {recovery && <Fact label={t('recovery.fact')} value={t('recovery.value', recovery)} />}
            {distanceMetres ? (
                <Fact
                    label={t('details.distance')}
                    value={t('summary.distance', {
                        km: formatNumber(distanceMetres / 1000, 2),
                        pace: formatNumber(paceOf([session]) ?? 0, 1),
                    })}
                />
            ) : null}
            {useSessionPressures(session).map((reading) => (
                <Fact
                    key={reading.id}
                    label={t(
                        reading.takenAt <= session.startedAt ? 'pressure.before' : 'pressure.after',
                        { time: formatTime(reading.takenAt, timeZone) },
                    )}
                    value={readingWords.parts(reading).figure}
                />
            ))}
        </Card>
    );
}
