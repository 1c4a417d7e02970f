import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { gapAhead, interruptionOf, type UncheckedChanges } from 'domain/medicines/changes';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import { Banner, Column } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import {
    changeWords,
    differencesBetween,
    gapWords,
    nameDifferences,
} from 'src/features/medicines/changeWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { stateWords } from 'src/features/medicines/stateWords';
import { useNow } from 'src/features/records/useNow';

import { Differences } from '../Differences';
import { STATE_LOOKS } from '../stateLooks';
import { UpdateRow } from './UpdateRow';

/** One medicine as it was before the unchecked changes, beside how it stands now. */
export function ChangeToCheck({ plan, periods }: UncheckedChanges): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const authorName = useAuthorName();
    const now = useNow();
    const gap = useMemo(() => gapAhead(plan, periods, now), [plan, periods, now]);

    const { kind } = plan.medicine;
    const today = localDate(now, zone);
    const [before, after] = [periods[0].change.replaces, currentRegimen(plan, now)];
    const { change } = periods.at(-1) ?? periods[0];
    const state = currentState(plan, now);
    const crossed = periods.some(({ conflict }) => conflict);
    const isInterrupted = !isActive(state) || state === 'paused';
    // A pause that has begun has a banner of its own.
    const compared = before && (isInterrupted ? { ...before, pause: after.pause } : before);
    const differences = [
        ...nameDifferences(periods.map((one) => one.change)),
        ...(compared && isActive(state) ? differencesBetween(compared, after, today) : []),
    ];
    return (
        <Column gap="sm">
            <UpdateRow
                plan={plan}
                deed={changeWords(change, authorName(change.createdBy))}
                at={change.from}
            />
            {!isInterrupted && (crossed || !differences.length) && (
                <Banner
                    icon="time-outline"
                    title={regimenSentence(after, today)}
                    message={after.instructions}
                />
            )}
            {crossed && (
                <Banner
                    tone="warning"
                    title={t('check.crossed')}
                    message={t('check.crossedAdvice')}
                />
            )}
            {isInterrupted && (
                <Banner
                    tone="warning"
                    icon={STATE_LOOKS[state].icon}
                    title={stateWords(plan, now)}
                    message={interruptionOf(plan, now)?.reason}
                />
            )}
            <Differences differences={differences} />
            {gap && (
                <Banner
                    tone="warning"
                    title={t(`ask.gap.title.${kind}`)}
                    message={gapWords(gap, zone, now)}
                />
            )}
        </Column>
    );
}
