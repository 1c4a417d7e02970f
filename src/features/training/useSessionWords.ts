import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingConcern } from 'domain/training/concerns';
import { sessionMinutes } from 'domain/training/duration';
import type { SessionFields } from 'domain/training/records';
import { formatFacts } from 'src/locales/format';

export interface SessionWords {
    /** "Walk, 40 minutes" */
    title: (session: SessionFields) => string;
    /** "Average 98 bpm · Highest 124 · 71% in zone · Effort 4 of 10" */
    detail: (session: SessionFields) => string;
    /** "Average 98 bpm · 71% in zone" */
    brief: (session: SessionFields) => string;
    /** "Dizzy or faint", or "7 minutes above the zone" */
    concern: (concern: TrainingConcern) => string;
}

export function useSessionWords(): SessionWords {
    const { t } = useTranslation('training');
    return useMemo(() => {
        const factsOf = ({ avgBpm, maxBpm, timeInZonePct, effort }: SessionFields) => ({
            average: avgBpm === null ? t('words.noHeartRate') : t('words.average', { bpm: avgBpm }),
            highest: maxBpm !== null && t('words.highest', { bpm: maxBpm }),
            inZone: timeInZonePct !== null && t('words.inZone', { percent: timeInZonePct }),
            effort: effort !== null && t('words.effort', { effort }),
        });
        return {
            title: (session) =>
                t('words.title', {
                    activity: t(`activity.${session.activity}`),
                    count: sessionMinutes(session),
                }),
            detail: (session) => formatFacts(...Object.values(factsOf(session))),
            brief: (session) => {
                const { average, inZone, effort } = factsOf(session);
                return formatFacts(average, inZone || effort);
            },
            concern: (concern) =>
                concern.kind === 'training-symptoms'
                    ? formatFacts(...concern.symptoms.map((symptom) => t(`symptom.${symptom}`)))
                    : t('words.aboveZone', { minutes: concern.minutes }),
        };
    }, [t]);
}
