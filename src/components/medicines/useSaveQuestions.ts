import { useTranslation } from 'react-i18next';

import type { PlannedDose } from 'domain/medicines/doses';
import type { SaveQuestions } from 'domain/medicines/editor/saveDraft';
import type { Medicine } from 'domain/medicines/records';
import { useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { gapWords, momentWords } from 'src/features/medicines/changeWords';
import { amountWords, unitWords } from 'src/features/medicines/doseWords';
import { stepWords } from 'src/features/medicines/scheduleWords';
import { useToday } from 'src/features/medicines/useToday';
import { formatList, formatTime } from 'src/locales/format';

/** Puts the questions that saving raises, each as a dialog. */
export function useSaveQuestions(): (kind: Medicine['kind']) => SaveQuestions {
    const { t } = useTranslation('medicines');
    const dialog = useDialog();
    const { zone, viewer } = useFolder();
    const today = useToday();
    const cancel = t('ask.goBack');
    const timesOf = (doses: PlannedDose[]): { times: string; count: number } => ({
        times: formatList(doses.map(({ dueAt }) => formatTime(dueAt, zone))),
        count: doses.length,
    });

    return (kind) => ({
        unusualAmount: ({ unit }, amount) => {
            const words = { amount: amountWords({ amount, unit }), unit: unitWords(unit) };
            return dialog.confirm({
                title: t('ask.unusual.title', words),
                message: t('ask.unusual.message', words),
                confirm: t('ask.unusual.confirm', words),
                cancel,
                danger: true,
            });
        },
        pastDoses: (doses) =>
            dialog.choose({
                title: t('ask.past.title', timesOf(doses)),
                message: t(`ask.past.message.${viewer.role === 'patient' ? kind : 'professional'}`),
                cancel,
                choices: [
                    // Only the patient can say that a dose was taken.
                    ...(viewer.role === 'patient'
                        ? ([
                              { value: 'taken', label: t(`ask.past.taken.${kind}`) },
                              { value: 'notTaken', label: t(`ask.past.notTaken.${kind}`) },
                          ] as const)
                        : ([{ value: 'notTaken', label: t('ask.past.leaveToPatient') }] as const)),
                    { value: 'startWithNext', label: t(`ask.past.startWithNext.${kind}`) },
                ],
            }),
        laterSteps: (steps) =>
            dialog.choose({
                title: t('ask.steps.title', { count: steps.length }),
                message: steps.map((step) => stepWords(step, today)).join('\n'),
                cancel,
                choices: [
                    { value: 'keep', label: t('ask.steps.keep', { count: steps.length }) },
                    { value: 'drop', label: t('ask.steps.drop', { count: steps.length }) },
                ],
            }),
        addedToday: (doses) =>
            dialog.choose({
                title: t('ask.added.title', timesOf(doses)),
                message: t('ask.added.message'),
                cancel,
                choices: [
                    { value: 'tomorrow', label: t('ask.added.tomorrow'), kind: 'primary' },
                    { value: 'now', label: t('ask.added.today') },
                ],
            }),
        shorterGap: (gap, crowded) => {
            const moments = formatList(crowded.map(({ dueAt }) => momentWords(dueAt, zone, today)));
            const leaveOut = {
                value: 'leaveOut',
                label: t('ask.gap.leaveOut', { moments }),
            } as const;
            return dialog.choose({
                title: t(`ask.gap.title.${kind}`),
                message: gapWords(gap, zone, today),
                cancel,
                choices: [
                    ...(crowded.length ? [leaveOut] : []),
                    { value: 'keep', label: t('ask.gap.keep') },
                ],
            });
        },
    });
}
