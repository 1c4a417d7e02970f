import { avoid, caution, expected, type Rule } from './rule';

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
        ],
        ['enzyme-inducer'],
        'One makes the body clear the other so fast that it may not work at all.',
    ),
    caution(
        ['colchicine'],
        ['moderate-cyp3a-inhibitor', 'pgp-inhibitor'],
        'Colchicine can build up. Get advice at once for vomiting, diarrhoea or muscle weakness.',
    ),
    caution(
        ['clarithromycin', 'carbamazepine'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        'One slows the clearing of the other, so side effects are more likely. The prescriber may need to make a change.',
    ),
    caution(
        ['citalopram', 'escitalopram'],
        ['cyp2c19-inhibitor'],
        'The antidepressant can build up and affect the heart’s rhythm, so the prescriber may limit it.',
    ),
    caution(
        ['corticosteroid'],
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
    caution(
        ['ranolazine', 'eplerenone'],
        ['moderate-cyp3a-inhibitor', 'cyclosporine'],
        'Levels in the blood rise, so the prescriber may need to make a change or order a test.',
    ),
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
            'amiodarone',
            'digoxin',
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
        ['quinolone', 'tetracycline', 'levothyroxine'],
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
