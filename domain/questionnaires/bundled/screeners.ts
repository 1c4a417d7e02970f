import { derivedId } from 'domain/records/derivedId';

import type { Question, Questionnaire } from '../questionnaire';

// Both are free to reproduce. Their scores hold only for the authors' exact words and order.

const LEAD_IN = 'Over the last 2 weeks, how often have you been bothered by the following problem?';

const HOW_OFTEN = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];

const CREDIT =
    'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc.';

function howOften(prefix: string, problems: string[]): Question[] {
    return problems.map((text, index) => ({
        id: `${prefix}${index + 1}`,
        text,
        type: 'scale',
        options: HOW_OFTEN,
    }));
}

export const PHQ_9: Questionnaire = {
    id: derivedId('questionnaire', 'phq-9'),
    title: 'Mood (PHQ-9)',
    purpose: 'Low mood is common after a heart attack, and it can be treated.',
    leadIn: LEAD_IN,
    questions: howOften('phq', [
        'Little interest or pleasure in doing things',
        'Feeling down, depressed, or hopeless',
        'Trouble falling or staying asleep, or sleeping too much',
        'Feeling tired or having little energy',
        'Poor appetite or overeating',
        'Feeling bad about yourself — or that you are a failure or have let yourself or your family down',
        'Trouble concentrating on things, such as reading the newspaper or watching television',
        'Moving or speaking so slowly that other people could have noticed? Or the opposite — being so fidgety or restless that you have been moving around a lot more than usual',
        'Thoughts that you would be better off dead or of hurting yourself in some way',
    ]),
    bands: [
        { from: 0, name: 'minimal' },
        { from: 5, name: 'mild' },
        { from: 10, name: 'moderate' },
        { from: 15, name: 'moderately severe' },
        { from: 20, name: 'severe' },
    ],
    credit: CREDIT,
};

export const GAD_7: Questionnaire = {
    id: derivedId('questionnaire', 'gad-7'),
    title: 'Worry (GAD-7)',
    purpose: 'Worry is common after a heart attack, and it can be treated.',
    leadIn: LEAD_IN,
    questions: howOften('gad', [
        'Feeling nervous, anxious or on edge',
        'Not being able to stop or control worrying',
        'Worrying too much about different things',
        'Trouble relaxing',
        'Being so restless that it is hard to sit still',
        'Becoming easily annoyed or irritable',
        'Feeling afraid as if something awful might happen',
    ]),
    bands: [
        { from: 0, name: 'minimal' },
        { from: 5, name: 'mild' },
        { from: 10, name: 'moderate' },
        { from: 15, name: 'severe' },
    ],
    credit: CREDIT,
};
