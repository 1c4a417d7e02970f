/**
 * Where an official label's words fit a bundled medicine, but reading the passage shows that it is
 * no warning of that medicine. Model-labelled.
 */
export const NOT_WARNINGS: [label: string, others: string[], because: string][] = [
    ['albuterol', ['eplerenone', 'spironolactone'], 'it means diuretics that drain potassium'],
    ['albuterol', ['prednisolone', 'prednisone'], 'steroids are advised as a treatment'],
    ['amiodarone', ['enoxaparin'], 'the anticoagulant meant is warfarin'],
    ['amiodarone', ['eplerenone', 'spironolactone'], 'it means diuretics that drain potassium'],
    ['amiodarone', ['pravastatin', 'rosuvastatin'], 'it lists the statins that CYP3A clears'],
    ['apixaban', ['vitamin-k'], 'it speaks of vitamin K antagonists'],
    ['atenolol', ['aspirin'], 'the next sentence reports no interaction'],
    ['atorvastatin', ['azithromycin'], 'it lists other macrolides'],
    [
        'clarithromycin',
        [
            'dapagliflozin',
            'empagliflozin',
            'metformin',
            'semaglutide',
            'sitagliptin',
            'sitagliptin-metformin',
        ],
        'it lists other diabetes medicines',
    ],
    ['clarithromycin', ['enoxaparin'], 'it means anticoagulants taken by mouth'],
    ['clarithromycin', ['lorazepam'], 'it calls an interaction with lorazepam unlikely'],
    ['clarithromycin', ['rosuvastatin'], 'it lists other statins'],
    ['digoxin', ['diclofenac-gel'], 'the gel reaches the blood only in small amounts'],
    ['diltiazem', ['lorazepam'], 'it means midazolam and triazolam'],
    ['diltiazem', ['pravastatin', 'rosuvastatin'], 'it advises these statins instead'],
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
    ['sertraline', ['lorazepam'], 'it is about urine tests'],
    ['sertraline', ['terbinafine'], 'the inhibitor meant is sertraline itself'],
    [
        'simvastatin',
        ['apixaban', 'dabigatran', 'edoxaban', 'enoxaparin', 'rivaroxaban'],
        'it means coumarin anticoagulants',
    ],
    ['simvastatin', ['azithromycin', 'nifedipine'], 'it lists other members of their classes'],
    ['ticagrelor', ['atorvastatin', 'pravastatin'], 'it lists other statins'],
    ['verapamil', ['pravastatin', 'rosuvastatin'], 'it means the statins that CYP3A clears'],
];
