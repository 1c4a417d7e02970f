import { checkMedicines } from 'domain/labels/checkMedicines';
import { findInteractions } from 'domain/labels/interactions';

import { bundled } from '../bundled/bundled';

const rowsOf = (table: string) =>
    table
        .trim()
        .split('\n')
        .map((row) => row.trim().split(' '));

const alarmsIn = (ids: string[]) =>
    findInteractions(ids.map(bundled.find)).filter(({ level }) => level !== 'expected');

/** The first of each row is a known danger with each of the others. Model-labelled. */
const DANGERS = rowsOf(`
    warfarin amiodarone fluconazole metronidazole sulfamethoxazole-trimethoprim miconazole-oral-gel
    warfarin ciprofloxacin rifampin carbamazepine st-johns-wort apixaban fenofibrate vitamin-k
    warfarin tramadol
    acenocoumarol amiodarone miconazole-oral-gel dexketoprofen
    apixaban itraconazole carbamazepine naproxen enoxaparin
    rivaroxaban nirmatrelvir-ritonavir dronedarone rifampin
    dabigatran dronedarone verapamil itraconazole cyclosporine
    edoxaban erythromycin
    ticagrelor clarithromycin carbamazepine clopidogrel digoxin morphine
    ticagrelor acetaminophen-aspirin-caffeine
    prasugrel warfarin
    clopidogrel esomeprazole fluconazole fluoxetine nirmatrelvir-ritonavir
    aspirin methotrexate metamizole
    simvastatin gemfibrozil itraconazole amiodarone diltiazem cyclosporine red-yeast-rice
    rosuvastatin cyclosporine gemfibrozil
    atorvastatin clarithromycin
    colchicine clarithromycin cyclosporine verapamil nirmatrelvir-ritonavir
    digoxin amiodarone verapamil clarithromycin licorice
    amiodarone sotalol levofloxacin citalopram flecainide nirmatrelvir-ritonavir diltiazem
    sotalol azithromycin indapamide bisoprolol
    ivabradine diltiazem clarithromycin
    ranolazine itraconazole rifampin
    eplerenone clarithromycin potassium-chloride spironolactone
    spironolactone trimethoprim
    lisinopril losartan lithium sulfamethoxazole-trimethoprim diclofenac
    lithium hydrochlorothiazide ibuprofen
    nicorandil tadalafil
    isosorbide-mononitrate avanafil
    doxazosin vardenafil
    propranolol albuterol
    metoprolol paroxetine
    tramadol sertraline bupropion
    oxycodone diazepam gabapentin clarithromycin
    methotrexate trimethoprim metamizole
    gliclazide miconazole-oral-gel
    glimepiride levofloxacin
    dextromethorphan fluoxetine
    ciprofloxacin duloxetine prednisolone antacid
    nifedipine rifampin
    carbamazepine erythromycin
`);

/** After a heart attack, alone or with heart failure, atrial fibrillation, diabetes or angina. */
const PRESCRIPTIONS = rowsOf(`
    aspirin prasugrel rosuvastatin metoprolol lisinopril lansoprazole nitroglycerin
    aspirin clopidogrel atorvastatin ezetimibe nebivolol perindopril amlodipine pantoprazole
    aspirin ticagrelor atorvastatin carvedilol sacubitril-valsartan dapagliflozin furosemide omeprazole
    aspirin ticagrelor atorvastatin bisoprolol ramipril eplerenone empagliflozin torsemide
    apixaban clopidogrel atorvastatin bisoprolol candesartan pantoprazole
    edoxaban digoxin bisoprolol pravastatin enalapril bumetanide
    warfarin bisoprolol atorvastatin losartan famotidine
    aspirin ticagrelor atorvastatin metoprolol ramipril metformin empagliflozin semaglutide
    aspirin clopidogrel atorvastatin bisoprolol valsartan insulin-glargine insulin metformin
    aspirin atorvastatin bisoprolol ramipril gliclazide sitagliptin-metformin
    aspirin rosuvastatin bisoprolol amlodipine isosorbide-mononitrate nitroglycerin nicorandil
    aspirin ticagrelor rosuvastatin ezetimibe evolocumab bisoprolol telmisartan nicotine
    aspirin clopidogrel rosuvastatin atenolol losartan-hydrochlorothiazide varenicline acetaminophen
    aspirin atorvastatin bisoprolol ivabradine perindopril indapamide levothyroxine vitamin-d
    aspirin clopidogrel atorvastatin bisoprolol ramipril tamsulosin cetirizine amoxicillin nitroglycerin
`);

test('every well-known dangerous pair gives a warning', () => {
    const pairs = DANGERS.flatMap(([one, ...others]) => others.map((other) => [one, other]));
    expect(pairs.filter((pair) => !alarmsIn(pair).length)).toEqual([]);
});

test('ordinary prescriptions give only the cautions that need a test, a limit or watching', () => {
    const alarms = PRESCRIPTIONS.flatMap(alarmsIn);
    expect(alarms.filter(({ level }) => level !== 'caution')).toEqual([]);
    expect(alarms.map(({ labelSetIds }) => labelSetIds.join(' '))).toEqual([
        'eplerenone ramipril',
        'apixaban clopidogrel',
        'bisoprolol digoxin',
        'bumetanide digoxin',
        'bisoprolol insulin',
        'bisoprolol insulin-glargine',
        'insulin insulin-glargine',
        'bisoprolol gliclazide',
        'gliclazide sitagliptin-metformin',
        'aspirin nicorandil',
        'rosuvastatin ticagrelor',
    ]);
});

test('no medicine of an ordinary prescription warns by itself, or is less than wholly checked', () => {
    for (const ids of PRESCRIPTIONS) {
        const medicines = ids.map((id) => ({ id, name: bundled.find(id).title }));
        for (const check of checkMedicines(medicines, bundled).values()) {
            expect(check).toMatchObject({ understood: 'whole', warnings: [] });
            expect(check.clashes.map(({ level }) => level)).not.toContain('avoid');
        }
    }
});
