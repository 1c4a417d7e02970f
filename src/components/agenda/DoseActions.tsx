import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from 'domain/agenda/day';
import { canConfirm, isEarly } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen, statusAt } from 'domain/agenda/status';
import { SnoozeButton } from 'src/components/reminders/SnoozeButton';
import { Button, useCommand } from 'src/components/ui';
import { wordedFor } from 'src/features/agenda/words';

import { SkipSheet } from './SkipSheet';
import { TakenAtSheet } from './TakenAtSheet';
import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    nearby: Occurrence[];
    now: Date;
    onDone: () => void;
}

/** The answers that a patient can give for doses that have none yet. */
export function DoseActions({ doses, nearby, now, onDone }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const confirm = useConfirm();
    const [sheet, setSheet] = useState<'earlier' | 'skip'>();
    const open = doses.filter(isOpen);
    const takeNow = useCommand(async () => (await confirm(open, nearby)) && onDone());

    const inReach = canConfirm(doses[0], now);
    const closing = { onClose: () => setSheet(undefined), onSaved: onDone };
    return (
        <>
            {inReach && open.length > 0 && (
                <Button
                    icon="checkmark"
                    label={t('take.now', wordedFor(open))}
                    onPress={takeNow.run}
                />
            )}
            {inReach && !isEarly(doses[0], now) && (
                <Button
                    kind="secondary"
                    icon="time-outline"
                    label={t('take.earlier', wordedFor(doses))}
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
            {sheet === 'earlier' && <TakenAtSheet doses={doses} nearby={nearby} {...closing} />}
            {sheet === 'skip' && <SkipSheet occurrences={open} {...closing} />}
        </>
    );
}
