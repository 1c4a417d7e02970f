/** The forms that the editor offers, each with what its doses are counted in, usual unit first. */
const UNITS_BY_FORM = {
    tablet: ['tablet'],
    capsule: ['capsule'],
    spray: ['puff'],
    inhaler: ['puff'],
    liquid: ['ml'],
    drops: ['drop'],
    injection: ['injection', 'unit', 'ml'],
    patch: ['patch'],
    cream: ['application'],
    gel: ['application'],
    powder: ['sachet', 'g'],
    gum: ['piece'],
    lozenge: ['lozenge'],
    suppository: ['suppository'],
    other: ['dose'],
} as const;

export type Form = keyof typeof UNITS_BY_FORM;
type Unit = (typeof UNITS_BY_FORM)[Form][number];

export const FORMS = Object.keys(UNITS_BY_FORM) as Form[];
const UNITS = [...new Set(Object.values(UNITS_BY_FORM).flat())];

// An imported label or another client of the API may use any other word, which is shown as it is.
export function isForm(form: string): form is Form {
    return Object.hasOwn(UNITS_BY_FORM, form);
}

/** The words for each form on a pack, in English. */
const FORM_WORDS: Record<Exclude<Form, 'other'>, RegExp> = {
    tablet: /\btab(let)?s?\b/i,
    capsule: /\bcap(sule)?s?\b/i,
    spray: /\bsprays?\b/i,
    inhaler: /\binhalers?\b/i,
    liquid: /\b(liquid|syrup|oral (solution|suspension))\b/i,
    drops: /\bdrops\b/i,
    injection: /\b(injection|syringe)s?\b/i,
    patch: /\bpatch(es)?\b/i,
    cream: /\b(cream|ointment)\b/i,
    gel: /\bgel\b/i,
    powder: /\b(powder|sachets?)\b/i,
    gum: /\bgum\b/i,
    lozenge: /\blozenges?\b/i,
    suppository: /\bsuppositor(y|ies)\b/i,
};

/** The form that typed words name, if they name just one. */
export function formNamedIn(typed: string): Form | null {
    const [form = null, ...others] = FORMS.filter(
        (one) => one !== 'other' && FORM_WORDS[one].test(typed),
    );
    return others.length ? null : form;
}

export function isUnit(unit: string): unit is Unit {
    return UNITS.some((known) => known === unit);
}

export function unitsOf(form: string): readonly [Unit, ...Unit[]] {
    return UNITS_BY_FORM[isForm(form) ? form : 'other'];
}

/** In English, as people type it and as the API spells it. Screens have their own translations. */
export function pluralOf(unit: string): string {
    if (!isUnit(unit) || unit === 'ml' || unit === 'g') return unit;
    return `${unit.replace(/y$/, 'ie').replace(/ch$/, 'che')}s`;
}

/** Parts `2 puffs` into `2` and `puff`. A unit that is not one of ours is left as it was typed. */
export function splitAmount(typed: string): { number: string; unit: string } {
    const [number = ''] = /^[\d\s.,/¼-¾⅐-⅞]*/.exec(typed) ?? [];
    const words = typed.slice(number.length).trim();
    const unit = UNITS.find((known) => [known, pluralOf(known)].includes(words.toLowerCase()));
    return { number: number.trim(), unit: unit ?? words };
}

/** `2 puffs` is 2 where puffs are counted. Any other unit stays, for the field to refuse. */
export function withoutUnit(typed: string, unit: string): string {
    const parts = splitAmount(typed);
    return parts.unit === unit ? parts.number : typed;
}
