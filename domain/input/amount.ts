import { z } from 'zod';

import { inputError } from './errors';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+) +)?(\d+) *\/ *([1-9]\d*)$/;

/** `1,000` and `1.250` are thousands in some countries and decimals in others. */
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Spells `1½` as `1 1/2`. */
function spellOut(typed: string): string {
    return typed
        .replace(/[¼-¾⅐-⅞]/, ' $&')
        .normalize('NFKC')
        .replace('⁄', '/')
        .trim();
}

/** The number a person typed, or `null` when the text is not one or could be read two ways. */
export function parseAmount(typed: string): number | null {
    const plain = spellOut(typed);
    if (plain.length > 20 || THOUSANDS_OR_DECIMALS.test(plain)) return null;
    if (DECIMAL.test(plain)) return Number(plain.replace(',', '.'));

    const [, whole = 0, above, below] = FRACTION.exec(plain) ?? [];
    const part = Number(above) / Number(below);
    // `11/2` is more likely one and a half without its space than five and a half.
    return part < 1 ? Number(whole) + part : null;
}

function whyUnreadable(typed: string): string {
    if (!THOUSANDS_OR_DECIMALS.test(typed)) return inputError('notANumber');
    const decimal = String(Number(typed.replace(',', '.')));
    const unmistakable = THOUSANDS_OR_DECIMALS.test(decimal) ? `${decimal}0` : decimal;
    return inputError('ambiguousNumber', {
        thousands: typed.replace(/[.,]/, ''),
        decimal: unmistakable,
    });
}

/** A form's text as a number. An empty field is an error, never zero. */
export function typedNumber(whenEmpty = inputError('number')): z.ZodType<number, string> {
    return z.string().transform((typed, context) => {
        const amount = parseAmount(typed);
        if (amount !== null) return amount;
        context.addIssue(typed.trim() ? whyUnreadable(spellOut(typed)) : whenEmpty);
        return z.NEVER;
    });
}

/** As `typedNumber`, but an empty field is `null`. */
export const optionalTypedNumber: z.ZodType<number | null, string> = z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedNumber().nullable());
