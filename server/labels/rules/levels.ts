import { avoid, caution, dailyLimit, expected, type Rule } from './rule';

const BUILDS_UP =
    'One slows the clearing of the other, so side effects are more likely. The prescriber may need to make a change.';

const LEVELS_RISE =
    'Levels in the blood rise, so the prescriber may need to make a change or order a test.';

export const levelRules: Rule[] = [
    avoid(
        ['colchicine'],
        ['strong-cyp3a-inhibitor', 'cyclosporine', 'ranolazine'],
        'Colchicine can build up to a level that is poisonous, and sometimes fatal.',
    ),
    avoid(
        [
            'ranolazine',
            'ivabradine',
            'dronedarone',
            'eplerenone',
            'nifedipine',
            'diltiazem',
            'cyclosporine',
            'itraconazole',
            'nirmatrelvir',
            'omeprazole',
            'esomeprazole',
            'lansoprazole',
            'cyp3a-sensitive',
            'voriconazole',
        ],
        ['enzyme-inducer'],
        'One makes the body clear the other so fast that it may not work at all.',
    ),
    avoid(
        ['cyp3a-sensitive'],
        ['strong-cyp3a-inhibitor'],
        'One stops the body from clearing the other, which can build up to a harmful level.',
    ),
    avoid(
        ['thiopurine'],
        ['allopurinol', 'febuxostat'],
        'Together they can stop the bone marrow from making blood cells.',
    ),
    avoid(
        ['brivudine'],
        ['capecitabine', 'fluorouracil'],
        'Together, or within four weeks of each other, they make the cancer medicine build up to a level that can kill.',
        { gapHours: 28 * 24 },
    ),
    caution(
        ['colchicine'],
        ['moderate-cyp3a-inhibitor', 'pgp-inhibitor'],
        'Colchicine can build up. Get advice at once for vomiting, diarrhoea or muscle weakness.',
    ),
    caution(
        ['clarithromycin', 'carbamazepine'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        BUILDS_UP,
    ),
    caution(
        ['citalopram', 'escitalopram'],
        ['cyp2c19-inhibitor'],
        'The antidepressant can build up and affect the heart’s rhythm, so the prescriber may limit it.',
    ),
    caution(
        ['corticosteroid', 'inhaled-steroid'],
        ['strong-cyp3a-inhibitor'],
        'The steroid can build up, and raise blood pressure and blood sugar.',
    ),
    caution(
        ['celecoxib'],
        ['fluconazole'],
        'The level of celecoxib rises, and with it the risk to the heart and stomach.',
    ),
    caution(
        ['allopurinol'],
        ['amoxicillin'],
        'A rash is more likely with both. Get advice at once if one appears.',
    ),
    caution(
        ['cyclosporine'],
        ['corticosteroid'],
        'Each can raise the level of the other, and seizures have been reported.',
    ),
    caution(['ranolazine'], ['moderate-cyp3a-inhibitor'], LEVELS_RISE, {
        limit: dailyLimit('ranolazine', 1000, 'It can upset the heart’s rhythm.'),
    }),
    caution(['eplerenone'], ['moderate-cyp3a-inhibitor'], LEVELS_RISE, {
        limit: dailyLimit('eplerenone', 25, 'Potassium can rise dangerously.'),
    }),
    caution(['ranolazine', 'eplerenone'], ['cyclosporine'], LEVELS_RISE),
    caution(['amiodarone', 'dronedarone', 'ticagrelor'], ['grapefruit'], BUILDS_UP),
    caution(
        ['cyclosporine'],
        [
            'strong-cyp3a-inhibitor',
            'moderate-cyp3a-inhibitor',
            'amiodarone',
            'amlodipine',
            'carvedilol',
            'ezetimibe',
        ],
        'The level of cyclosporine can rise and harm the kidneys. It needs checking.',
    ),
    caution(
        [
            'calcium-blocker',
            'atorvastatin',
            'simvastatin',
            'lovastatin',
            'antiarrhythmic',
            'cardiac-glycoside',
            'cyp3a-substrate',
            'estrogen',
            'pde5-inhibitor',
            'proton-pump-inhibitor',
            'corticosteroid',
            'opioid',
            'clarithromycin',
        ],
        ['enzyme-inducer'],
        'One makes the body clear the other faster, so that it may work less well.',
    ),
    caution(
        ['rifampin'],
        [
            'bisoprolol',
            'carvedilol',
            'metoprolol',
            'propranolol',
            'losartan',
            'sulfonylurea',
            'levothyroxine',
        ],
        'Rifampin makes the body clear the other medicine faster, so that it may work less well.',
    ),
    caution(
        [
            'quinolone',
            'tetracycline',
            'thyroid-hormone',
            'alendronate',
            'risedronate',
            'ibandronate',
            'dolutegravir',
            'bictegravir',
        ],
        ['binding-mineral'],
        'Minerals and antacids block the medicine’s uptake. Ask a pharmacist how far apart to take them.',
    ),
    caution(
        ['rosuvastatin', 'digoxin', 'naproxen', 'iron'],
        ['antacid'],
        'An antacid taken at the same time reduces uptake. Ask a pharmacist how far apart to take them.',
    ),
    caution(
        ['itraconazole', 'iron'],
        ['acid-reducer', 'antacid'],
        'With less stomach acid, less of the other medicine is taken up.',
    ),
    caution(
        ['levothyroxine'],
        ['amiodarone', 'semaglutide'],
        'Thyroid levels can change, and may need checking.',
    ),
    caution(
        ['cyp3a-substrate'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor', 'amiodarone'],
        BUILDS_UP,
    ),
    caution(
        ['xanthine', 'clozapine', 'olanzapine', 'ropinirole', 'mexiletine'],
        ['cyp1a2-inhibitor', 'cimetidine'],
        BUILDS_UP,
    ),
    caution(
        ['xanthine'],
        ['clarithromycin', 'erythromycin', 'rate-slowing-calcium-blocker', 'mexiletine'],
        BUILDS_UP,
    ),
    caution(['cilostazol', 'phenytoin'], ['cyp2c19-inhibitor'], BUILDS_UP),
    caution(
        ['tricyclic', 'dextromethorphan', 'atomoxetine', 'aripiprazole', 'risperidone'],
        ['cyp2d6-inhibitor'],
        BUILDS_UP,
    ),
    caution(['loperamide', 'aliskiren'], ['pgp-inhibitor'], BUILDS_UP),
    caution(['tacrolimus', 'mtor-inhibitor'], ['pgp-inhibitor', 'dihydropyridine'], BUILDS_UP),
    caution(['tamoxifen'], ['cyp2d6-inhibitor'], 'Tamoxifen may protect less well against cancer.'),
    caution(
        ['cyp3a-sensitive', 'ranolazine', 'ivabradine', 'dronedarone', 'estrogen'],
        ['moderate-inducer'],
        'One makes the body clear the other faster, so that it may work less well.',
    ),
    caution(
        ['bile-acid-binder', 'sucralfate'],
        [
            'coumarin',
            'cardiac-glycoside',
            'amiodarone',
            'loop-diuretic',
            'thiazide',
            'naproxen',
            'thyroid-hormone',
        ],
        'One binds the other in the gut, so that less is taken up. Ask a pharmacist how far apart to take them.',
    ),
    expected(
        ['levothyroxine'],
        ['furosemide'],
        'Large amounts of furosemide can change the results of thyroid tests.',
    ),
    expected(
        ['clarithromycin'],
        ['proton-pump-inhibitor'],
        'Each can raise the level of the other a little. They are paired on purpose against the stomach germ Helicobacter.',
    ),
];
