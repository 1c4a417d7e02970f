import { distinct } from 'domain/labels/words';

/** Each class of medicine, with the words by which official labels refer to it. */
export const CLASS_WORDS = {
    'ace-inhibitor': ['ACE inhibitor', 'angiotensin converting enzyme'],
    'acid-reducer': ['acid reducer'],
    'aldosterone-blocker': ['aldosterone antagonist', 'potassium-sparing diuretic'],
    'alpha-blocker': ['alpha blocker', 'alpha-adrenergic blocking'],
    antacid: ['antacid'],
    antiarrhythmic: ['antiarrhythmic'],
    antibiotic: ['antibiotics and antifungals'],
    anticoagulant: ['anticoagulant'],
    antihypertensive: ['antihypertensive', 'anti-hypertensive'],
    antiplatelet: ['antiplatelet', 'platelet aggregation inhibitor'],
    arb: ['ARB', 'angiotensin receptor blocker', 'angiotensin II receptor'],
    azole: ['azole antifungal', 'azole anti-fungal'],
    benzodiazepine: ['benzodiazepine'],
    'beta-agonist': ['beta agonist'],
    'beta-blocker': ['beta blocker', 'β-blocker', 'beta-blocking', 'beta-adrenergic blocker'],
    'binding-mineral': [],
    'blood-thinning-supplement': [],
    'calcium-blocker': ['calcium channel blocker'],
    'cardiac-glycoside': ['digitalis', 'cardiac glycoside'],
    corticosteroid: ['corticosteroid', 'steroid drug'],
    coumarin: ['coumarin', 'vitamin K antagonist'],
    'cyp2c19-inhibitor': ['CYP2C19 inhibitor'],
    'cyp2d6-inhibitor': ['CYP2D6 inhibitor', 'inhibitors of CYP2D6'],
    decongestant: ['decongestant', 'sympathomimetic'],
    'diabetes-medicine': ['antidiabetic', 'hypoglycemic agent'],
    dihydropyridine: ['dihydropyridine'],
    'direct-anticoagulant': [],
    diuretic: ['diuretic'],
    'enzyme-inducer': ['CYP3A inducer', 'CYP3A4 inducer', 'inducers of CYP3A'],
    fibrate: ['fibrate'],
    'gout-medicine': [],
    insulins: ['insulin'],
    'loop-diuretic': ['loop diuretic'],
    macrolide: ['macrolide'],
    'lipid-lowering': [],
    'other-heart-medicine': [],
    penicillin: [],
    sulfonamide: [],
    'moderate-cyp3a-inhibitor': ['moderate CYP3A inhibitor', 'moderate CYP3A4 inhibitor'],
    'neprilysin-inhibitor': ['neprilysin inhibitor'],
    nitrate: ['nitrate', 'nitric oxide donor'],
    nsaid: ['NSAID', 'nonsteroidal anti-inflammatory', 'non-steroidal anti-inflammatory'],
    opioid: ['opioid'],
    'p2y12-inhibitor': ['P2Y12 inhibitor'],
    'pde5-inhibitor': ['PDE5 inhibitor', 'phosphodiesterase inhibitor'],
    'pgp-inhibitor': ['P-gp inhibitor'],
    'potassium-supplement': ['potassium supplement', 'salt substitute'],
    'proton-pump-inhibitor': ['proton pump inhibitor'],
    'qt-prolonging': ['QT prolonging', 'prolong the QT'],
    quinolone: ['fluoroquinolone', 'quinolone'],
    'rate-slowing-calcium-blocker': ['non-dihydropyridine'],
    sedative: ['CNS depressant', 'sedative'],
    serotonergic: ['serotonergic drug'],
    'sglt2-inhibitor': ['SGLT2 inhibitor'],
    snri: ['SNRI', 'norepinephrine reuptake inhibitor'],
    ssri: ['SSRI', 'serotonin reuptake inhibitor'],
    statin: ['statin', 'HMG-CoA reductase inhibitor'],
    'strong-cyp3a-inhibitor': [
        'strong CYP3A inhibitor',
        'strong CYP3A4 inhibitor',
        'strong inhibitors of CYP3A',
    ],
    sulfonylurea: ['sulfonylurea', 'insulin secretagogue'],
    tetracycline: ['tetracyclines'],
    thiazide: ['thiazide'],
    'thyroid-hormone': ['thyroid hormone', 'thyroid supplement', 'thyroid product'],
    tricyclic: ['tricyclic'],
} satisfies Record<string, string[]>;

type MedicineClass = keyof typeof CLASS_WORDS;

/** A member of the class on the left belongs to those on the right too. */
const WIDER: Partial<Record<MedicineClass, MedicineClass[]>> = {
    'ace-inhibitor': ['antihypertensive'],
    'aldosterone-blocker': ['diuretic'],
    antacid: ['binding-mineral'],
    antiarrhythmic: ['qt-prolonging'],
    arb: ['antihypertensive'],
    benzodiazepine: ['sedative'],
    'beta-blocker': ['antihypertensive'],
    'calcium-blocker': ['antihypertensive'],
    coumarin: ['anticoagulant'],
    dihydropyridine: ['calcium-blocker'],
    'direct-anticoagulant': ['anticoagulant'],
    diuretic: ['antihypertensive'],
    insulins: ['diabetes-medicine'],
    'loop-diuretic': ['diuretic'],
    macrolide: ['antibiotic', 'qt-prolonging'],
    'p2y12-inhibitor': ['antiplatelet'],
    'proton-pump-inhibitor': ['acid-reducer'],
    quinolone: ['antibiotic', 'qt-prolonging'],
    'rate-slowing-calcium-blocker': ['calcium-blocker', 'moderate-cyp3a-inhibitor'],
    'sglt2-inhibitor': ['diabetes-medicine'],
    snri: ['serotonergic'],
    ssri: ['serotonergic'],
    sulfonylurea: ['diabetes-medicine'],
    tetracycline: ['antibiotic'],
    thiazide: ['diuretic'],
    tricyclic: ['serotonergic', 'sedative', 'qt-prolonging'],
};

export function withWiderClasses(classes: MedicineClass[]): MedicineClass[] {
    return distinct(classes.flatMap((name) => [name, ...withWiderClasses(WIDER[name] ?? [])]));
}

/** International names end alike within these classes. */
const ENDINGS: [RegExp, MedicineClass][] = [
    [/pril(at)?\b/, 'ace-inhibitor'],
    [/sartan\b/, 'arb'],
    [/[^z]olol\b/, 'beta-blocker'],
    [/dipine\b/, 'dihydropyridine'],
    [/(coxib|fenac|oxicam|profen)\b/, 'nsaid'],
    [/afil\b/, 'pde5-inhibitor'],
    [/vastatin\b/, 'statin'],
];

/** What its name tells of an ingredient that has no bundled label. */
export function classesByName(ingredient: string): MedicineClass[] {
    return withWiderClasses(
        ENDINGS.flatMap(([ending, name]) => (ending.test(ingredient) ? [name] : [])),
    );
}
