import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canRecord } from 'domain/agenda/doseChecks';
import { type DoseContext, raisedUrgentAlert } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useReopenOccurrence } from 'src/features/agenda/useOccurrenceWrites';
import { wordedFor } from 'src/features/agenda/words';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';

import { useRetractionQuestion } from './safety/useRetractionQuestion';
import { TakenSheet } from './TakenSheet';

interface Props {
    dose: Occurrence;
    context: DoseContext;
    /** Without its confirmation a dose may be in no plan, so the screen has to close. */
    onGone: () => void;
}

/** Puts right a dose that was confirmed or skipped by mistake. */
export function DoseCorrections({ dose, context, onGone }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const reopen = useReopenOccurrence();
    const dialog = useDialog();
    const toast = useToast();
    const alertStaysNote = useAlertStaysNote();
    const mayRetract = useRetractionQuestion();
    const [retiming, setRetiming] = useState(false);
    const inReach = canRecord(dose, context.now);
    const isUrgent = raisedUrgentAlert(dose, context);

    const unskip = useCommand(async () => (await mayRetract(isUrgent)) && reopen(dose));
    const retime = useCommand(async () => setRetiming(await mayRetract(isUrgent)));
    const unconfirm = useCommand(async () => {
        const agreed = await dialog.confirm({
            title: t('dose.undo.title'),
            message: [
                t(inReach ? 'dose.undo.message' : 'dose.undo.messageWhenOld'),
                alertStaysNote(isUrgent, 'deleted'),
            ]
                .filter(Boolean)
                .join(' '),
            confirm: t('dose.undo.confirm'),
            danger: true,
        });
        if (!agreed) return;
        await reopen(dose);
        toast(t('dose.undo.done'));
        onGone();
    });

    if (dose.status === 'skipped') {
        return <Button kind="secondary" label={t('skip.undo')} onPress={unskip.run} />;
    }
    const close = (): void => setRetiming(false);
    return (
        <>
            {inReach && (
                <Button
                    kind="secondary"
                    icon="time-outline"
                    label={t('dose.changeTime')}
                    onPress={retime.run}
                />
            )}
            <Button
                kind="danger"
                label={t('dose.undo.action', wordedFor([dose]))}
                onPress={unconfirm.run}
            />
            {retiming && (
                <TakenSheet doses={[dose]} context={context} onClose={close} onSaved={close} />
            )}
        </>
    );
}
