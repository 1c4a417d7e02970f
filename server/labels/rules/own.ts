import type { OwnRule } from 'domain/labels/vocabulary';

const ASK_FIRST =
    'If you bought it yourself, take no more until you have asked. If it was prescribed, ask the prescriber today.';

function afterHeartAttack(
    level: OwnRule['level'],
    carriedBy: string[],
    reason: string,
    advice?: string,
): OwnRule {
    return { kind: 'heartAttack', level, carriedBy, reason, advice };
}

function tooOften(carriedBy: string[], fewestDaysApart: number, reason: string): OwnRule {
    const advice = 'Check the pharmacy’s label, or ask a pharmacist, before the next dose.';
    return { kind: 'tooOften', level: 'avoid', carriedBy, fewestDaysApart, reason, advice };
}

/** Warnings about one medicine by itself. Of each kind, the first that fits is shown. */
export const OWN_RULES: OwnRule[] = [
    tooOften(
        ['methotrexate'],
        7,
        'Methotrexate is taken on one day a week. Taken every day, it can kill.',
    ),
    tooOften(['etanercept'], 3, 'This injection is given once or twice a week, not every day.'),
    tooOften(['weekly-injection'], 7, 'This injection is given no more often than once a week.'),
    tooOften(
        ['evolocumab', 'alirocumab'],
        14,
        'This injection is given every two weeks or once a month.',
    ),
    tooOften(
        ['denosumab', 'romosozumab', 'erenumab', 'galcanezumab', 'fremanezumab'],
        28,
        'This injection is given no more often than every four weeks.',
    ),
    tooOften(
        ['inclisiran'],
        84,
        'Inclisiran is given again after three months, and from then on every six months.',
    ),

    afterHeartAttack(
        'avoid',
        ['flecainide', 'propafenone'],
        'Its leaflet warns against use after a heart attack, when it can set off a fatal rhythm.',
    ),
    afterHeartAttack(
        'avoid',
        ['heart-risk-nsaid'],
        'Its leaflet warns against use after a heart attack or a bypass operation, because it makes another attack more likely.',
        ASK_FIRST,
    ),
    afterHeartAttack(
        'avoid',
        ['tricyclic', 'cyclobenzaprine'],
        'Its leaflet warns against use while recovering from a heart attack, because it can upset the heart’s rhythm.',
    ),
    afterHeartAttack(
        'avoid',
        ['triptan', 'ergot'],
        'Its leaflet warns against use after a heart attack, because it narrows the heart’s arteries.',
        'Take none until you have asked.',
    ),
    afterHeartAttack(
        'avoid',
        ['estrogen', 'romosozumab', 'strontium ranelate'],
        'Its leaflet warns against use after a heart attack, because it makes another attack or a stroke more likely.',
    ),
    afterHeartAttack(
        'avoid',
        ['stimulant', 'pressor'],
        'It raises blood pressure and strains the heart, so it is not normally used after a heart attack.',
        ASK_FIRST,
    ),
    afterHeartAttack(
        'caution',
        ['pain-strength-aspirin'],
        'It holds far more aspirin than is used for the heart. With the medicines given after a heart attack, that can cause bleeding.',
        ASK_FIRST,
    ),
    afterHeartAttack(
        'caution',
        ['nsaid'],
        'Anti-inflammatory painkillers make another heart attack more likely, and must not be used just before or after a bypass operation.',
        ASK_FIRST,
    ),
    afterHeartAttack(
        'caution',
        ['pseudoephedrine', 'phenylephrine', 'ephedrine', 'phenylpropanolamine'],
        'It narrows blood vessels and raises blood pressure, so ask before using it after a heart attack.',
        ASK_FIRST,
    ),
    afterHeartAttack(
        'caution',
        ['pde5-inhibitor'],
        'Its leaflet advises against use in the first months after a heart attack. Ask your cardiologist when it is safe.',
        'If it is for erections, take none until you have asked.',
    ),
    afterHeartAttack(
        'caution',
        [
            'nifedipine',
            'lercanidipine',
            'nitrendipine',
            'lacidipine',
            'manidipine',
            'barnidipine',
            'cilostazol',
            'trazodone',
            'haloperidol',
            'ziprasidone',
            'xanthine',
            'pentoxifylline',
        ],
        'Its leaflet warns against use soon after a heart attack. Check that the prescriber knows of yours.',
    ),
    afterHeartAttack(
        'caution',
        ['glitazone'],
        'It holds fluid in the body, and can bring on heart failure after a heart attack. Report swollen ankles or breathlessness.',
    ),
    afterHeartAttack(
        'caution',
        [
            'febuxostat',
            'jak-inhibitor',
            'domperidone',
            'disopyramide',
            'tranexamic acid',
            'raloxifene',
            'testosterone',
            'bromocriptine',
            'anagrelide',
        ],
        'Its leaflet warns of added risk for people with heart disease. Check that the prescriber knows of your heart attack.',
    ),
];
