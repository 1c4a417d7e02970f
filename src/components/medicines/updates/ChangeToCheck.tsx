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
    detailDifferences,
    differencesBetween,
    gapWords,
    reasonWords,
} from 'src/features/medicines/changeWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { stateWords } from 'src/features/medicines/stateWords';
import { useNow } from 'src/features/records/useNow';

import { Differences } from '../Differences';
import { STATE_LOOKS } from '../stateLooks';
import { CrossedVersions } from './CrossedVersions';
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
    const latest = periods.at(-1) ?? periods[0];
    const change = (latest.setAside === latest.change.id && latest.crossedWith) || latest.change;
    const state = currentState(plan, now);
    const conflicts = periods.filter(({ conflict }) => conflict);
    const crossed = conflicts.findLast(({ setAside }) => setAside) ?? conflicts.at(-1);
    const isInterrupted = !isActive(state) || state === 'paused';
    const interruption = interruptionOf(plan, now);
    // A lone pause that has begun has a banner of its own.
    const isLonePause = isInterrupted && !after.laterPauses?.length;
    const compared = before && (isLonePause ? { ...before, pause: after.pause } : before);
    const differences = [
        ...detailDifferences(periods.map((one) => one.change)),
        ...(compared && isActive(state) ? differencesBetween(compared, after) : []),
    ];
    // Old beside new would only repeat the two versions, unless there were further changes.
    const versions = [crossed?.change.id, crossed?.crossedWith?.id];
    const isAllShown =
        crossed?.crossedWith && periods.every((one) => versions.includes(one.change.id));
    return (
        <Column gap="sm">
            <UpdateRow
                plan={plan}
                summary={changeWords(change, authorName(change.createdBy))}
                at={change.from}
            />
            {!isInterrupted &&
                (crossed ? !(crossed.setAside && isAllShown) : !differences.length) && (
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
                    message={t(crossed.setAside ? 'check.oneStands' : 'check.crossedAdvice')}
                />
            )}
            {crossed?.crossedWith && <CrossedVersions plan={plan} period={crossed} />}
            {isInterrupted && (
                <Banner
                    tone="warning"
                    icon={STATE_LOOKS[state].icon}
                    title={stateWords(plan, now)}
                    message={interruption && reasonWords(interruption)}
                />
            )}
            {!isAllShown && <Differences differences={differences} />}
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
