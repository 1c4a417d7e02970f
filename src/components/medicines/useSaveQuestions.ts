import { useTranslation } from 'react-i18next';

import { distinct } from 'domain/labels/words';
import type { PlannedDose } from 'domain/medicines/doses';
import type { SaveQuestions } from 'domain/medicines/editor/saving';
import type { Medicine } from 'domain/medicines/records';
import { useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatWhen } from 'src/features/agenda/words';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { differencesBetween, gapWords } from 'src/features/medicines/changeWords';
import { amountWords, unitWords } from 'src/features/medicines/doseWords';
import { stepsWords } from 'src/features/medicines/scheduleWords';
import { useToday } from 'src/features/records/useToday';
import { formatDate, formatList, formatTime } from 'src/locales/format';

/**
 * Puts the questions that saving raises, each as a dialog. When several medicines are saved,
 * `subject` says which of them a question is about.
 */
export function useSaveQuestions(): (kind: Medicine['kind'], subject?: string) => SaveQuestions {
    const { t } = useTranslation('medicines');
    const dialog = useDialog();
    const { zone, viewer } = useFolder();
    const today = useToday();
    const authorName = useAuthorName();
    const isPatient = viewer.role === 'patient';
    const cancel = t('ask.goBack');
    const whenToStart: ['now' | 'tomorrow', string][] = [
        ['tomorrow', t('ask.startTomorrow')],
        ['now', t('ask.startToday')],
    ];
    const timesOf = (doses: PlannedDose[]): { times: string; count: number } => {
        const times = distinct(doses.map(({ dueAt }) => formatTime(dueAt, zone))).sort();
        return { times: formatList(times), count: times.length };
    };

    /** No answer is made to stand out, since only the person knows which is true. */
    function choose<const Value>(
        title: string,
        message: string,
        answers: [Value, string | false][],
    ): Promise<Value | undefined> {
        const choices = answers.flatMap(([value, label]) =>
            label ? { value, label, kind: 'secondary' as const } : [],
        );
        return dialog.choose({ title, message, cancel, choices });
    }

    const about = (subject: string | undefined, message: string): string =>
        subject ? `${subject}\n${message}` : message;

    return (kind, subject) => ({
        unusualAmount: ({ unit }, amount) => {
            const words = { amount: amountWords({ amount, unit }), unit: unitWords(unit) };
            return dialog.confirm({
                title: t('ask.unusual.title', words),
                message: about(subject, t('ask.unusual.message', words)),
                confirm: t('ask.unusual.confirm', words),
                cancel,
                danger: true,
            });
        },
        pastDoses: (doses) =>
            choose(
                t('ask.past.title', timesOf(doses)),
                about(
                    subject,
                    t(`ask.past.message.${isPatient ? kind : 'professional'}`, {
                        count: distinct(doses.map(({ medicineId }) => medicineId)).length,
                    }),
                ),
                [
                    ['taken', isPatient && t(`ask.past.taken.${kind}`)],
                    ['notTaken', t(`ask.past.notTaken.${isPatient ? kind : 'professional'}`)],
                    ['startWithNext', t(`ask.past.startWithNext.${kind}`)],
                ],
            ),
        laterSteps: (steps) => {
            const count = steps.length;
            return choose(t('ask.steps.title', { count }), stepsWords(steps, today), [
                ['keep', t('ask.steps.keep', { count })],
                ['drop', t('ask.steps.drop', { count })],
            ]);
        },
        replacesStep: (planned, wanted) =>
            dialog.confirm({
                ...t('ask.replacesStep', {
                    returnObjects: true,
                    planned: stepsWords([planned], today),
                    wanted: stepsWords([wanted], today),
                }),
                cancel,
                danger: true,
            }),
        changedMeanwhile: ({ regimen, createdBy }, mine) =>
            choose(
                t('ask.meanwhile.title', { name: authorName(createdBy) }),
                differencesBetween(regimen, { ...regimen, ...mine })
                    .map((difference) => t('ask.meanwhile.difference', { ...difference }))
                    .join('\n\n'),
                [
                    ['theirs', t('ask.meanwhile.theirs')],
                    ['mine', t('ask.meanwhile.mine')],
                ],
            ),
        fewerTimes: (doses) => {
            const each = doses.map((dose) =>
                t('schedule.atTimes', { amount: amountWords(dose), ...timesOf([dose]) }).trim(),
            );
            return choose(
                t('ask.fewer.title'),
                t('ask.fewer.message', { day: formatList(each) }),
                whenToStart,
            );
        },
        addedToday: (doses) =>
            choose(t('ask.added.title', timesOf(doses)), t('ask.added.message'), whenToStart),
        skipsRound: ({ next }) =>
            dialog.confirm({
                ...t('ask.skipsRound', { returnObjects: true, next: formatDate(next) }),
                cancel,
            }),
        shorterGap: (gap, crowded) => {
            const now = new Date();
            const moments = formatList(crowded.map(({ dueAt }) => formatWhen(dueAt, zone, now)));
            return choose(t(`ask.gap.title.${kind}`), gapWords(gap, zone, now), [
                ['leaveOut', moments && t('ask.gap.leaveOut', { moments })],
                ['keep', t('ask.gap.keep')],
            ]);
        },
    });
}
