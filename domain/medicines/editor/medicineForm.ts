import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate } from 'domain/input/fields';

import { prevailing, setsSchedule } from '../crossedChanges';
import type { DeletedMedicine } from '../deletion';
import { medicineError } from '../errors';
import { medicineFields } from '../records';
import { type Dosing, regimen, type Regimen, type Schedule } from '../regimen';
import { nextDayOf } from '../repeat';
import { seenOn } from '../schedule';
import { namesStrength, splitStrength } from '../strength';
import { dosingAnswers, dosingOf, optionalDate, withoutHiddenFields } from './dosingForm';
import { BLANK_DOSING, dosingValues, type DosingValues } from './dosingValues';
import { draftStep, type DraftStep } from './stepForm';

type Details = z.output<typeof medicineFields>;

export interface MedicineValues extends DosingValues, Details {
    instructions: string;
    steps: DraftStep[];
    startDate: string;
    endDate: string;
    /** Whether a change of dosing waits for `changeFrom`. */
    changeLater: boolean;
    changeFrom: string;
}

/** What the editor's fields say, once each has been read. */
export interface MedicineDraft extends Pick<Regimen, 'instructions' | 'startDate' | 'endDate'> {
    details: Details;
    dosing: Dosing;
    /** The later day on which `dosing` takes over. */
    changeFrom: string | null;
    steps: DraftStep[];
}

export function blankValues(today: string): MedicineValues {
    return {
        ...dosingValues(BLANK_DOSING, 'drug'),
        name: '',
        labelSetId: null,
        reason: '',
        instructions: '',
        steps: [],
        startDate: today,
        endDate: '',
        changeLater: false,
        changeFrom: '',
    };
}

export function editValues(medicine: Details, current: Schedule): MedicineValues {
    return {
        ...blankValues(current.startDate),
        ...dosingValues(current.dosing, medicine.kind),
        ...medicineFields.parse(medicine),
        instructions: current.instructions,
        steps: current.steps.map((step) => draftStep(step, current.dosing.slots)),
        endDate: current.endDate ?? '',
    };
}

export function restartValues(medicine: Details, last: Schedule, today: string): MedicineValues {
    const afresh = { ...last, steps: [], startDate: today, endDate: null };
    return { ...editValues(medicine, afresh), firstDay: '' };
}

/**
 * A deleted entry to add afresh, with any schedule that its deletion crossed. Its notice doesn't say
 * its kind, but a treatment has no form.
 */
export function againValues(deleted: DeletedMedicine, today: string): MedicineValues {
    const { name, notice, crossedWith } = deleted;
    const isOrdered =
        crossedWith && setsSchedule(crossedWith) && prevailing(notice, crossedWith) === crossedWith;
    const last = (isOrdered ? crossedWith : deleted).regimen;
    const { form, unit } = last.dosing;
    const details = medicineFields.parse({ name, kind: form || unit ? 'drug' : 'otherTreatment' });
    return editValues(details, { ...seenOn(last, today), startDate: today });
}

const medicineAnswers = dosingAnswers.safeExtend({
    ...medicineFields.shape,
    instructions: regimen.shape.instructions,
    steps: z.array(z.custom<DraftStep>()),
    startDate: calendarDate,
    endDate: optionalDate,
    changeFrom: calendarDate.nullable(),
});

type Answers = z.output<typeof medicineAnswers>;

function checkDates(answers: Answers, today: string, context: z.RefinementCtx): void {
    const { startDate, endDate, changeFrom, steps } = answers;
    const refuse = (field: keyof Answers, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
    const isOutside = (date: string): boolean => date <= startDate || date > (endDate ?? date);

    if (endDate && endDate < startDate) refuse('endDate', inputError('endBeforeStart'));
    if (changeFrom && (changeFrom <= today || isOutside(changeFrom))) {
        refuse('changeFrom', medicineError('changeDay'));
    }
    if (steps.some(({ from }) => isOutside(from))) {
        refuse('steps', medicineError('stepsWithinCourse'));
    }
}

function withStrengthApart(answers: Answers, context: z.RefinementCtx): Answers {
    const split = splitStrength(answers.name);
    if (answers.kind !== 'drug' || !split.strength) return answers;
    if (answers.strength && !namesStrength(answers.strength, split.strength)) {
        const message = medicineError('otherStrength');
        context.addIssue({ code: 'custom', path: ['name'], message });
    }
    return { ...answers, ...split };
}

/** `isUnderWay` is for a medicine that is being changed, rather than begun or restarted. */
export function medicineForm(
    today: string,
    isUnderWay: boolean,
): z.ZodType<MedicineDraft, MedicineValues> {
    return z
        .custom<MedicineValues>()
        .transform((values): z.input<typeof medicineAnswers> => ({
            ...withoutHiddenFields(values),
            labelSetId: values.kind === 'drug' ? values.labelSetId : null,
            changeFrom: values.changeLater ? values.changeFrom : null,
        }))
        .pipe(
            medicineAnswers.superRefine((answers, context) => checkDates(answers, today, context)),
        )
        .transform(withStrengthApart)
        .transform((answers, context) => {
            const { instructions, startDate, endDate, changeFrom, steps } = answers;
            const startsOn = changeFrom ?? (isUnderWay && today > startDate ? today : startDate);
            const details = medicineFields.parse(answers);
            const dosing = dosingOf(answers, startsOn);
            const isPlainCourse = !isUnderWay && endDate && !steps.length;
            if (isPlainCourse && nextDayOf(dosing.repeat, startDate) > endDate) {
                const message = medicineError('endBeforeFirstDay');
                context.addIssue({ code: 'custom', path: ['endDate'], message });
            }
            return { details, dosing, instructions, startDate, endDate, changeFrom, steps };
        });
}
