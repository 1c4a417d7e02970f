import { identifyMedicine, type LabelSource, medicineNamed } from 'domain/labels/identify';
import { typedStrength } from 'domain/labels/query';
import { distinct } from 'domain/labels/words';
import { type Form, FORMS, isForm, unitsOf } from 'domain/medicines/forms';

import { countDoses } from './directions/parseDirections';
import { isInPieces, milligramsOf } from './directions/quantities';
import { readDirections, type StatedDirections } from './directions/readDirections';
import { scan } from './directions/scan';
import { type Term, termsOf } from './directions/terms';
import { asDirections, saysNotTaken } from './headings';
import { type LineParts, splitLine } from './splitLine';
import type { ListEntry } from './splitList';

/** A line, as far as it is certain. Whatever is `null` has to be asked for. */
export interface ReadLine {
    name: string;
    /** False until a name with unknown words has been confirmed. */
    isNameSure: boolean;
    labelSetId: string | null;
    strength: string;
    /** The label has no such strength, so the line may give the dose instead. */
    isStrengthUnusual: boolean;
    /** In "1 g, 2 tablets" the weight may be the whole dose. This is each tablet's strength if so. */
    otherStrength: string | null;
    /** "2 tablets daily" does not say that they are taken together. */
    mayBeSpread: boolean;
    /** Words beside the line that may belong to it, with the line as it reads if they do. */
    remark: { words: string[]; applied: ReadLine } | null;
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
        !parts.name || saysNotTaken(parts.name),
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

/** A scheme counts tablets of the strength before it, and so does "40 mg tablets, 2 daily". */
function otherStrengthOf(
    { strength, form }: LineParts,
    terms: Term[],
    listed: string[],
): string | null {
    const [count, another] = termsOf(terms, 'amount');
    if (form || !count || another || count.upTo || count.amount === 1) return null;
    if (termsOf(terms, 'weight').length || !isInPieces(count)) return null;
    const each = milligramsOf(strength) / count.amount;
    return listed.find((one) => Math.abs(milligramsOf(one) - each) < 1e-9) ?? null;
}

function mayBeSpread(terms: Term[]): boolean {
    const [count] = termsOf(terms, 'amount');
    const isPlaced = terms.some(({ kind }) =>
        ['time', 'timesADay', 'gap', 'asNeeded', 'weight'].includes(kind),
    );
    const isDaily = termsOf(terms, 'everyDays')[0]?.count === 1;
    return count !== undefined && count.amount >= 2 && isInPieces(count) && isDaily && !isPlaced;
}

/** "Aspirin and clopidogrel 75 mg": one strength cannot be that of two medicines. */
function namesSeveral({ name, strength }: LineParts, labels: LabelSource): boolean {
    if (!strength || strength.includes('/')) return false;
    const titles = name
        .split(/[ +/]/)
        .flatMap((word) => labels.read(word).found.map(({ title }) => title));
    return distinct(titles).length > 1 && identifyMedicine({ name }, labels).ingredients.length > 1;
}

function readLine(typed: string, labels: LabelSource): ReadLine {
    const parts = splitLine(typed);
    const label = medicineNamed(parts.name, labels);
    const stated = readDirections(parts.directions);
    const forms = possibleForms(parts, stated?.unit ?? null, label?.forms ?? []);
    const isSure =
        stated &&
        !namesSeveral(parts, labels) &&
        !isInDoubt(stated, parts, forms) &&
        !mayBeginWithStrength(parts, stated.unit, label?.strengths ?? []);
    const directions = isSure ? countedIn(stated, parts.strength, forms) : null;

    const terms = (directions && scan(parts.directions)) ?? [];
    const strength = parts.strength || (directions?.weight?.typed ?? '');
    const ofLabel = label && typedStrength(strength, label.strengths);
    return {
        name: parts.name,
        isNameSure: identifyMedicine({ name: parts.name }, labels).understood === 'whole',
        labelSetId: label?.labelSetId ?? null,
        // The label's spelling would lose the "per 5 ml" of a liquid.
        strength: ofLabel && !/[a-z] ?(\/|per)/.test(strength + ofLabel) ? ofLabel : strength,
        isStrengthUnusual: Boolean(strength && label?.strengths.length && !ofLabel),
        otherStrength: otherStrengthOf(parts, terms, label?.strengths ?? []),
        mayBeSpread: mayBeSpread(terms),
        remark: null,
        forms: forms.length ? forms : possibleForms(parts, null, []),
        directions,
        firstDay: null,
    };
}

/** Remarks are asked about, unless they only repeat what the line says. */
export function readEntry({ typed, remarks }: ListEntry, labels: LabelSource): ReadLine {
    const line = readLine(typed, labels);
    if (!remarks.length) return line;
    const applied = readLine([typed, ...remarks.map(asDirections)].join(', '), labels);
    const isSame = JSON.stringify(applied.directions) === JSON.stringify(line.directions);
    return isSame ? line : { ...line, remark: { words: remarks, applied } };
}
