import { avoid, caution, dailyLimit, expected, type Rule } from './rule';

const DUAL_ANTIPLATELET =
    'Low-strength aspirin and a second antiplatelet are the usual protection after a heart attack or a stent. Take no extra aspirin for pain. Report black stools or bleeding that will not stop.';

export const clottingRules: Rule[] = [
    avoid(
        ['anticoagulant'],
        ['anticoagulant'],
        'Two blood thinners together can cause serious bleeding. They should overlap only in a planned changeover.',
    ),
    avoid(
        ['anticoagulant'],
        ['nsaid'],
        'An anti-inflammatory painkiller with a blood thinner can cause serious bleeding, above all in the stomach.',
    ),
    avoid(
        ['p2y12-inhibitor'],
        ['p2y12-inhibitor'],
        'These do the same job, and one normally replaces the other. Taking both raises the risk of serious bleeding.',
    ),
    avoid(
        ['nsaid'],
        ['nsaid'],
        'Two anti-inflammatory painkillers ease pain no better than one, and add to the risk of stomach bleeding and kidney damage.',
    ),
    avoid(
        ['clopidogrel'],
        ['omeprazole', 'esomeprazole'],
        'This stomach medicine makes clopidogrel protect less well against clots. There are others that do not.',
    ),
    avoid(
        ['clopidogrel'],
        ['ritonavir', 'cobicistat'],
        'The antiviral stops clopidogrel from working, so a clot could form or a stent could block.',
    ),
    avoid(
        ['ticagrelor'],
        ['pain-strength-aspirin'],
        'The painkiller holds more aspirin than the 100 mg a day that goes with ticagrelor. It makes ticagrelor protect less well, and adds to bleeding.',
    ),
    avoid(
        ['clopidogrel'],
        ['enzyme-inducer'],
        'Clopidogrel can become stronger than intended, which raises the risk of bleeding.',
    ),
    avoid(
        ['ticagrelor'],
        ['strong-cyp3a-inhibitor'],
        'Ticagrelor builds up in the body, which can cause serious bleeding.',
    ),
    avoid(
        ['ticagrelor'],
        ['enzyme-inducer'],
        'Ticagrelor is cleared too fast to protect you, so a clot could form or a stent could block.',
    ),
    avoid(
        ['direct-anticoagulant', 'coumarin'],
        ['enzyme-inducer'],
        'The blood thinner is cleared too fast to protect you, which raises the risk of a stroke or clot.',
    ),
    avoid(
        ['apixaban', 'rivaroxaban'],
        ['itraconazole', 'ketoconazole', 'posaconazole', 'voriconazole', 'ritonavir', 'cobicistat'],
        'The blood thinner builds up in the body, which can cause serious bleeding.',
    ),
    avoid(
        ['dabigatran'],
        ['itraconazole', 'ketoconazole', 'dronedarone', 'cyclosporine', 'glecaprevir'],
        'Dabigatran builds up in the body, which can cause serious bleeding.',
    ),
    caution(
        ['aspirin'],
        ['ibuprofen', 'naproxen'],
        'The painkiller can block aspirin’s protection of the heart, and together they raise the risk of stomach bleeding.',
    ),
    caution(
        ['aspirin'],
        ['metamizole'],
        'The painkiller can block aspirin’s protection of the heart.',
    ),
    caution(
        ['aspirin'],
        ['nsaid'],
        'Together they raise the risk of stomach bleeding, and the painkiller makes another heart attack more likely.',
    ),
    caution(
        ['p2y12-inhibitor'],
        ['nsaid'],
        'An anti-inflammatory painkiller with an antiplatelet raises the risk of bleeding, above all in the stomach.',
    ),
    caution(
        ['anticoagulant'],
        ['antiplatelet'],
        'Together they raise the risk of bleeding. Cardiologists do prescribe both, often for a set time, so check that yours knows.',
    ),
    caution(
        ['clopidogrel'],
        ['fluoxetine'],
        'Fluoxetine may make clopidogrel protect less well against clots, and it adds to the risk of bleeding.',
    ),
    caution(
        ['anticoagulant', 'antiplatelet', 'nsaid'],
        ['ssri', 'snri'],
        'This kind of antidepressant adds to the risk of bleeding. Report black stools or unusual bruises.',
    ),
    caution(
        ['aspirin', 'nsaid'],
        ['corticosteroid', 'nicorandil'],
        'Together they make stomach ulcers and bleeding more likely.',
    ),
    caution(
        ['anticoagulant', 'nsaid'],
        ['topical-nsaid'],
        'A little of the painkiller reaches the blood even through the skin, and adds to the risk of bleeding.',
    ),
    caution(
        ['anticoagulant', 'antiplatelet'],
        ['blood-thinning-supplement'],
        'The supplement may add to the risk of bleeding. Report unusual bruises or nosebleeds.',
    ),
    caution(
        ['clopidogrel'],
        ['cyp2c19-inhibitor'],
        'Clopidogrel may protect less well against clots.',
    ),
    caution(
        ['p2y12-inhibitor'],
        ['opioid'],
        'Opioids slow the stomach, so the antiplatelet may work later and less well.',
    ),
    caution(
        ['ticagrelor'],
        ['cyclosporine'],
        'The level of ticagrelor rises, and with it the risk of bleeding.',
    ),
    caution(
        ['direct-anticoagulant'],
        ['pgp-inhibitor', 'moderate-cyp3a-inhibitor'],
        'The level of the blood thinner can rise, above all with weak kidneys. Watch for bleeding.',
    ),
    caution(
        ['edoxaban', 'dabigatran'],
        ['azithromycin', 'tacrolimus'],
        'The level of the blood thinner can rise. Watch for bleeding.',
    ),
    caution(
        ['aspirin'],
        ['verapamil'],
        'A few people have bled for longer on both than on aspirin alone. Report unusual bruises.',
    ),
    caution(
        ['cilostazol', 'dipyridamole', 'triflusal', 'vorapaxar'],
        ['antiplatelet', 'nsaid'],
        'Together they raise the risk of bleeding. Check that the prescriber knows of both.',
    ),
    caution(
        ['anticoagulant', 'antiplatelet'],
        ['bleeding-risk'],
        'The other medicine adds to the risk of bleeding. Report black stools, nosebleeds or unusual bruises.',
    ),
    caution(
        ['anticoagulant'],
        ['salicylate'],
        'A relative of aspirin can add to the blood thinner’s effect. Report black stools or unusual bruises.',
    ),
    caution(
        ['direct-anticoagulant', 'coumarin', 'ticagrelor'],
        ['moderate-inducer'],
        'The medicine against clots is cleared faster, and may protect you less well.',
    ),
    caution(
        ['apixaban', 'rivaroxaban', 'vorapaxar'],
        ['strong-cyp3a-inhibitor'],
        'The level of the medicine against clots can rise. Watch for bleeding.',
    ),
    caution(
        ['clopidogrel'],
        ['pioglitazone', 'selexipag', 'bupropion'],
        'Clopidogrel slows the clearing of the other medicine, so the prescriber may lower its dose.',
    ),
    caution(
        ['aspirin'],
        ['carbonic-anhydrase-inhibitor'],
        'With the larger amounts of aspirin used for pain, acid can build up in the blood. Report fast breathing or confusion.',
    ),
    expected(
        ['clopidogrel'],
        ['pantoprazole', 'lansoprazole', 'dexlansoprazole', 'rabeprazole'],
        'This protects the stomach, and affects clopidogrel far less than omeprazole does.',
    ),
    expected(['aspirin'], ['ticagrelor'], DUAL_ANTIPLATELET, {
        limit: dailyLimit(
            'aspirin',
            100,
            'It makes ticagrelor protect less well, and adds to bleeding.',
        ),
    }),
    expected(['aspirin'], ['p2y12-inhibitor'], DUAL_ANTIPLATELET, {
        limit: dailyLimit('aspirin', 325, 'It can cause serious bleeding.'),
    }),
];
