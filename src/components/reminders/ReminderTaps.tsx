import { router } from 'expo-router';
import { useEffect } from 'react';

import { isOpen } from 'domain/agenda/status';
import { confirmableUnseen, medicinesIfAny } from 'domain/reminders/answer';
import { useConfirm } from 'src/components/agenda/useConfirm';
import { useCommand } from 'src/components/ui';
import { useDevice } from 'src/context/device';
import { useFolder } from 'src/context/folder';
import { reminderPath } from 'src/features/agenda/paths';
import { readCarePlan, readOccurrencesAround } from 'src/features/agenda/readOccurrences';
import type { NoticeResponse } from 'src/services/notifier/notifier';

import { useSnooze } from './useSnooze';

/** Acts on a tap on a reminder or one of its buttons. */
export function ReminderTaps(): null {
    const { notifier } = useDevice();
    const { records, zone } = useFolder();
    const confirm = useConfirm();
    const snooze = useSnooze();

    const answer = useCommand(async ({ action, subject }: NoticeResponse) => {
        if (subject.about === 'app') return router.navigate('/agenda');
        if (subject.about === 'refill') return router.push(`/medicines/${subject.medicineId}`);

        const { date, ids } = subject;
        const plan = await readCarePlan(records, zone);
        const nearby = await readOccurrencesAround(records, plan, date);
        const subjects = nearby.filter(({ id }) => ids.includes(id));
        if (action === 'snooze' && subjects.some(isOpen)) return snooze(subjects.filter(isOpen));

        const plain = confirmableUnseen(medicinesIfAny(subjects), nearby, new Date());
        const confirms = action === 'confirm' && plain.length > 0;
        if (confirms) await confirm(plain, nearby);
        // The notification named nothing, so the patient is shown what it stood for either way.
        router.push(reminderPath(medicinesIfAny(subjects), plan.tasks, date));
    });

    useEffect(() => notifier.onResponse(answer.run), [answer.run, notifier]);
    return null;
}
