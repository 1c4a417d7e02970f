import { useTranslation } from 'react-i18next';

import { useDialog } from 'src/components/ui';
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
