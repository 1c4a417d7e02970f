import { addDays } from 'domain/time/calendar';

import type { StatedDirections } from './directions/readDirections';
import { isMeasured, type ReadLine, SWALLOWED_FORMS } from './readLine';

export interface LineQuestion {
    about:
        'remark' | 'directions' | 'name' | 'amount' | 'form' | 'strength' | 'together' | 'firstDay';
    /** The likely answers, each as the line that it makes. Any other is given in the editor. */
    answers: ReadLine[];
}

function needsFirstDay({ everyDays, weekdays }: StatedDirections): boolean {
    return everyDays !== 1 && !weekdays;
}

/** The next thing that the line leaves open, if there is any. */
export function questionOf(line: ReadLine, today: string): LineQuestion | null {
    const { directions, forms, remark, otherStrength } = line;
    if (remark) {
        const readings = [remark.applied, { ...line, remark: null }];
        return { about: 'remark', answers: readings.filter((one) => one.directions) };
    }
    if (!directions) return { about: 'directions', answers: [] };
    if (!line.isNameSure) return { about: 'name', answers: [{ ...line, isNameSure: true }] };

    if (directions.amounts.includes(null)) {
        // "Ramipril 5 mg daily" is one tablet only if the pack holds tablets of 5 mg.
        const one = { ...directions, amounts: directions.amounts.map(() => 1) };
        const likely = forms.filter(
            (form) => SWALLOWED_FORMS.includes(form) && !line.isStrengthUnusual,
        );
        return {
            about: 'amount',
            answers: likely.map((form) => ({ ...line, forms: [form], directions: one })),
        };
    }
    if (forms.length > 1) {
        const likely = forms.filter((form) => directions.unit ?? !isMeasured(form));
        return { about: 'form', answers: likely.map((form) => ({ ...line, forms: [form] })) };
    }
    if (otherStrength) {
        const settled = { ...line, otherStrength: null };
        return {
            about: 'strength',
            answers: [settled, { ...settled, strength: otherStrength, isStrengthUnusual: false }],
        };
    }
    if (line.mayBeSpread) return { about: 'together', answers: [{ ...line, mayBeSpread: false }] };
    if (needsFirstDay(directions) && !line.firstDay) {
        return {
            about: 'firstDay',
            answers: [today, addDays(today, 1)].map((firstDay) => ({ ...line, firstDay })),
        };
    }
    return null;
}
