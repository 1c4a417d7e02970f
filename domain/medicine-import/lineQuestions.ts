import type { Form } from 'domain/medicines/forms';
import { addDays } from 'domain/time/calendar';

import type { StatedDirections } from './directions/readDirections';
import { type ReadLine, SWALLOWED_FORMS } from './readLine';

/** Each quick answer holds the line as it is once that answer is given. The editor has the rest. */
export type LineQuestion =
    | { about: 'directions'; answers: [] }
    | { about: 'name'; answers: { line: ReadLine }[] }
    | { about: 'amount' | 'form'; answers: { form: Form; line: ReadLine }[] }
    | { about: 'firstDay'; answers: { date: string; line: ReadLine }[] };

function needsFirstDay({ everyDays, weekdays }: StatedDirections): boolean {
    return everyDays !== 1 && !weekdays;
}

/** The next thing that the line leaves open, if there is any. */
export function questionOf(line: ReadLine, today: string): LineQuestion | null {
    const { directions, forms } = line;
    if (!directions) return { about: 'directions', answers: [] };
    if (!line.isNameSure)
        return { about: 'name', answers: [{ line: { ...line, isNameSure: true } }] };

    if (directions.amounts.includes(null)) {
        // "Ramipril 5 mg daily" is one tablet only if the pack holds tablets of 5 mg.
        const one = { ...directions, amounts: directions.amounts.map(() => 1) };
        const likely = forms.filter(
            (form) => SWALLOWED_FORMS.includes(form) && !line.isStrengthUnusual,
        );
        return {
            about: 'amount',
            answers: likely.map((form) => ({
                form,
                line: { ...line, forms: [form], directions: one },
            })),
        };
    }
    if (forms.length > 1) {
        return {
            about: 'form',
            answers: forms.map((form) => ({ form, line: { ...line, forms: [form] } })),
        };
    }
    if (needsFirstDay(directions) && !line.firstDay) {
        return {
            about: 'firstDay',
            answers: [today, addDays(today, 1)].map((date) => ({
                date,
                line: { ...line, firstDay: date },
            })),
        };
    }
    return null;
}
