import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useDialog } from 'src/components/ui';
import type { Undo } from 'src/features/agenda/reopen';
import { useRaisedUrgentAlert } from 'src/features/agenda/useRaisedUrgentAlert';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';

/** Says that an urgent alert outlasts a changed answer, and resolves to whether to go on. */
export function useRetractionQuestion(): (wasUrgent: boolean) => Promise<boolean> {
    const { t } = useTranslation('agenda');
    const dialog = useDialog();
    const noteFor = useAlertStaysNote();
    return async (wasUrgent) => {
        const message = noteFor(wasUrgent, 'corrected');
        return !message || dialog.confirm({ ...t('retract', { returnObjects: true }), message });
    };
}

/** Makes a toast's Undo ask the same first. */
export function useUndoAskingFirst(): (doses: Occurrence[], undo: Undo) => Undo {
    const raisedUrgentAlert = useRaisedUrgentAlert();
    const mayRetract = useRetractionQuestion();
    return (doses, undo) => async () => {
        if (await mayRetract(await raisedUrgentAlert(doses))) await undo();
    };
}
