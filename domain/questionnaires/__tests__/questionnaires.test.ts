import fc from 'fast-check';

import { decodeError } from 'domain/input/fieldError';

import { CHECK_IN } from '../bundled/checkIn';
import { GAD_7, PHQ_9 } from '../bundled/screeners';
import { outcomeOf } from '../outcome';
import { questionnaireRecords } from '../records';
import { statusOf } from '../status';

const sheet = (questionnaire, values) => ({
    questionnaireId: questionnaire.id,
    answers: Object.fromEntries(values.map((value, at) => [questionnaire.questions[at].id, value])),
    completedAt: '2027-01-07T10:00:00.000Z',
});

const worth = (questionnaire, points) =>
    sheet(
        questionnaire,
        questionnaire.questions.map((_, at) => Math.max(0, Math.min(3, points - 3 * at))),
    );

const refusal = (fields) =>
    questionnaireRecords.answers.fields
        .safeParse(fields)
        .error?.issues.map((issue) => decodeError(issue.message))[0].message;

describe('scores', () => {
    it.each([
        [4, 'minimal', 'minimal'],
        [5, 'mild', 'mild'],
        [9, 'mild', 'mild'],
        [10, 'moderate', 'moderate'],
        [14, 'moderate', 'moderate'],
        [15, 'moderately severe', 'severe'],
        [19, 'moderately severe', 'severe'],
        [20, 'severe', 'severe'],
    ])('%i points are %s on PHQ-9 and %s on GAD-7', (points, mood, worry) => {
        expect(outcomeOf(worth(PHQ_9, points)).score).toEqual({ points, outOf: 27, band: mood });
        expect(outcomeOf(worth(GAD_7, points)).score).toEqual({ points, outOf: 21, band: worry });
    });

    it('gives the check-in its answers in words, and no score', () => {
        const { score, lines } = outcomeOf(sheet(CHECK_IN, [3, 0, 1, 4, 0, '']));
        expect(score).toBeNull();
        expect(lines.map(({ answer }) => answer)).toEqual([
            'Well',
            'No',
            'Only with effort',
            'Plenty',
            'Fine',
            null,
        ]);
    });
});

describe('urgent answers', () => {
    it('are any answer above zero to the ninth question of PHQ-9, whatever the others', () => {
        const nine = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 9, maxLength: 9 });
        fc.assert(
            fc.property(nine, (values) => {
                const { concern } = outcomeOf(sheet(PHQ_9, values));
                expect(concern).toBe(values[8] > 0 ? 'self-harm' : null);
            }),
            { seed: 9 },
        );
    });

    it('are chest pain or breathlessness at rest, but not with effort', () => {
        expect(outcomeOf(sheet(CHECK_IN, [0, 1, 1, 0, 3])).concern).toBeNull();
        expect(outcomeOf(sheet(CHECK_IN, [4, 2, 0, 4, 0])).concern).toBe('heart');
        expect(outcomeOf(sheet(CHECK_IN, [4, 0, 2, 4, 0])).concern).toBe('heart');
    });
});

describe('a sheet of answers', () => {
    it('may leave out only the text question', () => {
        expect(refusal(sheet(CHECK_IN, [0, 0, 0, 0, 0]))).toBeUndefined();
        expect(refusal(sheet(CHECK_IN, [0, 0, 0, 0]))).toBe('Answer question 5');
    });

    it.each([4, -1, 1.5, '1'])('refuses %p as an answer to a scale of four', (answer) => {
        expect(refusal(sheet(GAD_7, [0, answer, 0, 0, 0, 0, 0]))).toBe(
            'Answer question 2 with an option from 0 to 3',
        );
    });

    it('refuses an answer to no question, and an unknown questionnaire', () => {
        const good = worth(GAD_7, 3);
        expect(refusal({ ...good, answers: { ...good.answers, phq9: 3 } })).toMatch(/no question/);
        expect(refusal({ ...good, questionnaireId: 'other' })).toBe('Choose a questionnaire');
    });
});

describe('an assignment', () => {
    const assignment = { dueDate: '2027-01-07' };
    const inMadrid = (answered, now) =>
        statusOf(assignment, answered, new Date(now), 'Europe/Madrid');

    it("expires when its due day ends in the patient's zone", () => {
        expect(inMadrid(false, '2027-01-07T22:59:59Z')).toBe('pending');
        expect(inMadrid(false, '2027-01-07T23:00:00Z')).toBe('expired');
    });

    it('stays completed after its due day', () => {
        expect(inMadrid(true, '2027-02-01T00:00:00Z')).toBe('completed');
    });
});
