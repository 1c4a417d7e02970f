import { avoid, caution, dailyLimit, expected, type Rule } from './rule';

const STATIN_RISES =
    'The level of the statin can rise, so the prescriber may limit it. Report muscle pain, weakness or dark urine.';

const TENDON_TEARS =
    'A tendon is more likely to tear, above all over 60. Stop exercising and get advice at once if one hurts.';

const MUSCLE_HARM = 'It can break down muscle. Report muscle pain, weakness or dark urine.';

/** Serious above the limit, and otherwise a caution. */
function statinLimit(statin: string, mostMg: number, others: string[]): Rule {
    const limit = dailyLimit(statin, mostMg, MUSCLE_HARM);
    return caution([statin], others, STATIN_RISES, { limit });
}

/** The same for a pair that is usual as long as the amount is known to be within the limit. */
function usualUpTo(statin: string, mostMg: number, others: string[]): Rule {
    const reason = `The level of ${statin} rises a little. The amount entered is within the limit of ${mostMg} mg a day. Report muscle pain that you cannot explain.`;
    return caution([statin], others, STATIN_RISES, {
        limit: {
            ...dailyLimit(statin, mostMg, MUSCLE_HARM),
            within: { level: 'expected', reason },
        },
    });
}

export const muscleRules: Rule[] = [
    avoid(
        ['statin'],
        ['statin'],
        'Both are statins or contain one. Together they raise the risk of muscle and liver damage.',
    ),
    avoid(
        ['simvastatin', 'lovastatin', 'red yeast rice'],
        ['strong-cyp3a-inhibitor', 'erythromycin', 'miconazole', 'danazol', 'grapefruit'],
        'The statin builds up many times over, which can break down muscle and harm the kidneys.',
    ),
    avoid(
        ['statin'],
        ['gemfibrozil', 'cyclosporine', 'oral-fusidate'],
        'The statin builds up in the body, which can cause serious muscle damage.',
    ),
    avoid(
        ['atorvastatin', 'simvastatin', 'lovastatin'],
        ['glecaprevir'],
        'The hepatitis medicine makes the statin build up many times over, which can break down muscle.',
    ),
    statinLimit('simvastatin', 10, ['verapamil', 'diltiazem', 'dronedarone']),
    statinLimit('simvastatin', 20, ['amiodarone', 'ranolazine', 'bempedoic acid']),
    usualUpTo('simvastatin', 20, ['amlodipine']),
    usualUpTo('simvastatin', 40, ['ticagrelor']),
    statinLimit('lovastatin', 20, ['verapamil', 'diltiazem', 'dronedarone']),
    statinLimit('lovastatin', 40, ['amiodarone']),
    usualUpTo('lovastatin', 40, ['ticagrelor']),
    statinLimit('atorvastatin', 20, ['clarithromycin', 'itraconazole']),
    statinLimit('pravastatin', 40, ['clarithromycin', 'bempedoic acid']),
    caution(
        ['atorvastatin'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor', 'azole', 'amiodarone', 'ranolazine'],
        STATIN_RISES,
    ),
    caution(
        ['simvastatin', 'lovastatin', 'red yeast rice'],
        ['moderate-cyp3a-inhibitor', 'amiodarone', 'ranolazine'],
        STATIN_RISES,
    ),
    caution(['red yeast rice'], ['amlodipine', 'ticagrelor', 'bempedoic acid'], STATIN_RISES),
    caution(['statin'], ['statin-raising'], STATIN_RISES),
    caution(['fluvastatin'], ['fluconazole'], STATIN_RISES),
    caution(['pitavastatin'], ['erythromycin', 'rifampin'], STATIN_RISES),
    caution(
        ['rosuvastatin'],
        ['ticagrelor', 'dronedarone', 'ritonavir', 'febuxostat'],
        STATIN_RISES,
    ),
    caution(['pravastatin'], ['macrolide'], STATIN_RISES),
    caution(
        ['statin', 'fibrate'],
        ['fibrate', 'colchicine', 'niacin'],
        'Each can harm the muscles, and more so together. Report muscle pain, weakness or dark urine.',
    ),
    caution(
        ['colchicine'],
        ['cardiac-glycoside'],
        'Muscle damage has been reported with these together. Report muscle pain, weakness or dark urine.',
    ),
    caution(['ezetimibe'], ['fibrate'], 'Together they make gallstones more likely.'),
    caution(['quinolone'], ['corticosteroid', 'bempedoic acid'], TENDON_TEARS),
    caution(['bempedoic acid'], ['corticosteroid'], TENDON_TEARS),
    expected(['rosuvastatin'], ['clopidogrel'], STATIN_RISES),
    expected(
        // By name, since red yeast rice is a statin that nobody prescribes.
        [
            'atorvastatin',
            'pravastatin',
            'rosuvastatin',
            'simvastatin',
            'lovastatin',
            'fluvastatin',
            'pitavastatin',
        ],
        ['ezetimibe', 'evolocumab', 'alirocumab', 'inclisiran'],
        'They lower cholesterol in different ways, and work better together. Report muscle pain that you cannot explain.',
    ),
];
