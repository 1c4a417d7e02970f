import type { DescribedMedicine, Identify } from './identify';
import { subjectsOf } from './vocabulary';
import { phraseOf, wordsOf } from './words';

/**
 * `ingredient`: the medicine holds the very thing. `class`: it is of the same family, as amoxicillin
 * is a penicillin. `related`: another family, to which some people with this allergy react too.
 */
export type AllergyMatch = 'ingredient' | 'class' | 'related';

interface Family {
    /** What people call it, in English, Spanish and German. */
    called: RegExp;
    members: string[];
    related: string[];
}

function family(called: string, members: string, related = ''): Family {
    return {
        called: new RegExp(`(?:^| )(${called})(s|a|as|e|es|o|os)?\\b`),
        members: members.split(', '),
        related: related.split(', '),
    };
}

/** Only families whose members share reactions: an allergy to one antibiotic is not one to all. */
const FAMILIES = [
    family('penicill?in|pcn', 'penicillin', 'cephalosporin'),
    family('ce(ph|f)alosporin', 'cephalosporin', 'penicillin'),
    family('beta ?la[ck]tam(ic)?', 'penicillin, cephalosporin'),
    family(
        'sul(f|ph)(a|ur|onamid|amid)',
        'sulfonamide',
        'thiazide, loop-diuretic, sulfonylurea, celecoxib, acetazolamide',
    ),
    family('ma[ck]rolid', 'macrolide'),
    family('(fluoro?)?(qu|ch)inolon', 'quinolone'),
    family('tetra[cz][yi][ck]lin', 'tetracycline'),
    family('azol', 'azole'),
    family('ace( ?(i|inhibitor|hemmer))?|ieca', 'ace-inhibitor', 'neprilysin-inhibitor, arb'),
    family('arb|sartan|ara (ii|2)|angiotensin( ii| 2)? receptor', 'arb', 'ace-inhibitor'),
    family('arni|neprilysin', 'neprilysin-inhibitor', 'ace-inhibitor'),
    family('(beta|b|β) ?(blocker|bloqueante|bloqueador)', 'beta-blocker, beta-blocker-eye-drops'),
    family('[ck]al[cz]i(um|o) ?(channel|blocker|antagonist(en)?)|ccb', 'calcium-blocker'),
    family('e?statin', 'statin'),
    family('fibrat', 'fibrate'),
    family(
        'nsaid|nsar|aine|anti ?inflamm?ator(y|i)',
        'nsaid, topical-nsaid, aspirin',
        'metamizole, salicylate',
    ),
    family('salic[yi]lat', 'aspirin, salicylate'),
    family('thienopyridin', 'clopidogrel, prasugrel, ticlopidine', 'p2y12-inhibitor'),
    family('[dn]oa[ck]', 'direct-anticoagulant'),
    family('pyrazolon', 'metamizole', 'nsaid, aspirin'),
    family('heparin', 'heparins'),
    family('co?umarin', 'coumarin'),
    family('nitrat', 'nitrate'),
    family('th?ia[zc]id', 'thiazide', 'loop-diuretic, sulfonamide'),
    family('loop diuretic', 'loop-diuretic', 'thiazide, sulfonamide'),
    family('mra|aldosteron', 'aldosterone-blocker'),
    family('sul(f|ph)on[yi]lurea', 'sulfonylurea'),
    family('gliflozin|sglt 2', 'sglt2-inhibitor'),
    family('gliptin|dpp 4', 'gliptin'),
    family('glp 1', 'glp1-agonist'),
    family('pcsk 9', 'evolocumab, alirocumab'),
    family('gabapentinoid', 'gabapentin, pregabalin'),
    family('insulin', 'insulins'),
    family('opioid|opiat|opiace', 'opioid'),
    family('benzo(diazepin)?', 'benzodiazepine'),
    family('ssri', 'ssri'),
    family('ppi|proton pump', 'proton-pump-inhibitor'),
    family('(cortico)?steroid|corticoid|[ck]ortison', 'corticosteroid'),
];

/** Wider words that people record. They count only when they are what was typed. */
const WIDER_GROUPS = [
    family('antibioti[ck]', 'antibiotic'),
    family('(?<!loop |thiazide )diureti[ck]|water (tablet|pill)', 'diuretic'),
    family('blood thinner', 'anticoagulant, antiplatelet'),
    family('anticoagulant', 'anticoagulant'),
    family('anti ?platelet|antiagregante', 'antiplatelet'),
    family('cholesterol', 'lipid-lowering'),
    family('[ijy]od(in)?', 'amiodarone, povidone-iodine'),
    family('fis(c)?h|pescado', 'fish oil, icosapent ethyl'),
];

const NAMED = [...FAMILIES, ...WIDER_GROUPS];

/** What may stand beside a family's name and add nothing to it. */
const EMPTY_WORDS =
    /\b(all|and|y|und|to|allerg\w+|(drug|medicine|medication|tablet|group|blocker|inhibitor|(ant)?agonist)s?)\b/g;

function familiesOf(allergen: string, identify: Identify): Family[] {
    const phrase = phraseOf(allergen);
    const nearest = subjectsOf(identify({ name: allergen })).flatMap(
        (subject) => FAMILIES.find(({ members }) => members.includes(subject)) ?? [],
    );
    return [...NAMED.filter(({ called }) => called.test(phrase)), ...nearest];
}

/** False if any word is unknown, as "latex" or a misspelling is. Those are looked for in names only. */
export function isKnownAllergen(allergen: string, identify: Identify): boolean {
    const phrase = phraseOf(allergen);
    const unnamed = NAMED.reduce((words, { called }) => words.replace(called, ' '), phrase);
    const rest = unnamed.replace(EMPTY_WORDS, '').trim();
    if (!rest) return unnamed !== phrase;
    return [allergen, rest].some((name) => identify({ name }).understood === 'whole');
}

/** In shorter words one letter makes another word. */
const FEWEST_LETTERS_FOR_A_SLIP = 6;

/** "Asprin" and "aspirin": one letter is missing, extra, wrong or out of place. */
function differBySlip(one: string, other: string): boolean {
    const shortened = (word: string): string[] =>
        Array.from({ length: word.length + 1 }, (_, at) => word.slice(0, at) + word.slice(at + 1));
    const others = shortened(other);
    return (
        one.length >= FEWEST_LETTERS_FOR_A_SLIP &&
        shortened(one).some((word) => others.includes(word))
    );
}

/** How a medicine bears on an allergy that was typed as an ingredient, a brand or a class. */
export function matchAllergy(
    allergen: string,
    medicine: DescribedMedicine,
    identify: Identify,
): AllergyMatch | null {
    const [avoided, given] = [identify({ name: allergen }), identify(medicine)];
    const subjects = subjectsOf(given);
    const holdsAny = (wanted: string[]): boolean => wanted.some((one) => subjects.includes(one));
    const phrase = phraseOf(allergen);
    const isNamed = phrase !== '' && ` ${phraseOf(medicine.name)} `.includes(` ${phrase} `);
    const isMisspelt =
        avoided.understood !== 'whole' &&
        wordsOf(allergen).some((word) =>
            given.ingredients.some((name) => word !== name && differBySlip(word, name)),
        );
    if (isNamed || isMisspelt || holdsAny(avoided.ingredients)) return 'ingredient';

    const families = familiesOf(allergen, identify);
    if (families.some(({ members }) => holdsAny(members))) return 'class';
    return families.some(({ related }) => holdsAny(related)) ? 'related' : null;
}
