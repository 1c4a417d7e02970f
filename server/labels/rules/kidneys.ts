import { avoid, caution, expected, type Rule } from './rule';

const RENIN_BLOCKERS = ['ace-inhibitor', 'arb', 'aliskiren'];

export const kidneyRules: Rule[] = [
    avoid(
        ['neprilysin-inhibitor'],
        ['ace-inhibitor'],
        'Together they can make the face and throat swell dangerously. At least 36 hours must pass between the last dose of one and the first of the other.',
        {
            gapHours: 36,
            advice: 'Call your care team or a pharmacist before the next dose of either.',
        },
    ),
    avoid(
        RENIN_BLOCKERS,
        RENIN_BLOCKERS,
        'These work in the same way, and one normally replaces the other. Together they can harm the kidneys and raise potassium.',
    ),
    avoid(
        ['potassium-sparing'],
        ['potassium-sparing', 'potassium-supplement'],
        'Potassium can rise high enough to upset the heart. They are combined only under close blood tests.',
    ),
    avoid(
        ['eplerenone'],
        ['strong-cyp3a-inhibitor'],
        'Eplerenone builds up in the body, and potassium can rise dangerously.',
    ),
    avoid(
        ['lithium'],
        ['thiazide', 'loop-diuretic'],
        'The water tablet makes the kidneys hold on to lithium, which can reach a poisonous level.',
    ),
    avoid(
        ['methotrexate'],
        ['trimethoprim'],
        'Together they can stop the bone marrow from making blood cells.',
    ),
    avoid(
        ['loop-diuretic'],
        ['desmopressin'],
        'Sodium can fall low enough to cause confusion or seizures.',
    ),
    caution(
        RENIN_BLOCKERS,
        ['potassium-sparing'],
        'They are often prescribed together for a weak heart, but potassium can rise too far. Keep every blood test.',
    ),
    caution(
        [...RENIN_BLOCKERS, 'potassium-sparing'],
        ['potassium-supplement', 'potassium-raising'],
        'Potassium can rise high enough to upset the heart. Ask whether you need a blood test.',
    ),
    caution(
        ['potassium-supplement'],
        ['potassium-raising', 'nsaid'],
        'The kidneys clear potassium less well, so it can rise too far.',
    ),
    caution(
        [...RENIN_BLOCKERS, 'diuretic', 'cyclosporine'],
        ['nsaid'],
        'The anti-inflammatory painkiller can harm the kidneys with this, and can raise blood pressure and hold fluid in the body.',
    ),
    caution(
        ['lithium'],
        [
            'ace-inhibitor',
            'arb',
            'potassium-sparing',
            'nsaid',
            'metronidazole',
            'rate-slowing-calcium-blocker',
        ],
        'Lithium can become poisonous. Its level needs checking. Report shaking, vomiting or confusion.',
    ),
    caution(
        ['methotrexate'],
        [
            'nsaid',
            'aspirin',
            'metamizole',
            'penicillin',
            'probenecid',
            'leflunomide',
            'thiazide',
            'ciprofloxacin',
            'proton-pump-inhibitor',
            'loop-diuretic',
        ],
        'Methotrexate can do more harm to the blood and kidneys. Report mouth sores, fever or bruising.',
    ),
    caution(
        ['loop-diuretic', 'thiazide'],
        ['loop-diuretic', 'thiazide'],
        'Two water tablets can drain too much water and salt. Blood tests check for this.',
    ),
    caution(
        ['loop-diuretic', 'thiazide'],
        ['corticosteroid', 'licorice', 'beta-agonist'],
        'Both lower potassium, which can cause weakness or an uneven pulse.',
    ),
    caution(
        ['lithium'],
        ['sglt2-inhibitor'],
        'The level of lithium can fall, so it needs checking after any change.',
    ),
    caution(
        ['loop-diuretic', 'thiazide'],
        ['cyclosporine'],
        'Together they raise uric acid, which can bring on gout.',
    ),
    caution(
        ['thiazide'],
        ['allopurinol'],
        'A severe reaction to allopurinol is more likely, above all with weak kidneys. Get advice at once for a rash or fever.',
    ),
    caution(
        ['thiazide'],
        ['calcium-supplement', 'calcitriol', 'alfacalcidol'],
        'The water tablet makes the body keep calcium, which can rise too far. Report thirst, nausea or confusion.',
    ),
    caution(
        ['diuretic'],
        ['ssri', 'snri', 'carbamazepine', 'oxcarbazepine', 'desmopressin'],
        'Sodium can fall too low, above all in older people. Report confusion or unsteadiness.',
    ),
    caution(
        ['spironolactone'],
        ['cholestyramine'],
        'Potassium and acid can build up in the blood. Keep every blood test.',
    ),
    caution(
        ['eplerenone'],
        ['amiodarone'],
        'The level of eplerenone rises, and potassium with it, so the prescriber may limit it. Keep every blood test.',
    ),
    caution(
        ['ace-inhibitor', 'neprilysin-inhibitor'],
        ['mtor-inhibitor', 'racecadotril'],
        'Together they make swelling of the face or throat more likely. Get emergency help if it happens.',
    ),
    caution(
        ['loop-diuretic'],
        ['aminoglycoside'],
        'Together they can harm hearing and the kidneys.',
    ),
    caution(
        ['tacrolimus', 'tenofovir', 'aminoglycoside'],
        ['nsaid'],
        'Together they can harm the kidneys.',
    ),
    caution(
        ['potassium-supplement'],
        ['anticholinergic'],
        'The gut slows down, so potassium tablets can linger and cause an ulcer. Report stomach pain or black stools.',
    ),
    expected(
        ['ace-inhibitor'],
        ['allopurinol'],
        'Rarely, they cause a severe reaction together. Get advice at once for a rash, or a fever with a sore throat.',
    ),
    expected(
        ['thiazide'],
        ['vitamin D'],
        'Large amounts of vitamin D can raise calcium too far with this water tablet.',
    ),
    expected(
        ['sglt2-inhibitor'],
        ['diuretic'],
        'Both make you pass more water. Ask for advice if you feel dizzy or cannot drink enough.',
    ),
    expected(
        ['diuretic'],
        ['proton-pump-inhibitor'],
        'Over months, magnesium can fall. Your care team may add it to your blood tests.',
    ),
    expected(
        ['diuretic'],
        ['aspirin'],
        'Heart-strength aspirin seldom matters, but the larger amounts used for pain can weaken a water tablet.',
    ),
];
