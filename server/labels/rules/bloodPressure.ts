import { avoid, caution, expected, type Rule } from './rule';

const SAME_KIND =
    'These work in the same way, and one normally replaces the other. Blood pressure can fall too far.';

export const bloodPressureRules: Rule[] = [
    avoid(
        ['nitrate', 'nitrite'],
        ['pde5-inhibitor'],
        'Together they can make blood pressure collapse, which can kill. If you have chest pain after an erection medicine, use no nitrate: call emergency services.',
        {
            advice: 'Take no erection medicine until you have asked. If it was prescribed for your lungs, call your care team now, before the next dose.',
        },
    ),
    avoid(['riociguat'], ['nitrate', 'nitrite'], 'Together they can make blood pressure collapse.'),
    avoid(
        ['guanylate-cyclase-stimulator'],
        ['pde5-inhibitor', 'guanylate-cyclase-stimulator'],
        'Together they can make blood pressure collapse.',
    ),
    avoid(
        ['maoi'],
        ['decongestant', 'stimulant', 'pressor', 'methyldopa'],
        'Together they can send blood pressure dangerously high.',
    ),
    avoid(['ergot'], ['triptan', 'ergot'], 'Together they can narrow the arteries dangerously.'),
    avoid(
        ['pde5-inhibitor'],
        ['pde5-inhibitor'],
        'Two erection medicines together can drop blood pressure and cause an erection that will not go down.',
    ),
    caution(
        ['pde5-inhibitor'],
        ['alpha-blocker', 'antihypertensive'],
        'Both lower blood pressure, so you may feel dizzy or faint on standing.',
    ),
    avoid(
        ['avanafil', 'vardenafil'],
        ['strong-cyp3a-inhibitor'],
        'The erection medicine builds up many times over, and blood pressure can drop dangerously.',
    ),
    caution(
        ['pde5-inhibitor'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        'The erection medicine builds up in the body, and can drop blood pressure.',
    ),
    caution(
        ['calcium-blocker', 'alpha-blocker'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        'Levels in the blood rise, so blood pressure or the pulse can fall too far.',
    ),
    caution(
        ['vericiguat'],
        ['nitrate'],
        'Both widen blood vessels, so blood pressure can fall too far. Sit down to use a nitrate under the tongue.',
    ),
    caution(['dihydropyridine'], ['dihydropyridine'], SAME_KIND),
    caution(['central-antihypertensive'], ['central-antihypertensive'], SAME_KIND),
    caution(['hydralazine'], ['dihydralazine'], SAME_KIND),
    caution(['short-acting-nitrate'], ['short-acting-nitrate'], SAME_KIND),
    caution(['long-acting-nitrate'], ['long-acting-nitrate'], SAME_KIND),
    caution(['alpha-blocker'], ['alpha-blocker'], 'Together they can make you faint on standing.'),
    caution(
        ['antihypertensive', 'nitrate'],
        ['decongestant'],
        'A decongestant narrows blood vessels, which raises blood pressure and works against the heart medicine.',
    ),
    caution(
        ['antihypertensive'],
        ['nsaid', 'licorice'],
        'Blood pressure can rise, because the body holds on to salt and water.',
    ),
    caution(
        ['antihypertensive', 'nitrate'],
        ['hawthorn'],
        'Hawthorn may lower blood pressure further, and make you dizzy.',
    ),
    avoid(
        ['nonselective-beta-blocker'],
        ['beta-agonist'],
        'This kind of beta-blocker can set off a severe asthma attack, and blocks the reliever. Still use the reliever if you wheeze, and get emergency help if it does not work.',
    ),
    caution(
        ['beta-blocker'],
        ['beta-agonist'],
        'A beta-blocker can tighten the airways and make the reliever work less well. Report any new wheezing.',
    ),
    caution(
        ['beta-blocker'],
        ['xanthine'],
        'A beta-blocker can tighten the airways and raise the level of theophylline. Report wheezing, nausea or a racing pulse.',
    ),
    caution(
        ['beta-blocker'],
        ['epinephrine'],
        'A beta-blocker can make adrenaline work less well. Still use it for a severe allergic reaction, and tell the ambulance crew.',
    ),
    caution(
        ['beta-blocker', 'nitrate'],
        ['ergot'],
        'The migraine medicine narrows arteries, and can bring on angina or cold, painful hands and feet.',
    ),
    caution(
        ['antihypertensive'],
        ['stimulant', 'pressor'],
        'One raises blood pressure, and works against the other. Measure it more often.',
    ),
    caution(
        ['central-antihypertensive'],
        ['tricyclic', 'mirtazapine'],
        'The antidepressant can cancel the effect on blood pressure. Measure it more often.',
    ),
    caution(
        ['antihypertensive', 'nitrate', 'alpha-blocker'],
        ['pressure-lowering', 'nitrite'],
        'Both lower blood pressure, so you may feel dizzy or faint on standing.',
    ),
    expected(
        ['alpha-blocker'],
        ['nitrate'],
        'Together they can make you faint on standing. Get up slowly, and sit down to use a nitrate under the tongue.',
    ),
    expected(
        ['antihypertensive', 'nitrate'],
        ['antihypertensive', 'nitrate'],
        'Each lowers blood pressure. Stand up slowly, and tell your care team if you often feel dizzy.',
    ),
    expected(
        ['nitroglycerin'],
        ['aspirin'],
        'Heart-strength aspirin seldom matters, but the larger amounts used for pain can add to headache and dizziness.',
    ),
];
