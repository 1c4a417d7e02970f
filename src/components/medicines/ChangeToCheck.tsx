import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { gapAhead, haltOf, type UncheckedChanges } from 'domain/medicines/changes';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import { Banner, Column, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import {
    changeWords,
    differencesBetween,
    gapWords,
    nameDifferences,
} from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { stateWords } from 'src/features/medicines/stateWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { Differences } from './Differences';
import { MedicinePicture } from './MedicinePicture';
import { STATE_LOOKS } from './stateLooks';

/** One medicine as it was before the unchecked changes, beside how it stands now. */
export function ChangeToCheck({ plan, periods }: UncheckedChanges): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const authorName = useAuthorName();
    const now = useNow();
    const gap = useMemo(() => gapAhead(plan, periods, now), [plan, periods, now]);

    const { id, name, kind } = plan.medicine;
    const today = localDate(now, zone);
    const [before, after] = [periods[0].change.replaces, currentRegimen(plan, now)];
    const { change } = periods.at(-1) ?? periods[0];
    const state = currentState(plan, now);
    const crossed = periods.some(({ conflict }) => conflict);
    const isHalted = !isActive(state) || state === 'paused';
    // A pause that has begun has a banner of its own.
    const compared = before && (isHalted ? { ...before, pause: after.pause } : before);
    const differences =
        compared && isActive(state) ? differencesBetween(compared, after, today) : [];
    return (
        <Column gap="sm">
            <Row
                title={medicineTitle(name, after.dosing.strength)}
                detail={changeWords(change, authorName(change.createdBy))}
                leading={<MedicinePicture medicineId={id} kind={kind} form={after.dosing.form} />}
                onPress={() => router.push(`/medicines/${id}`)}
            >
                <Text variant="caption">{formatDateTime(change.from, zone, now)}</Text>
                {!isHalted && (crossed || !differences.length) && (
                    <Text variant="label">{regimenSentence(after, today)}</Text>
                )}
            </Row>
            {crossed && (
                <Banner
                    tone="warning"
                    title={t('check.crossed')}
                    message={t('check.crossedAdvice')}
                />
            )}
            {isHalted && (
                <Banner
                    tone="warning"
                    icon={STATE_LOOKS[state].icon}
                    title={stateWords(plan, now)}
                    message={haltOf(plan, now)?.reason}
                />
            )}
            <Differences differences={nameDifferences(periods.map((one) => one.change))} />
            <Differences differences={differences} />
            {gap && (
                <Banner
                    tone="warning"
                    title={t(`ask.gap.title.${kind}`)}
                    message={gapWords(gap, zone, today)}
                />
            )}
        </Column>
    );
}
