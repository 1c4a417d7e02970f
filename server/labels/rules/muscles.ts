import { avoid, caution, expected, type Rule } from './rule';

const STATIN_RISES =
    'The level of the statin can rise, so the prescriber may limit it. Report muscle pain, weakness or dark urine.';

export const muscleRules: Rule[] = [
    avoid(
        ['statin'],
        ['statin'],
        'Both are statins or contain one. Together they raise the risk of muscle and liver damage.',
    ),
    avoid(
        ['simvastatin', 'red yeast rice'],
        ['strong-cyp3a-inhibitor', 'erythromycin', 'miconazole'],
        'The statin builds up many times over, which can break down muscle and harm the kidneys.',
    ),
    avoid(
        ['statin'],
        ['gemfibrozil', 'cyclosporine'],
        'The statin builds up in the body, which can cause serious muscle damage.',
    ),
    caution(
        ['atorvastatin'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor', 'azole', 'amiodarone', 'ranolazine'],
        STATIN_RISES,
    ),
    caution(
        ['simvastatin', 'red yeast rice'],
        [
            'moderate-cyp3a-inhibitor',
            'amiodarone',
            'amlodipine',
            'ranolazine',
            'ticagrelor',
            'bempedoic acid',
        ],
        STATIN_RISES,
    ),
    caution(
        ['rosuvastatin'],
        ['ticagrelor', 'dronedarone', 'ritonavir', 'febuxostat'],
        STATIN_RISES,
    ),
    caution(['pravastatin'], ['macrolide', 'bempedoic acid'], STATIN_RISES),
    caution(
        ['statin', 'fibrate'],
        ['fibrate', 'colchicine'],
        'Each can harm the muscles, and more so together. Report muscle pain, weakness or dark urine.',
    ),
    caution(
        ['colchicine'],
        ['digoxin'],
        'Muscle damage has been reported with these together. Report muscle pain, weakness or dark urine.',
    ),
    caution(['ezetimibe'], ['fibrate'], 'Together they make gallstones more likely.'),
    caution(
        ['quinolone'],
        ['corticosteroid'],
        'A tendon is much more likely to tear, above all over 60. Stop exercising and get advice at once if one hurts.',
    ),
    expected(['rosuvastatin'], ['clopidogrel'], STATIN_RISES),
    expected(
        // By name, since red yeast rice is a statin that nobody prescribes.
        ['atorvastatin', 'pravastatin', 'rosuvastatin', 'simvastatin'],
        ['ezetimibe', 'evolocumab', 'alirocumab'],
        'They lower cholesterol in different ways, and work better together. Report muscle pain that you cannot explain.',
    ),
];
