import { avoid, caution, expected, type Rule } from './rule';

export const kidneyRules: Rule[] = [
    avoid(
        ['neprilysin-inhibitor'],
        ['ace-inhibitor'],
        'Together they can make the face and throat swell dangerously. One replaces the other, with a gap between them.',
    ),
    avoid(
        ['ace-inhibitor', 'arb'],
        ['ace-inhibitor', 'arb'],
        'These work in the same way, and one normally replaces the other. Together they can harm the kidneys and raise potassium.',
    ),
    avoid(
        ['aldosterone-blocker'],
        ['aldosterone-blocker', 'potassium-supplement'],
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
    caution(
        ['ace-inhibitor', 'arb'],
        ['aldosterone-blocker'],
        'They are often prescribed together for a weak heart, but potassium can rise too far. Keep every blood test.',
    ),
    caution(
        ['ace-inhibitor', 'arb', 'aldosterone-blocker'],
        ['potassium-supplement', 'trimethoprim', 'cyclosporine', 'enoxaparin'],
        'Potassium can rise high enough to upset the heart. Ask whether you need a blood test.',
    ),
    caution(
        ['potassium-supplement'],
        ['trimethoprim', 'cyclosporine', 'nsaid'],
        'The kidneys clear potassium less well, so it can rise too far.',
    ),
    caution(
        ['ace-inhibitor', 'arb', 'diuretic', 'cyclosporine'],
        ['nsaid'],
        'The anti-inflammatory painkiller can harm the kidneys with this, and can raise blood pressure and hold fluid in the body.',
    ),
    caution(
        ['lithium'],
        [
            'ace-inhibitor',
            'arb',
            'aldosterone-blocker',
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
            'amoxicillin',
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
        ['calcium'],
        'The water tablet makes the body keep calcium, which can rise too far. Report thirst, nausea or confusion.',
    ),
    caution(
        ['diuretic'],
        ['ssri', 'snri', 'carbamazepine'],
        'Sodium can fall too low, above all in older people. Report confusion or unsteadiness.',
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
