const INJECTED_ANTICOAGULANTS =
    'bemiparin certoparin dalteparin enoxaparin fondaparinux heparin nadroparin tinzaparin'.split(
        ' ',
    );
const STATINS_WITHOUT_CYP3A = ['fluvastatin', 'pitavastatin', 'pravastatin', 'rosuvastatin'];
const OTHER_DIHYDROPYRIDINES =
    'barnidipine felodipine isradipine lacidipine lercanidipine manidipine nicardipine nifedipine nimodipine nisoldipine nitrendipine'.split(
        ' ',
    );

/**
 * Where an official label's words fit a bundled medicine, but reading the passage shows that it is
 * no warning of that medicine. Model-labelled.
 */
export const NOT_WARNINGS: [label: string, others: string[], because: string][] = [
    [
        'albuterol',
        ['amiloride', 'eplerenone', 'finerenone', 'spironolactone', 'triamterene'],
        'it means diuretics that drain potassium',
    ],
    ['albuterol', ['prednisolone', 'prednisone'], 'steroids are advised as a treatment'],
    ['amiodarone', INJECTED_ANTICOAGULANTS, 'the anticoagulant meant is warfarin'],
    [
        'amiodarone',
        ['amiloride', 'spironolactone', 'triamterene'],
        'it means diuretics that drain potassium',
    ],
    ['amiodarone', STATINS_WITHOUT_CYP3A, 'it lists the statins that CYP3A clears'],
    ['apixaban', ['vitamin-k'], 'it speaks of vitamin K antagonists'],
    ['atenolol', ['aspirin'], 'the next sentence reports no interaction'],
    ['atorvastatin', ['azithromycin'], 'it lists other macrolides'],
    [
        'clarithromycin',
        [
            'bexagliflozin',
            'canagliflozin',
            'dapagliflozin',
            'ertugliflozin',
            'sotagliflozin',
            'empagliflozin',
            'metformin',
            'semaglutide',
            'sitagliptin',
            'sitagliptin-metformin',
        ],
        'it lists other diabetes medicines',
    ],
    ['clarithromycin', INJECTED_ANTICOAGULANTS, 'it means anticoagulants taken by mouth'],
    ['clarithromycin', ['lorazepam'], 'it calls an interaction with lorazepam unlikely'],
    ['clarithromycin', ['fluvastatin', 'pitavastatin', 'rosuvastatin'], 'it lists other statins'],
    ['digoxin', ['diclofenac-gel'], 'the gel reaches the blood only in small amounts'],
    ['diltiazem', ['lorazepam'], 'it means midazolam and triazolam'],
    ['diltiazem', STATINS_WITHOUT_CYP3A, 'it advises these statins instead'],
    ['edoxaban', ['vitamin-k'], 'it says that vitamin K is no antidote'],
    [
        'lansoprazole',
        ['amoxicillin', 'amoxicillin-clavulanate', 'nirmatrelvir-ritonavir'],
        'it only points to their own labels',
    ],
    ['metoprolol', ['tamsulosin'], 'an alpha-blocker is advised for a rare tumour'],
    [
        'pravastatin',
        ['spironolactone'],
        'a theoretical effect on steroid hormones, with nothing for a patient to do',
    ],
    ['rivaroxaban', ['vitamin-k'], 'it speaks of vitamin K antagonists'],
    ['sertraline', ['carbamazepine'], 'the study found no rise'],
    [
        'sertraline',
        ['digitoxin'],
        'an example of a drug that binds to protein, with no effect reported',
    ],
    ['sildenafil', ['heparin'], 'it reports a study in rabbits'],
    ['sertraline', ['lorazepam'], 'it is about urine tests'],
    ['sertraline', ['terbinafine'], 'the inhibitor meant is sertraline itself'],
    [
        'simvastatin',
        ['apixaban', 'dabigatran', 'edoxaban', 'rivaroxaban', ...INJECTED_ANTICOAGULANTS],
        'it means coumarin anticoagulants',
    ],
    [
        'simvastatin',
        ['azithromycin', ...OTHER_DIHYDROPYRIDINES],
        'it lists other members of their classes',
    ],
    [
        'ticagrelor',
        ['atorvastatin', 'fluvastatin', 'pitavastatin', 'pravastatin'],
        'it lists other statins',
    ],
    ['verapamil', STATINS_WITHOUT_CYP3A, 'it means the statins that CYP3A clears'],
];
