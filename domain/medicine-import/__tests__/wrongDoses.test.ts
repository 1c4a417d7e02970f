import { randomUUID } from 'node:crypto';

import { bundled } from 'server/labels/bundled/bundled';
import { day } from 'test/support/agenda';

import { importRows, outcomeOf, rowValues } from '../importRows';

const rowsOf = (...lines) => importRows(lines.join('\n'), bundled, randomUUID);
const fate = (row) =>
    row.isLeftOut ? 'left out' : (outcomeOf(row, day()).question?.about ?? 'saved');
const fateOf = (line, lines) => fate(rowsOf(...lines).find(({ typed }) => typed.startsWith(line)));
const answered = (row) =>
    outcomeOf(row, day()).question.answers.map(
        (line) => outcomeOf({ ...row, line }, day()).draft.dosing,
    );

const CLOPIDOGREL = 'Clopidogrel 75mg 1 tablet daily';
const CODEINE = 'Codeine 30mg 1 tablet qds';
const METHOTREXATE = 'Methotrexate 2.5mg 6 tablets in the morning';

describe('a line', () => {
    it.each([
        ['a daily total', 'Metformin 500mg daily dose 2 tablets bd'],
        ['a daily total', 'Metformin 500 mg täglich 2 Tabletten morgens und abends'],
        ['a daily total', 'Metformin 1000mg/day bd'],
        ['a daily total', 'Metformin 1000mg daily 1-0-1'],
        ['a daily total', 'Metformin 500mg tablets 1000mg total bd'],
        ['a daily total', 'Metformin 500mg 4 tablets daily with meals'],
        ['the number dispensed', 'Ticagrelor 90mg bd 56 tablets'],
        ['the number dispensed', 'Clopidogrel\t75mg\tOD\t7'],
        ['the days supplied', 'Ticagrelor 90mg 1 tablet bd (28 days)'],
        ['a half', 'Bisoprolol 5mg ,5 tablet daily'],
        ['a slip for nocte', 'Bisoprolol 2.5mg 1 tablet mane mane'],
        ['two medicines', 'Aspirin, clopidogrel 75mg 1 tablet daily'],
        ['two medicines', 'Ticagrelor or clopidogrel 75mg 1 tablet daily'],
        ['January or August', 'Ticagrelor 90mg 1 bd until 08/01/2028'],
        ['another time', 'Omeprazole 20mg 1-0-0 at night'],
    ])('that may hold %s is left unread: "%s"', (_, line) => {
        expect(rowsOf(line).map(fate)).toEqual(['directions']);
    });

    it.each([
        ['Paracetamol 1g 2 tablets qds', ['1000 mg', '500 mg']],
        ['Bisoprolol 1.25 mg half a tablet daily', ['1.25 mg', '2.5 mg']],
    ])('"%s" asks whether that is the strength or the dose', (line, strengths) => {
        const [row] = rowsOf(line);
        expect(answered(row).map(({ strength }) => strength)).toEqual(strengths);
        expect(rowValues(row, day()).strength).toBe('');
    });

    it.each([
        ['Ticagrelor 90mg 2 daily', 'together'],
        ['Increase ramipril 5mg 1 tablet daily', 'name'],
        ['Furosemide 40 mg tablets, 2 in the morning', 'saved'],
        ['Bisoprolol 5 mg ½-0-0', 'saved'],
    ])('"%s" comes to: %s', (line, expected) => {
        expect(rowsOf(line).map(fate)).toEqual([expected]);
    });
});

describe('the words around a line', () => {
    it.each([
        'Do not take',
        'Do not take these any more',
        'The following have been stopped',
        'Stopped in hospital',
        'Medicines to be omitted:',
        'Given in hospital:',
        'Adverse drug reactions',
        'Stopped medicines\nMedication',
        'Stopped:\nAmlodipine 5mg 1 daily\nReason:\nAnkle swelling',
        'Stopped:\nAmlodipine 5mg 1 daily\nReplaced by a new medicine',
    ])('leave out a medicine under %j in the middle of a list', (heading) => {
        expect(fateOf(CODEINE, [CLOPIDOGREL, heading, CODEINE])).toBe('left out');
    });

    it.each([
        'As needed:',
        'PRN',
        'When required medicines',
        'Start in 2 weeks:',
        'From next week',
        'Stopped: amlodipine',
        'Allergies: penicillin,',
        'then switch to',
        'or',
    ])('are asked about when %j stands above it', (heading) => {
        expect(fateOf(CODEINE, [CLOPIDOGREL, heading, CODEINE])).toBe('remark');
    });

    it.each([
        'Only on Mondays',
        'STOPPED',
        'This medicine was stopped',
        'This medication was stopped',
        'Restart on 20 January',
        'For one week, then reduce methotrexate to 10mg',
    ])('are asked about when %j stands below it', (words) => {
        expect(fateOf(METHOTREXATE, [METHOTREXATE, words])).toBe('remark');
    });

    it.each([
        'Stopped medicines:\nNone\nNew medicines:',
        'STOP taking these medications\nIbuprofen\nCONTINUE these medications which have NOT CHANGED',
        'As needed:\nGTN spray 2 puffs prn\nRegular medicines',
        'Discharged Monday 11 January 2027 at 14:30',
        'Morning',
    ])('make no difference when they are %j', (words) => {
        expect(fateOf(CLOPIDOGREL, [words, CLOPIDOGREL])).toBe('saved');
    });

    it('can be applied with one answer', () => {
        const [, row] = rowsOf('On Mondays:', METHOTREXATE);
        expect(answered(row).map(({ repeat }) => repeat.kind)).toEqual(['weekdays', 'daily']);
    });

    it.each([
        ['Morning', 'Clopidogrel 75mg 1 tablet', 'Night', 'Zopiclone 7.5mg 1 tablet'],
        [
            'Take one daily',
            'Clopidogrel 75mg tablets',
            'Take one at night',
            'Zopiclone 7.5mg tablets',
        ],
    ])('go with the medicine below in a list that begins with %j', (...lines) => {
        const kept = rowsOf(...lines).filter(({ isLeftOut }) => !isLeftOut);
        expect(kept.flatMap(answered).map(({ slots }) => slots[0].time)).toEqual([
            '08:00',
            '22:00',
        ]);
    });
});
