import { CHECK_IN } from 'domain/questionnaires/bundled/checkIn';
import { GAD_7, PHQ_9 } from 'domain/questionnaires/bundled/screeners';

import { answersDetection } from '../answers';

const detect = ({ id }, answers) => answersDetection({ id: 'sheet', questionnaireId: id, answers });

const WELL = { overall: 3, chest: 0, breath: 0, energy: 3, medicines: 0 };

test.each([
    [{}, 'notice', []],
    [{ overall: 1, breath: 1, medicines: 1 }, 'notice', []],
    [{ overall: 0 }, 'warning', ['veryUnwell']],
    [{ chest: 1 }, 'warning', ['chestPainOnEffort']],
    [{ medicines: 2 }, 'warning', ['sideEffects']],
    [{ overall: 0, medicines: 3 }, 'warning', ['veryUnwell', 'medicineStopped']],
    [{ chest: 2, overall: 0 }, 'urgent', ['chestPainAtRest', 'veryUnwell']],
    [{ breath: 2 }, 'urgent', ['breathlessAtRest']],
])('a check-in with %j is a %s', (answers, severity, reasons) => {
    expect(detect(CHECK_IN, { ...WELL, ...answers })).toMatchObject({
        severity,
        finding: { reasons },
    });
});

test('what the patient typed goes with the notice', () => {
    expect(detect(CHECK_IN, { ...WELL, notes: 'Ankles swollen' }).finding.freeText).toBe(
        'Ankles swollen',
    );
});

const scoring = ({ questions }, points) =>
    Object.fromEntries(
        questions.map(({ id }, place) => [id, Math.max(0, Math.min(3, points - 3 * place))]),
    );

test.each([PHQ_9, GAD_7])('$title is a warning from 10', (screener) => {
    expect(detect(screener, scoring(screener, 9)).severity).toBe('notice');
    expect(detect(screener, scoring(screener, 10))).toMatchObject({
        severity: 'warning',
        finding: { reasons: ['highScore'], score: { points: 10 } },
    });
});

test('any thought of self-harm is urgent, whatever the score', () => {
    expect(detect(PHQ_9, { ...scoring(PHQ_9, 0), phq9: 1 })).toMatchObject({
        severity: 'urgent',
        finding: { reasons: ['selfHarm'] },
    });
});
