import type { Dosing } from 'domain/medicines/regimen';

import type { MedicineFacts } from './label';
import { milligramsIn, strengthsIn, typedStrength } from './query';

export interface DailyAmount {
    mg: number;
    /** False when more may be taken, as with no schedule, or when needed with no daily most. */
    isAll: boolean;
}

interface Taken {
    name: string;
    found: MedicineFacts[];
    dosings?: Dosing[];
}

const COUNTED = /^(tablet|capsule|sachet|suppository|dose|)$/;
const PER_VOLUME = /\/\s*(\d*)\s*ml\b/i;
const THOUSANDS_MARK = /[.,](?=000\s*mg)/gi;
/** As in "10 mg / 40 mg", or "10-40 mg" on a US pharmacy's label. */
const BETWEEN_STRENGTHS = /(\d)(?:\s*mg)?(?:\s*\/\s*|-)(?=\d)/gi;

/** A combination's strengths come in either order, so only one that its leaflet lists is read. */
function mgInStrength(text: string, ingredient: string, found: MedicineFacts[]): number {
    const [only, ...others] = found;
    if (!only || others.length) return NaN;
    const typed = text
        .replace(PER_VOLUME, '')
        .replace(THOUSANDS_MARK, '')
        .replace(BETWEEN_STRENGTHS, '$1/');
    const isCombined = only.ingredients.length > 1;
    const all = strengthsIn(isCombined ? (typedStrength(typed, only.strengths) ?? '') : typed);
    const [stated, ...rivals] = all.length > 1 ? all.filter(({ unit }) => unit) : all;
    if (rivals.length || stated?.amounts.length !== only.ingredients.length) return NaN;
    const amount = stated.amounts[only.ingredients.indexOf(ingredient)] ?? NaN;
    return amount * milligramsIn(stated.unit ?? 'mg');
}

function mgPerUnit({ strength, unit }: Dosing, ingredient: string, taken: Taken): number {
    const weight = milligramsIn(unit.toLowerCase());
    if (weight) return taken.found.flatMap((one) => one.ingredients).length > 1 ? NaN : weight;
    const text = strength || taken.name;
    const mg = mgInStrength(text, ingredient, taken.found);
    const volume = PER_VOLUME.exec(text);
    if (volume) return unit === 'ml' ? mg / (Number(volume[1]) || 1) : NaN;
    return COUNTED.test(unit) ? mg : NaN;
}

function amountOn(dosing: Dosing, ingredient: string, taken: Taken): DailyAmount {
    const { asNeeded, slots, repeat } = dosing;
    const mostOnAnyDay = 'amounts' in repeat ? Math.max(...repeat.amounts) : NaN;
    const doses = asNeeded ? [asNeeded] : slots;
    const units = doses.reduce((sum, { amount }) => sum + (amount ?? mostOnAnyDay), 0);
    const mg = units * (asNeeded?.dailyMax ?? 1) * mgPerUnit(dosing, ingredient, taken);
    return mg ? { mg, isAll: asNeeded?.dailyMax !== null } : { mg: 0, isAll: false };
}

/** The most of an ingredient that is known to be taken on one day, today or later. */
export function dailyAmount(ingredient: string, taken: Taken): DailyAmount {
    if (!taken.dosings?.length) {
        return { mg: mgInStrength(taken.name, ingredient, taken.found) || 0, isAll: false };
    }
    const amounts = taken.dosings.map((dosing) => amountOn(dosing, ingredient, taken));
    return {
        mg: Number(Math.max(...amounts.map(({ mg }) => mg)).toPrecision(9)),
        isAll: amounts.every(({ isAll }) => isAll),
    };
}
