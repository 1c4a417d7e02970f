import type { DescribedMedicine, Identify } from './identify';
import { subjectsOf } from './vocabulary';
import { phraseOf } from './words';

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
        called: new RegExp(`\\b(${called})(s|a|as|e|es|o|os)?\\b`),
        members: members.split(' '),
        related: related.split(' '),
    };
}

/** Only families whose members share reactions: an allergy to one antibiotic is not one to all. */
const FAMILIES = [
    family('penicill?in|pcn', 'penicillin', 'cephalosporin'),
    family('ce(ph|f)alosporin', 'cephalosporin', 'penicillin'),
    family('beta ?la[ck]tam(ic)?', 'penicillin cephalosporin'),
    family(
        'sul(f|ph)(a|onamid|amid)',
        'sulfonamide',
        'thiazide loop-diuretic sulfonylurea celecoxib acetazolamide',
    ),
    family('ma[ck]rolid', 'macrolide'),
    family('(fluoro?)?(qu|ch)inolon', 'quinolone'),
    family('tetra[cz][yi][ck]lin', 'tetracycline'),
    family('azol', 'azole'),
    family('ace( ?(i|inhibitor|hemmer))?|ieca', 'ace-inhibitor', 'neprilysin-inhibitor arb'),
    family('arb|sartan|ara (ii|2)|angiotensin( ii| 2)? receptor', 'arb'),
    family('(beta|b|β) ?(blocker|bloqueante|bloqueador)', 'beta-blocker'),
    family('calcium (channel|blocker|antagonist)|ccb', 'calcium-blocker'),
    family('e?statin', 'statin'),
    family('fibrat', 'fibrate'),
    family(
        'nsaid|nsar|aine|anti ?inflamm?ator(y|i)',
        'nsaid topical-nsaid aspirin',
        'metamizole salicylate',
    ),
    family('salic[yi]lat', 'aspirin salicylate'),
    family('thienopyridin', 'clopidogrel prasugrel ticlopidine'),
    family('heparin', 'heparins'),
    family('co?umarin', 'coumarin'),
    family('nitrat', 'nitrate'),
    family('th?ia[zc]id', 'thiazide'),
    family('sul(f|ph)on[yi]lurea', 'sulfonylurea'),
    family('gliflozin|sglt 2', 'sglt2-inhibitor'),
    family('insulin', 'insulins'),
    family('opioid|opiat|opiace', 'opioid'),
    family('benzo(diazepin)?', 'benzodiazepine'),
    family('ssri', 'ssri'),
    family('ppi|proton pump', 'proton-pump-inhibitor'),
    family('(cortico)?steroid|corticoid|[ck]ortison', 'corticosteroid'),
];

function familiesOf(allergen: string, identify: Identify): Family[] {
    const named = FAMILIES.filter(({ called }) => called.test(phraseOf(allergen)));
    const nearest = subjectsOf(identify({ name: allergen })).flatMap(
        (subject) => FAMILIES.find(({ members }) => members.includes(subject)) ?? [],
    );
    return [...named, ...nearest];
}

/** False for "latex" or a misspelling, which can be compared with a medicine's name only. */
export function isKnownAllergen(allergen: string, identify: Identify): boolean {
    const isMedicine = identify({ name: allergen }).understood !== 'none';
    return isMedicine || familiesOf(allergen, identify).length > 0;
}

/** How a medicine bears on an allergy that was typed as an ingredient, a brand or a class. */
export function matchAllergy(
    allergen: string,
    medicine: DescribedMedicine,
    identify: Identify,
): AllergyMatch | null {
    const subjects = subjectsOf(identify(medicine));
    const holdsAny = (wanted: string[]): boolean => wanted.some((one) => subjects.includes(one));
    const phrase = phraseOf(allergen);
    const isNamed = phrase !== '' && ` ${phraseOf(medicine.name)} `.includes(` ${phrase} `);
    if (isNamed || holdsAny(identify({ name: allergen }).ingredients)) return 'ingredient';

    const families = familiesOf(allergen, identify);
    if (families.some(({ members }) => holdsAny(members))) return 'class';
    return families.some(({ related }) => holdsAny(related)) ? 'related' : null;
}
