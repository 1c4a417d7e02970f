import { avoid, caution, expected, type Rule } from './rule';

export const heartRhythmRules: Rule[] = [
    avoid(
        ['beta-blocker'],
        ['verapamil'],
        'Together they can slow and weaken the heartbeat dangerously.',
    ),
    avoid(
        ['beta-blocker'],
        ['beta-blocker'],
        'Both are beta-blockers, and one normally replaces the other. Together they can slow the heart too far.',
    ),
    avoid(
        ['diltiazem'],
        ['verapamil'],
        'Both slow the heart in the same way, and together they can block its beat.',
    ),
    avoid(
        ['ivabradine'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        'Ivabradine builds up in the body, and can slow the heart too far.',
    ),
    avoid(
        ['ranolazine'],
        ['strong-cyp3a-inhibitor'],
        'Ranolazine builds up in the body, and can upset the heart’s rhythm.',
    ),
    avoid(
        ['antiarrhythmic'],
        ['qt-prolonging'],
        'Both affect the heart’s electrical timing. Together they can set off a dangerous rhythm.',
    ),
    avoid(
        ['amiodarone', 'dronedarone', 'flecainide'],
        ['strong-cyp3a-inhibitor'],
        'The rhythm medicine can build up in the body, and set off a dangerous rhythm.',
    ),
    caution(
        ['beta-blocker'],
        ['diltiazem', 'amiodarone', 'dronedarone', 'flecainide', 'digoxin'],
        'They are sometimes paired on purpose, but both slow the heart. Report dizziness, faintness or a very slow pulse.',
    ),
    caution(
        ['digoxin'],
        ['pgp-inhibitor', 'macrolide'],
        'Digoxin can build up to a harmful level. Report nausea, confusion, changes in sight or a very slow pulse.',
    ),
    caution(
        ['digoxin'],
        ['loop-diuretic', 'thiazide', 'corticosteroid', 'licorice', 'beta-agonist'],
        'Potassium can fall, and digoxin is then more likely to upset the heart’s rhythm. Blood tests check for this.',
    ),
    caution(
        ['digoxin'],
        ['calcium', 'vitamin D'],
        'If calcium rises too high, digoxin is more likely to upset the heart’s rhythm.',
    ),
    caution(
        ['digoxin', 'ivabradine', 'amiodarone', 'dronedarone', 'flecainide'],
        ['rate-slowing-calcium-blocker', 'digoxin', 'ivabradine'],
        'Together they can slow the heart too far. Report dizziness, faintness or a very slow pulse.',
    ),
    caution(
        ['digoxin'],
        [
            'nsaid',
            'atorvastatin',
            'simvastatin',
            'ticagrelor',
            'telmisartan',
            'spironolactone',
            'nifedipine',
            'proton-pump-inhibitor',
            'trimethoprim',
            'tetracycline',
            'metformin',
            'levothyroxine',
            'hawthorn',
            'ginseng',
        ],
        'The effect of digoxin, or its blood test, can change. Its level may need checking when the other medicine starts or stops.',
    ),
    caution(
        ['decongestant', 'beta-agonist'],
        ['digoxin', 'antiarrhythmic', 'tricyclic', 'decongestant'],
        'Together they can make the heart race or beat unevenly.',
    ),
    caution(
        ['qt-prolonging', 'ivabradine'],
        ['qt-prolonging'],
        'Both affect the heart’s electrical timing, which makes a dangerous rhythm more likely. Get help if you faint or your heart races.',
    ),
    caution(
        ['sertraline', 'fluoxetine', 'venlafaxine', 'mirtazapine', 'metronidazole', 'itraconazole'],
        ['antiarrhythmic', 'erythromycin'],
        'Together they can affect the heart’s electrical timing. Get help if you faint or your heart races.',
    ),
    caution(
        ['antiarrhythmic'],
        ['loop-diuretic', 'thiazide', 'corticosteroid', 'licorice'],
        'Potassium can fall, which makes a dangerous rhythm more likely. Blood tests check for this.',
    ),
    caution(
        ['metoprolol', 'carvedilol', 'nebivolol', 'propranolol', 'flecainide'],
        ['cyp2d6-inhibitor'],
        'The heart medicine can build up, and slow the pulse or lower blood pressure too far.',
    ),
    caution(
        ['carvedilol', 'amiodarone', 'ivabradine'],
        ['azole'],
        'The antifungal can raise the level of the heart medicine. Report faintness or a very slow or uneven pulse.',
    ),
    caution(
        ['amiodarone'],
        ['loratadine'],
        'Rhythm problems have been reported with these together. Get help if you faint or your heart races.',
    ),
    expected(
        ['beta-blocker'],
        ['ivabradine'],
        'They are paired to slow the heart further. Report dizziness, faintness or a very slow pulse.',
    ),
    expected(
        ['metoprolol', 'nebivolol'],
        ['sertraline'],
        'The level of the beta-blocker can rise a little. Report dizziness or a very slow pulse.',
    ),
    expected(
        ['digoxin'],
        ['ace-inhibitor', 'arb', 'amlodipine'],
        'Your pulse and kidneys are checked now and then, since digoxin builds up when the kidneys slow down.',
    ),
];
