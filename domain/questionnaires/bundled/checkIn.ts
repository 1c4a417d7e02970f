import { derivedId } from 'domain/records/derivedId';

import type { Questionnaire } from '../questionnaire';

export const CHECK_IN: Questionnaire = {
    id: derivedId('questionnaire', 'weekly-check-in'),
    title: 'Weekly check-in',
    purpose: 'Your answers tell your care team how your recovery is going.',
    leadIn: 'Think about the last 7 days.',
    questions: [
        {
            id: 'overall',
            text: 'How have you felt overall?',
            type: 'scale',
            options: ['Very unwell', 'Unwell', 'In between', 'Well', 'Very well'],
        },
        {
            id: 'chest',
            text: 'Have you had pain, pressure or tightness in your chest?',
            type: 'choice',
            options: ['No', 'Only with effort, and rest eased it', 'Yes, also while resting'],
        },
        {
            id: 'breath',
            text: 'Have you been more short of breath than usual?',
            type: 'choice',
            options: ['No', 'Only with effort', 'Yes, also while resting or lying down'],
        },
        {
            id: 'energy',
            text: 'How much energy have you had for everyday things?',
            type: 'scale',
            options: ['None', 'A little', 'Some', 'Enough', 'Plenty'],
        },
        {
            id: 'medicines',
            text: 'How are you getting on with your medicines?',
            type: 'choice',
            options: [
                'Fine',
                'I sometimes forget them',
                'I think one gives me side effects',
                'I have run out of one, or stopped it',
            ],
        },
        { id: 'notes', text: 'Is there anything else your care team should know?', type: 'text' },
    ],
};
