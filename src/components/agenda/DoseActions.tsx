import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import { canConfirm, isEarly } from 'domain/agenda/doseChecks';
import {
    adviceFor,
    cautionFor,
    clashAt,
    type DoseContext,
    mustKeepFrom,
} from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen, statusAt } from 'domain/agenda/status';
import { SnoozeButton } from 'src/components/reminders/SnoozeButton';
import { Button, useCommand } from 'src/components/ui';
import { wordedFor } from 'src/features/agenda/words';
import { formatList } from 'src/locales/format';

import { SkipSheet } from './SkipSheet';
import { TakenSheet } from './TakenSheet';
import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    context: DoseContext;
    onDone: () => void;
}

/** The answers that a patient can give for doses that have none yet. */
export function DoseActions({ doses, context, onDone }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { now } = context;
    const confirm = useConfirm();
    const [sheet, setSheet] = useState<'earlier' | 'skip'>();
    const closeSheet = (): void => setSheet(undefined);

    const open = doses.filter(isOpen);
    // Of doses that were due together, a weekly one stays in reach for longer.
    const inReach = asGroup(doses.filter((dose) => canConfirm(dose, now)));
    const takeable = inReach?.filter(isOpen) ?? [];
    // The main button never takes a dose that the screen advises against.
    const advisable = takeable.filter(
        (dose) => !cautionFor(dose, context) && adviceFor(dose, context) !== 'leave',
    );
    const offered = advisable.length ? advisable : takeable;

    /** After a dangerous pair the screen stays, to say whom to call. */
    function finish(taken: Occurrence[], takenAt: Date): void {
        if (taken.some((dose) => clashAt(dose, takenAt, context))) closeSheet();
        else onDone();
    }
    const takeNow = useCommand(async () => {
        if (await confirm(offered, mustKeepFrom(offered, context))) finish(offered, new Date());
    });

    const names = formatList(offered.map(({ title }) => title));
    return (
        <>
            {offered.length > 0 && (
                <Button
                    kind={advisable.length ? 'primary' : 'secondary'}
                    icon="checkmark"
                    label={
                        offered.length < open.length
                            ? t('take.nowOnly', { names })
                            : t('take.now', wordedFor(open))
                    }
                    onPress={takeNow.run}
                />
            )}
            {inReach && !isEarly(doses[0], now) && (
                <Button
                    kind="secondary"
                    icon="time-outline"
                    label={t('take.earlier', wordedFor(inReach))}
                    onPress={() => setSheet('earlier')}
                />
            )}
            {open.some((dose) => statusAt(dose, now) === 'due') && (
                <SnoozeButton occurrences={open} onSnoozed={onDone} />
            )}
            {open.length > 0 && (
                <Button
                    kind="link"
                    label={t('skip.action', wordedFor(open))}
                    onPress={() => setSheet('skip')}
                />
            )}
            {sheet === 'earlier' && inReach && (
                <TakenSheet
                    doses={inReach}
                    context={context}
                    onClose={closeSheet}
                    onSaved={(takenAt) => finish(inReach, takenAt)}
                />
            )}
            {sheet === 'skip' && (
                <SkipSheet
                    occurrences={open}
                    context={context}
                    onClose={closeSheet}
                    onSaved={onDone}
                />
            )}
        </>
    );
}
