import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { canRecord, isEarly, takenTooClose } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { useDialog, useToast } from 'src/components/ui';
import { useLogShown } from 'src/features/agenda/useLogEntries';
import { useMoveLaterDoses } from 'src/features/agenda/useMoveLaterDoses';
import { useConfirmDoses } from 'src/features/agenda/useOccurrenceWrites';
import { localClock } from 'src/features/agenda/localClock';
import { formatWhen, occurrenceTitle, wordedFor } from 'src/features/agenda/words';
import { formatDate, formatDuration, formatList } from 'src/locales/format';

import { useUndoAskingFirst } from './safety/useRetractionQuestion';

/** Without `takenAt` it is now. Resolves to whether anything was saved. */
type Confirm = (doses: Occurrence[], nearby: Occurrence[], takenAt?: Date) => Promise<boolean>;

/** The one way that doses are confirmed, so that no button goes round its questions. */
export function useConfirm(): Confirm {
    const { t } = useTranslation(['agenda', 'common']);
    const confirmDoses = useConfirmDoses();
    const offerMove = useMoveLaterDoses();
    const logShown = useLogShown();
    const askingFirst = useUndoAskingFirst();
    const dialog = useDialog();
    const toast = useToast();

    function questionAbout(dose: Occurrence, nearby: Occurrence[], takenAt: Date, now: Date) {
        const clock = { ...localClock(dose.timeZone), now };
        const close = takenTooClose(dose, takenAt, nearby);
        if (close?.doneAt) {
            const when = formatWhen(close.doneAt, close.timeZone, now, clock);
            return t('take.close', { returnObjects: true, name: occurrenceTitle(dose), when });
        }
        if (!isEarly(dose, takenAt)) return [];
        const when = formatWhen(dose.dueAt, dose.timeZone, now, clock);
        const span = formatDuration(Date.parse(dose.dueAt) - takenAt.getTime());
        return t('take.early', { returnObjects: true, when, span });
    }

    /** Resolves to whether the patient moved any. */
    async function askToMoveLater(doses: Occurrence[], takenAt: Date): Promise<boolean> {
        let anyMoved = false;
        for (const dose of doses.filter(({ lateUntil }) => lateUntil)) {
            const offer = await offerMove(dose, takenAt);
            if (!offer) continue;
            const [from, to] = [formatDate(offer.from, 'day'), formatDate(offer.to, 'day')];
            const { keep, move, ...question } = t('take.moveLater', {
                returnObjects: true,
                name: dose.title,
                from,
                to,
            });
            const choices = [
                { value: false, label: keep },
                { value: true, label: move },
            ];
            if (!(await dialog.choose({ ...question, choices, cancel: null }))) continue;
            await offer.accept();
            anyMoved = true;
        }
        return anyMoved;
    }

    return async (doses, nearby, givenTime) => {
        const now = new Date();
        const takenAt = givenTime ?? now;
        if (!doses.every((dose) => canRecord(dose, now))) {
            const notice = t('take.tooLate', { returnObjects: true });
            await dialog.tell({ ...notice, cancel: t('common:ok') });
            return false;
        }
        const questions = doses.flatMap((dose) => questionAbout(dose, nearby, takenAt, now));
        for (const question of new Map(questions.map((one) => [one.message, one])).values()) {
            if (!(await dialog.confirm(question))) return false;
        }

        const undo = askingFirst(doses, await confirmDoses(doses, takenAt, now));
        // The dose is saved, whether or not the device can vibrate.
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
        // Undoing a correction would take back the whole confirmation.
        if (doses.some(({ status }) => status === 'done')) return true;

        const moved = await askToMoveLater(doses, takenAt);
        const name = formatList(doses.map(occurrenceTitle));
        const message = t('take.saved', { ...wordedFor(doses), name });
        // The doses are what the patient is watching, so the toast waits its turn.
        void logShown().then(() => toast(message, moved ? undefined : { undo }));
        return true;
    };
}
