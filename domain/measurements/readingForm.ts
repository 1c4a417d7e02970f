import { z } from 'zod';

import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';
import { instantAt, localDate, localTime } from 'domain/time/zone';

import { measurementError } from './errors';
import { usualUnits } from './labs';
import { confirmedValues, type MeasurementKind, type Reading, readingValues } from './readings';

/** A reading as it is typed. */
export interface ReadingForm {
    values: Record<string, string>;
    date: string;
    time: string;
    /** The patient has said that a pressure or rate out of range is real. */
    isReal: boolean;
}

export type TimedReading = (
    (Reading & { outOfRange?: false }) | (Reading<'bp' | 'hr'> & { outOfRange: true })
) & {
    takenAt: string;
};

/** People copy a display as they see it: "82,5 kg". Any other unit is left in, to be refused. */
const without = (unit: RegExp): z.ZodString =>
    z.string().overwrite((typed) => typed.trim().replace(unit, ''));

const KG = without(/kgs?$/i);
const MMHG = without(/mm ?hg$/i);
const BPM = without(/bpm$/i);
const MINUTES = without(/min(ute)?s?$/i);

// Each field runs its own rule, so that one save shows every mistake.
const typedValues = ({ weight, bp, hr, diet, exercise, smoking, lab }: typeof readingValues) => ({
    weight: z.object({
        kg: KG.pipe(typedNumber(measurementError('weight'))).pipe(weight.shape.kg),
    }),
    bp: z.object({
        systolic: MMHG.pipe(typedNumber(measurementError('systolic'))).pipe(bp.shape.systolic),
        diastolic: MMHG.pipe(typedNumber(measurementError('diastolic'))).pipe(bp.shape.diastolic),
        pulse: BPM.pipe(optionalTypedNumber).pipe(bp.shape.pulse.unwrap()),
    }),
    hr: z.object({ bpm: BPM.pipe(typedNumber(measurementError('heartRate'))).pipe(hr.shape.bpm) }),
    diet: z.object({
        score: typedNumber(measurementError('diet')).pipe(diet.shape.score),
        note: diet.shape.note.unwrap(),
    }),
    exercise: z.object({
        type: exercise.shape.type,
        minutes: MINUTES.pipe(typedNumber(inputError('minutes'))).pipe(exercise.shape.minutes),
    }),
    smoking: z.object({
        cigarettes: typedNumber(measurementError('cigarettes')).pipe(smoking.shape.cigarettes),
    }),
    lab: z
        .object({
            test: lab.shape.test,
            value: typedNumber(measurementError('labValue')).pipe(lab.shape.value),
            unit: lab.shape.unit.unwrap(),
        })
        .refine(({ test, unit }) => unit || !usualUnits(test).length, {
            path: ['unit'],
            error: measurementError('labUnit'),
        }),
});

/** Takes "120/80", typed in the first field alone, as both numbers. */
function splitPressure(values: ReadingForm['values']): ReadingForm['values'] {
    const [, systolic, diastolic] =
        /^(\d+) *(?:[/\\-]|over) *(\d+) *$/i.exec(MMHG.parse(values.systolic ?? '')) ?? [];
    return systolic && diastolic && !values.diastolic ? { ...values, systolic, diastolic } : values;
}

/** The form for a reading, which is empty when `values` are left out. */
export function formOf(
    { kind, takenAt, values = {} }: { kind: MeasurementKind; takenAt: string; values?: object },
    zone: string,
): ReadingForm {
    const existing: Partial<Record<string, string | number | null>> = { ...values };
    const names = Object.keys(readingValues[kind].shape);
    return {
        values: Object.fromEntries(names.map((name) => [name, typeOut(existing[name] ?? '')])),
        date: localDate(takenAt, zone),
        time: localTime(takenAt, zone),
        isReal: false,
    };
}

/** A further zero keeps 1.025 from being queried as a possible 1,025. */
function typeOut(value: string | number): string {
    return typeof value === 'number' && /\.\d{3}$/.test(`${value}`) ? `${value}0` : `${value}`;
}

interface FormContext {
    kind: MeasurementKind;
    zone: string;
    /** The instant that the form opened with. It keeps its seconds if the time is left alone. */
    takenAt: string;
    /** For a new reading, a time that is left alone means the moment of saving. */
    isNew?: boolean;
    birthYear?: number;
    now: () => Date;
}

export function readingFormSchema(context: FormContext): z.ZodType<TimedReading, ReadingForm> {
    const { kind, zone, isNew, birthYear = 0, now } = context;
    const opened = formOf(context, zone);
    const formWith = <IsReal extends boolean>(isReal: IsReal, rules: typeof readingValues) => {
        const values = z
            .record(z.string(), z.string())
            .overwrite(splitPressure)
            .pipe(typedValues(rules)[kind] as z.ZodType<object, ReadingForm['values']>)
            .pipe(rules[kind] as z.ZodType<object, object>);
        return z.object({ values, date: calendarDate, time: timeOfDay, isReal: z.literal(isReal) });
    };

    return z
        .discriminatedUnion('isReal', [
            formWith(false, readingValues),
            formWith(true, confirmedValues),
        ])
        .transform(({ values, date, time, isReal }, issues) => {
            const refuse = (field: string, message: string): void =>
                issues.addIssue({ code: 'custom', path: [field], message });
            const untouched = date === opened.date && time === opened.time;
            const unchanged = isNew ? now() : new Date(context.takenAt);
            const at = untouched ? unchanged : instantAt(date, time, zone);

            if (!untouched && at > now()) {
                refuse(date > localDate(now(), zone) ? 'date' : 'time', inputError('inFuture'));
            }
            if (Number(date.slice(0, 4)) < birthYear)
                refuse('date', measurementError('beforeBirth'));
            const outOfRange =
                (isReal && !readingValues[kind].safeParse(values).success) || undefined;
            return { kind, values, takenAt: at.toISOString(), outOfRange } as TimedReading;
        });
}
