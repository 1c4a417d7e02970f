import type { Occurrence } from 'domain/agenda/occurrence';
import {
    ASK_WHEN_NEXT_WITHIN,
    MISSED_DOSE_RULES,
    type MissedDoseRule,
    NEARLY_DUE_SHARE,
} from 'domain/clinical/missedDoses';
import { parseAmount } from 'domain/input/amount';
import type { MedicineIdentity } from 'domain/labels/identify';
import { splitAmount } from 'domain/medicines/forms';
import type { Dosing } from 'domain/medicines/regimen';
import { fewestDaysApart } from 'domain/medicines/repeat';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

/** What to do now about a dose that was not taken in time. `ask` means a pharmacist, today. */
export type MissedDoseAdvice = 'take' | 'take-with-next' | 'leave' | 'ask';

function milligramsOf({ strength, slots }: Dosing): number | undefined {
    const { number, unit } = splitAmount(strength);
    const [amount, ...others] = new Set(slots.map((slot) => slot.amount));
    const each = unit.toLowerCase() === 'mg' ? parseAmount(number) : null;
    return each && amount && !others.length ? each * amount : undefined;
}

/** None for a medicine that is not wholly known, or that has several ingredients. */
export function missedDoseRule(
    { understood, ingredients: [ingredient = '', ...others] }: MedicineIdentity,
    dosing: Dosing,
): MissedDoseRule | undefined {
    if (understood !== 'whole' || others.length) return undefined;
    const fits = (wanted?: number, actual?: number): boolean => !wanted || wanted === actual;
    return MISSED_DOSE_RULES.find(
        (rule) =>
            rule.ingredients.includes(ingredient) &&
            fits(rule.milligrams, milligramsOf(dosing)) &&
            fits(rule.timesADay, dosing.slots.length) &&
            fits(rule.everyDays, fewestDaysApart(dosing.repeat)),
    );
}

/** The last moment at which the label lets the dose be taken, in milliseconds. */
function lastChance(rule: MissedDoseRule, dose: Occurrence, next: number): number {
    const due = Date.parse(dose.dueAt);
    switch (rule.take) {
        case 'never':
            return -Infinity;
        case 'same-day':
        case 'with-next':
            return instantAt(addDays(dose.date, 1), '00:00', dose.timeZone).getTime() - 1;
        case 'unless-nearly-due':
            return due + (next - due) * NEARLY_DUE_SHARE;
        case 'before-next':
            return next - rule.by;
        case 'up-to':
            return due + rule.late;
    }
}

/** `nextAt` is when the medicine's next dose is due, or was taken. The last of a course has none. */
export function missedDoseAdvice(
    rule: MissedDoseRule | undefined,
    dose: Occurrence,
    nextAt: string | undefined,
    now: Date,
): MissedDoseAdvice {
    if (!rule) return 'ask';
    const next = nextAt ? Date.parse(nextAt) : Infinity;
    const isInTime = +now <= lastChance(rule, dose, next);
    if (rule.take === 'with-next') return isInTime ? 'take-with-next' : 'leave';
    if (+now >= next) return 'leave';
    if (!isInTime) return rule.take === 'up-to' ? rule.then : 'leave';
    return next - +now < ASK_WHEN_NEXT_WITHIN ? 'ask' : 'take';
}
