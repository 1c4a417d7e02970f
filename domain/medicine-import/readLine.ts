import { identifyMedicine, type LabelSource, medicineNamed } from 'domain/labels/identify';
import { typedStrength } from 'domain/labels/query';
import { type Form, FORMS, isForm, unitsOf } from 'domain/medicines/forms';

import { countDoses } from './directions/parseDirections';
import { readDirections, type StatedDirections } from './directions/readDirections';
import { fold } from './directions/terms';
import { type LineParts, splitLine } from './splitLine';
import { NOT_TAKEN } from './splitList';

/** A line, as far as it is certain. Whatever is `null` has to be asked for. */
export interface ReadLine {
    name: string;
    /** False until a name with unknown words has been confirmed. */
    isNameSure: boolean;
    labelSetId: string | null;
    strength: string;
    /** The label has no such strength, so the line may give the dose instead. */
    isStrengthUnusual: boolean;
    /** The forms that it could be. It is certain when there is one. */
    forms: Form[];
    directions: StatedDirections | null;
    /** The day of the next dose, where doses are days apart. No line gives it. */
    firstDay: string | null;
}

export const SWALLOWED_FORMS: Form[] = ['tablet', 'capsule'];

/** A bare number does not say how much of these is taken. */
export function isMeasured(form: Form): boolean {
    return unitsOf(form).length > 1 || form === 'liquid';
}

function possibleForms(
    { form, strength }: LineParts,
    unit: string | null,
    ofLabel: string[],
): Form[] {
    const fits = (one: Form): boolean => !unit || unitsOf(one).some((own) => own === unit);
    if (form) return [form].filter(fits);
    // A liquid's strength is given for a volume, and its doses in millilitres.
    const mayBeLiquid = unit !== null || !strength || strength.includes('ml');
    const known = ofLabel
        .filter(isForm)
        .filter((one) => fits(one) && (one !== 'liquid' || mayBeLiquid));
    if (known.length) return known;
    return unit ? FORMS.filter(fits) : SWALLOWED_FORMS;
}

/** "Ramipril 5 bd", "Bisoprolol 5 ½ tablet": the first number may be a strength without its unit. */
function mayBeginWithStrength(
    { strength, directions }: LineParts,
    unit: string | null,
    listed: string[],
): boolean {
    const [, number, next = ''] = /^([\d.,]+) ?(.)/.exec(directions) ?? [];
    if (strength || !number || '-/x'.includes(next)) return false;
    if (/[\d¼½¾]/.test(next) && (unit ?? 'tablet') === 'tablet') return true;
    const isPlainlyACount =
        ['1', '2'].includes(number) && listed.length > 0 && !typedStrength(number, listed);
    return !unit && !isPlainlyACount;
}

/** Whether the directions, clear enough by themselves, have another reading beside this product. */
function isInDoubt(
    { weight, unit, amounts }: StatedDirections,
    parts: LineParts,
    forms: Form[],
): boolean {
    const isCounted = !amounts.includes(null);
    const isNotOne = amounts.some((amount) => (amount ?? 1) !== 1);
    return [
        !parts.name || NOT_TAKEN.test(fold(parts.name)),
        // Tablets that are taken in puffs.
        !forms.length,
        // "10-0-8" of an injection may be units or millilitres.
        isCounted && !unit && forms.every(isMeasured),
        // In "80 mg (2 tablets)" the weight is the whole dose, and not each tablet's.
        parts.directions.startsWith('(') && isNotOne,
        // "2.5 mg - 5 mg" is a range, where "2.5 mg tablets, 5 mg" is two tablets.
        weight?.of === 'dose' && !isCounted && !parts.form && /^\d/.test(parts.directions),
        // "2 tablets (500 mg)" with no strength does not say whose weight that is.
        weight?.of === 'dose' && !parts.strength && isNotOne,
        // With drops, "OD" may be the right eye.
        forms.includes('drops') && /\bod\b/i.test(parts.directions),
    ].some(Boolean);
}

/** A dose by weight can be counted out in tablets and their halves, or in whole capsules. */
function countedIn(
    stated: StatedDirections,
    strength: string,
    forms: Form[],
): StatedDirections | null {
    if (!stated.weight || !strength) return stated;
    const counted = countDoses(stated, strength);
    const isWhole = counted?.amounts.every(Number.isInteger);
    const isPossible = forms.every((form) => form === 'tablet' || (form === 'capsule' && isWhole));
    return isPossible || !stated.amounts.includes(null) ? counted : null;
}

export function readLine(typed: string, labels: LabelSource): ReadLine {
    const parts = splitLine(typed);
    const label = medicineNamed(parts.name, labels);
    const stated = readDirections(parts.directions);
    const forms = possibleForms(parts, stated?.unit ?? null, label?.forms ?? []);
    const isSure =
        stated &&
        !isInDoubt(stated, parts, forms) &&
        !mayBeginWithStrength(parts, stated.unit, label?.strengths ?? []);
    const directions = isSure ? countedIn(stated, parts.strength, forms) : null;

    const strength = parts.strength || (directions?.weight?.typed ?? '');
    const ofLabel = label && typedStrength(strength, label.strengths);
    return {
        name: parts.name,
        isNameSure: identifyMedicine({ name: parts.name }, labels).understood === 'whole',
        labelSetId: label?.labelSetId ?? null,
        // The label's spelling would lose the "per 5 ml" of a liquid.
        strength: ofLabel && !/[a-z] ?(\/|per)/.test(strength + ofLabel) ? ofLabel : strength,
        isStrengthUnusual: Boolean(strength && label?.strengths.length && !ofLabel),
        forms: forms.length ? forms : possibleForms(parts, null, []),
        directions,
        firstDay: null,
    };
}
