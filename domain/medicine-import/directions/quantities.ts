import { parseAmount } from 'domain/input/amount';

/** Words by what they mean. Each value is a pattern, with English, Spanish and German in turn. */
export function wordList<Meaning extends string>(
    wordings: Record<Meaning, string>,
): { pattern: string; meaningOf: (word: string | undefined) => Meaning | null } {
    const entries = (Object.entries(wordings) as [Meaning, string][]).map(
        ([meaning, wording]) => [meaning, new RegExp(`^(?:${wording})$`)] as const,
    );
    return {
        pattern: `(?:(?:${Object.values(wordings).join('|')})(?![a-z]))`,
        meaningOf: (word = '') => entries.find(([, whole]) => whole.test(word))?.[0] ?? null,
    };
}

// Spanish "once" (11) is left out on purpose.
const WHOLE_WORDS = wordList({
    1: 'one|un[oa]?|ein(?:e[nr]?)?',
    2: 'two|dos|zwei',
    3: 'three|tres|drei',
    4: 'four|cuatro|vier',
    5: 'five|cinco|fu?e?nf',
    6: 'six|seis|sechs',
    7: 'seven|siete|sieben',
    8: 'eight|ocho|acht',
    9: 'nine|nueve|neun',
    10: 'ten|diez|zehn',
    12: 'twelve|doce|zwoe?lf',
    14: 'fourteen|catorce|vierzehn',
    15: 'fifteen|quince',
    30: 'thirty|treinta',
});

const PART_WORDS = wordList({
    '1.5': '(?:one|1) and (?:a |one[ -])?half|un[oa]? y medi[oa]|anderthalb|eineinhalb',
    '0.5': '(?:a |one[ -])?half(?: of)?(?: a(?! day))?|medi[oa]|(?:eine )?halbe',
    '0.25': '(?:a |one[ -])?quarter(?: of a)?|un cuarto(?: de)?|(?:eine? )?viertel',
});

/** A whole number, in figures or in words. */
export const COUNT = `(?:\\d{1,3}|${WHOLE_WORDS.pattern})`;

export const FIGURE = '(?:(?:\\d ?)?[¼½¾]|(?:\\d )?(?:1/[24]|3/4)|\\d+(?:[.,]\\d+)?|\\.\\d+)';

/** One that parts words. That of " ,5" may be a decimal comma without its nought. */
export const COMMA = '(?<=\\S),|,(?!\\d)';

export const NUMBER = `(?:${PART_WORDS.pattern}|${FIGURE}|${WHOLE_WORDS.pattern})`;

/** `NaN` for a number that can be read two ways, such as "1,000". */
export function numberOf(word = ''): number {
    const spelled = PART_WORDS.meaningOf(word) ?? WHOLE_WORDS.meaningOf(word);
    return spelled ? Number(spelled) : (parseAmount(word) ?? NaN);
}

const PLURAL = '(?:s|\\(s\\))?';

/** What doses are counted in, by the editor's names for them. */
export const UNITS = wordList({
    tablet: `(?:tablet|tab|pill|caplet)${PLURAL}|comprimidos?|comps?|pastillas?|tabletas?|(?:film|retard)?tabletten?|tbl|tabl`,
    capsule: `(?:capsule|cap|softgel)${PLURAL}|capsulas?|(?:hart)?kapseln?|kps`,
    puff: `(?:puff|spray|inhalation)${PLURAL}|(?:pulsacion|inhalacion|pulverizacion)(?:es)?|hube?|spruhsto(?:ß|ss)e?`,
    ml: 'mls?|millilit(?:re|er)s?|mililitros?',
    drop: `(?:drop|gtt)${PLURAL}|gotas?|tropfen`,
    injection: `(?:injection|pen|syringe)${PLURAL}|inyeccion(?:es)?|spritzen?|injektion(?:en)?`,
    unit: `unit${PLURAL}|unidad(?:es)?|i?u|ui|einheiten|ie`,
    patch: 'patch(?:es)?|parches?|pflaster',
    application: 'applications?|aplicacion(?:es)?',
    sachet: `(?:sachet|packet)${PLURAL}|sobres?|beutel|btl`,
    piece: 'pieces?',
    lozenge: 'lozenges?|lutschtabletten?',
    suppository: 'suppositor(?:y|ies)|supositorios?|zapfchen',
});

/** Whether an amount counts tablets or capsules, as a bare number does. */
export function isInPieces({ unit }: { unit: string | null }): boolean {
    return unit === null || unit === 'tablet' || unit === 'capsule';
}

const WEIGHTS = wordList({
    '1': 'mg|milligram(?:s|m)?|miligramos?',
    '0.001': 'mcg|[uµμ]g|microgram(?:o?s)?|mikrogramm',
    '1000': 'g|grams?|gramos?',
});

export const WEIGHT_UNIT = WEIGHTS.pattern;
export const WEIGHT = `\\d+(?:[.,]\\d+)? ?${WEIGHT_UNIT}`;

/** `NaN` unless the text is one plain weight: "49/51 mg" and "5 mg/ml" are not. */
export function milligramsOf(text: string): number {
    const [, number, unit] = /^([\d.,]+) ?(\S+)$/.exec(text.toLowerCase()) ?? [];
    return numberOf(number) * Number(WEIGHTS.meaningOf(unit) ?? NaN);
}
