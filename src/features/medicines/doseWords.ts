import { isForm, isUnit } from 'domain/medicines/forms';
import { formatNumber } from 'src/locales/format';
import { i18n, remembered } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'medicines');

const FRACTIONS = new Map([
    ['0.250', '¼'],
    ['0.333', '⅓'],
    ['0.500', '½'],
    ['0.667', '⅔'],
    ['0.750', '¾'],
]);

/** Tablets are split into halves and quarters. Everything else is measured in decimals. */
export function numberWords(amount: number, unit: string): string {
    const fraction = unit === 'tablet' && FRACTIONS.get((amount % 1).toFixed(3));
    return fraction ? `${Math.floor(amount) || ''}${fraction}` : formatNumber(amount, 4);
}

interface Amount {
    amount: number | null;
    upTo?: number;
    unit: string;
}

const withUnit = remembered((number: string, unit: string, count: number) =>
    t('amount', { number, unit: unitWords(unit, count) }).trim(),
);

/** ½ tablet, 1–2 puffs, 2.5 ml. A treatment has no amount, and gives an empty string. */
export function amountWords({ amount, upTo, unit }: Amount): string {
    if (amount === null) return unit;
    const least = numberWords(amount, unit);
    const number = upTo ? t('range', { least, most: numberWords(upTo, unit) }) : least;
    return withUnit(number, unit, Math.ceil(upTo ?? amount));
}

export function unitWords(unit: string, count = 2): string {
    return isUnit(unit) ? t(`unit.${unit}`, { count }) : unit;
}

export function formWords(form: string): string {
    return isForm(form) ? t(`form.${form}`) : form;
}

/** No line ends between a number and its unit. */
export function strengthWords(strength: string): string {
    return strength.replace(/(\d) /g, '$1\u00a0');
}

/** Ticagrelor 90 mg */
export function medicineTitle(name: string, strength: string): string {
    return name.endsWith(` ${strength}`) ? name : `${name} ${strengthWords(strength)}`.trim();
}
