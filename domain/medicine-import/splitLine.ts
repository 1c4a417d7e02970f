import type { Form } from 'domain/medicines/forms';

import { COMMA, NUMBER, UNITS, WEIGHT_UNIT, wordList } from './directions/quantities';
import { phraseAt } from './directions/scan';
import { fold, matchAt, patternOf, tidy } from './directions/terms';

export interface LineParts {
    name: string;
    /** As typed, but spaced: "2,5 mg". German and Spanish lists often give the number alone. */
    strength: string;
    form: Form | null;
    /** Everything after the product. */
    directions: string;
}

const FORMS = wordList<Exclude<Form, 'other'>>({
    tablet: 'tablets?|tabs?|caplets?|comprimidos?|(?:film)?tabletten?|tbl',
    capsule: 'capsules?|caps?|softgels?|capsulas?|(?:hart|weich)?kapseln?|kps',
    spray: '(?:pump ?)?spray',
    inhaler: 'inhaler|inhalador|dosieraerosol',
    liquid: 'oral (?:solution|suspension)|liquid|syrup|jarabe|saft',
    drops: '(?:eye |ear )?drops|gotas|(?:augen)?tropfen',
    injection: 'injection|(?:pre-?filled )?(?:pen|syringe)s?|inyectable|fertig(?:pen|spritze)',
    patch: 'patch(?:es)?|parches?|pflaster',
    cream: 'cream|crema|creme',
    gel: 'gel',
    powder: 'powder|sachets|sobres|pulver',
    gum: 'gum',
    lozenge: 'lozenges?',
    suppository: 'suppositor(?:y|ies)',
});

const FORM = patternOf(`(${FORMS.pattern})\\.?`);

const DECIMAL = '\\d+(?:[.,]\\d+| 000)?';
const IU = '(?:iu|ie|ui|units?)';
const PER = `(?: ?(?:/|per) ?(?:${DECIMAL} ?)?(?:ml|g|h|hr|hours?|dose|dosis|spray|puff|hub|act(?:uation)?))`;
const STRENGTH = patternOf(
    `(?:${DECIMAL} ?${WEIGHT_UNIT}? ?/ ?){0,2}${DECIMAL} ?(?:${WEIGHT_UNIT}|meq|mmol|%)${PER}?`,
    `${DECIMAL} ?${IU}${PER}`,
    // Hundreds of units are a vitamin's strength. Fewer are a dose of insulin.
    `(?:[2-9]\\d\\d|\\d{4,}|\\d+[., ]\\d{3}) ?${IU}`,
);

/** "ASS 100 1-0-0": a number is a strength, even without its unit, when an amount follows it. */
const BARE_STRENGTH = patternOf(
    `(?!\\d (?:[¼½¾]|\\d/))(?:${DECIMAL}/)?${DECIMAL}(?=[ ,:;]+(?:\\S+ ?- ?\\S+ ?-|\\d ${UNITS.pattern}))`,
);

/** These tell one product from another, so they stay with the name wherever they stand. */
const VARIANT = patternOf(
    '(?:modified|prolonged|extended|delayed|slow|sustained)[ -]release|m/?r|[xsecd]r|xl|e/?c|retard',
    '(?:12|24) hr(?= tablet| capsule)|gastro-?r?resist[ae]nt(?:es)?|enteric[ -]coated|dispersible|chewable',
    '(?:sublingual(?:es)?|s/?l|nasal|transdermal|pump|aerosol)(?= tab| spray| pump| patch| subl)',
);

const MEANINGLESS = patternOf(
    'film[ -]coated|hard|oral(?= tab| cap)|recubiertos(?: con pelicula)?|duras|efg',
    COMMA,
    '[;:|"“”-]',
);

/** One word of a name, up to a strength that is joined to it. A few names hold a number. */
const NAME_WORD = new RegExp(
    `omega 3|1 ?a pharma|[a-z][^\\s\\d,;:|"]{3,}(?=${DECIMAL} ?${WEIGHT_UNIT})|(?!\\(?[\\d¼½¾.]|(?:as|according|segun|nach|laut) )[^\\s,;:|"“”]+`,
    'y',
);

const LEAD_IN = patternOf('new|start|continue|take|tomar|neu');

/** "Take 1 tablet of atorvastatin at night" has its amount before the name. */
const AMOUNT_OF = patternOf(`(${NUMBER} (${UNITS.pattern})) (?:of|de) (?=[a-z])`);

/** "Tab. Aspirin 75 mg" */
const FORM_FIRST = patternOf('(tab|tablet|cap|capsule)\\.? (?=[a-z])');

const LONGEST_NAME = 200;

function spaced(strength: string): string {
    return strength
        .toLowerCase()
        .replace(/(\d)([a-zµμ])/g, '$1 $2')
        .replace(/\b(iu|ie|ui)\b/, (unit) => unit.toUpperCase());
}

/** "And" and brackets are found inside names too: "Calcium and vitamin D", "Ticagrelor (Brilique)". */
function startsDirections(typed: string, folded: string, at: number): boolean {
    const found = phraseAt(typed, folded, at + Number(folded[at] === '('));
    return found !== undefined && found.terms?.[0]?.kind !== 'and';
}

/** Parts a line into the product and its directions. The name ends where anything else begins. */
export function splitLine(line: string): LineParts {
    const typed = tidy(line);
    const folded = fold(typed);
    const nameWords: string[] = [];
    let [at, strength, form] = [0, '', null as Form | null];

    /** Moves past `pattern` if it comes next, and gives the words as they were typed. */
    function take(pattern: RegExp): string {
        const words = typed.slice(at, at + (matchAt(pattern, folded, at)?.[0].length ?? 0));
        at += words.length + Number(typed[at + words.length] === ' ');
        return words;
    }

    function takeNext(): void {
        const [, formWord] = (!form && matchAt(FORM, folded, at)) || [];
        const isNamed = nameWords.some(Boolean);
        if (isNamed && formWord) {
            form = FORMS.meaningOf(formWord);
            const word = take(FORM);
            // "GTN spray" and "Diclofenac gel" are what those medicines are called.
            if (form !== 'tablet' && form !== 'capsule') nameWords.push(word);
        } else if (isNamed && matchAt(VARIANT, folded, at)) nameWords.push(take(VARIANT));
        else if (!take(MEANINGLESS) && !strength) {
            if (isNamed) strength = take(STRENGTH) || take(BARE_STRENGTH);
            if (!strength && !form && !startsDirections(typed, folded, at))
                nameWords.push(take(NAME_WORD));
        }
    }

    take(LEAD_IN);
    const [, amount, unit] = matchAt(AMOUNT_OF, folded, at) ?? [];
    take(AMOUNT_OF);
    const [, formFirst] = matchAt(FORM_FIRST, folded, at) ?? [];
    take(FORM_FIRST);
    for (let before = -1; at > before && at < LONGEST_NAME; takeNext()) before = at;
    return {
        name: nameWords.filter(Boolean).join(' ').slice(0, LONGEST_NAME),
        strength: spaced(strength),
        form: form ?? FORMS.meaningOf(unit ?? formFirst),
        directions: amount ? `${amount} ${typed.slice(at)}` : typed.slice(at),
    };
}
