import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { canConfirm, isEarly, takenTooClose } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { useDialog, useToast } from 'src/components/ui';
import { useConfirmDoses } from 'src/features/agenda/useOccurrenceWrites';
import { formatWhen, occurrenceTitle, wordedFor } from 'src/features/agenda/words';
import { formatDuration, formatList } from 'src/locales/format';

/** Without `takenAt` it is now. Resolves to whether anything was saved. */
type Confirm = (doses: Occurrence[], nearby: Occurrence[], takenAt?: Date) => Promise<boolean>;

/** The one way that doses are confirmed, so that no button goes round its questions. */
export function useConfirm(): Confirm {
    const { t } = useTranslation(['agenda', 'common']);
    const confirmDoses = useConfirmDoses();
    const dialog = useDialog();
    const toast = useToast();

    function questionAbout(dose: Occurrence, nearby: Occurrence[], takenAt: Date, now: Date) {
        const close = takenTooClose(dose, takenAt, nearby);
        if (close?.doneAt) {
            const when = formatWhen(close.doneAt, close.timeZone, now);
            return t('take.close', { returnObjects: true, name: occurrenceTitle(dose), when });
        }
        if (!isEarly(dose, takenAt)) return [];
        const when = formatWhen(dose.dueAt, dose.timeZone, now);
        const span = formatDuration(Date.parse(dose.dueAt) - takenAt.getTime());
        return t('take.early', { returnObjects: true, when, span });
    }

    return async (doses, nearby, givenTime) => {
        const now = new Date();
        const takenAt = givenTime ?? now;
        if (!doses.every((dose) => canConfirm(dose, now))) {
            const notice = t('take.tooLate', { returnObjects: true });
            await dialog.tell({ ...notice, cancel: t('common:ok') });
            return false;
        }
        const questions = doses.flatMap((dose) => questionAbout(dose, nearby, takenAt, now));
        for (const question of new Map(questions.map((one) => [one.message, one])).values()) {
            if (!(await dialog.confirm(question))) return false;
        }

        const undo = await confirmDoses(doses, takenAt, now);
        const name = formatList(doses.map(occurrenceTitle));
        // Undoing a corrected time would take back the whole confirmation.
        const isCorrection = doses.some(({ status }) => status === 'done');
        if (!isCorrection) toast(t('take.saved', { ...wordedFor(doses), name }), { undo });
        // The dose is saved, whether or not the device can vibrate.
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
        return true;
    };
}
