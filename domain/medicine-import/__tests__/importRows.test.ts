import { randomUUID } from 'node:crypto';

import { decodeError } from 'domain/input/fieldError';
import { bundled } from 'server/labels/bundled/bundled';
import { day } from 'test/support/agenda';
import { DISCHARGE_LINES } from 'test/support/dischargeList';

import { importRows, outcomeOf, rowValues } from '../importRows';
import { listText } from '../splitList';

const rowsOf = (text, earlier) => importRows(text, bundled, randomUUID, earlier);
const outcome = (text) => outcomeOf(rowsOf(text)[0], day());
const outcomes = (text) =>
    rowsOf(text)
        .filter(({ isLeftOut }) => !isLeftOut)
        .map((row) => outcomeOf(row, day()));

/** Ramipril | 5 mg | 1 capsule 08:00 */
function gist({ draft, question }) {
    if (!draft) return `asks: ${question.about}`;
    const { strength, slots, unit } = draft.dosing;
    const doses = slots.map(({ amount, time }) => `${amount} ${unit} ${time}`);
    return [draft.details.name, strength, ...doses].join(' | ');
}

describe('a line', () => {
    it.each([
        [
            'Ticagrelor 90 mg 1 tablet twice a day',
            'Ticagrelor | 90 mg | 1 tablet 08:00 | 1 tablet 20:00',
        ],
        ['Bisoprolol 2,5 mg 1-0-0', 'Bisoprolol | 2.5 mg | 1 tablet 08:00'],
        ['atorvastatin 80mg one nocte', 'Atorvastatin | 80 mg | 1 tablet 22:00'],
        ['Aspirin100mg 1x täglich 1 Tablette', 'Aspirin | 100 mg | 1 tablet 08:00'],
        ['Concor 5 1-0-0', 'Concor | 5 mg | 1 tablet 08:00'],
        ['Adiro 100 mg comprimidos: 1 comprimido en la comida', 'Adiro | 100 mg | 1 tablet 13:00'],
        ['Sacubitril/valsartan 49/51 mg 1-0-0', 'Sacubitril/valsartan | 49/51 mg | 1 tablet 08:00'],
        ['Carvedilol 3.125mg 1 tab mane', 'Carvedilol | 3.125 mg | 1 tablet 08:00'],
        ['Ramipril 2.5 mg capsules, 5 mg daily', 'Ramipril | 2.5 mg | 2 capsule 08:00'],
        ['Metoprolol 50 mg XL tablets 1 daily', 'Metoprolol XL | 50 mg | 1 tablet 08:00'],
        ['Vitamin D3 1000 IU 1 capsule daily', 'Vitamin D3 | 1000 IU | 1 capsule 08:00'],
        ['**Clopidogrel** 1 daily', 'Clopidogrel |  | 1 tablet 08:00'],
        ['Furosemide 40 mg 1-0-0', 'Furosemide | 40 mg | 1 tablet 08:00'],
        ['Take 1 tablet of atorvastatin 80mg at night', 'Atorvastatin | 80 mg | 1 tablet 22:00'],
        ['Atorvastatin 2 x 40mg nocte - cholesterol', 'Atorvastatin | 40 mg | 2 tablet 22:00'],
        ['Cap. Omeprazole 20mg 1-0-0 before breakfast', 'Omeprazole | 20 mg | 1 capsule 08:00'],
        ['Ramipril 5mg 1 tablet AM (increased from 2.5mg)', 'Ramipril | 5 mg | 1 tablet 08:00'],
        [
            'Digoxin 125 mcg Tablet Sig: One (1) PO DAILY (Daily).',
            'Digoxin | 125 mcg | 1 tablet 08:00',
        ],
        ['Lactulose syrup 2x5ml spoons at night', 'Lactulose syrup |  | 10 ml 22:00'],
        ['Insulin glargine 12 units at night', 'Insulin glargine |  | 12 unit 22:00'],
        ['Bisoprolol ½ tablet of 5 mg at 08:00, every day', 'Bisoprolol | 5 mg | 0.5 tablet 08:00'],
    ])('"%s" is %s', (text, expected) => {
        expect(gist(outcome(text))).toBe(expected);
    });

    it('gives a course its last day, and finds the leaflet', () => {
        expect(outcome('amoxicillin 500 mg 1 cap po tid x 7 days').draft).toMatchObject({
            details: { labelSetId: 'amoxicillin' },
            dosing: { form: 'capsule', slots: { length: 3 } },
            startDate: day(),
            endDate: day(6),
        });
    });

    it.each([
        'until 28 January 2028',
        'until Jan 28, 2028',
        'until 28/01/2028',
        'until 1/28/2028',
        'bis 28.01.2028',
        'hasta el 28 de enero de 2028',
    ])('ends a course "%s"', (words) => {
        expect(outcome(`Ticagrelor 90 mg 1-0-1 ${words}`).draft.endDate).toBe('2028-01-28');
    });

    it('takes a bare daily limit to count tablets', () => {
        const { draft } = outcome('Paracetamol 500mg 1-2 tabs q4-6h prn max 8 in 24 hours');
        expect(draft.dosing.asNeeded).toMatchObject({ dailyMax: 4, minGapMinutes: 240 });
    });

    it('keeps a range that is taken when needed', () => {
        expect(outcome('GTN spray 1-2 puffs prn for chest pain').draft).toMatchObject({
            details: { name: 'GTN spray', labelSetId: 'nitroglycerin', reason: 'Chest pain' },
            dosing: { form: 'spray', unit: 'puff', slots: [], asNeeded: { amount: 1, upTo: 2 } },
        });
    });

    it.each([
        ['Ramipril 5 mg', 'directions'],
        ['Warfarin as per INR', 'directions'],
        ['Prednisolone 5 mg 8 tablets daily for 5 days then 1 tablet daily', 'directions'],
        ['Ramipril 5 bd', 'directions'],
        ['Warfarin 2 daily', 'directions'],
        ['Warfarin 1 1/2-0-0', 'directions'],
        ['Bisoprolol 5 ½ tablet daily', 'directions'],
        ['Furosemide 80 mg (2 tablets) daily', 'directions'],
        ['Ramipril 2.5 mg - 5 mg daily', 'directions'],
        ['Ramipril 5 mg capsules 2.5 mg daily', 'directions'],
        ['Bisoprolol 5 mg tablets 2 puffs daily', 'directions'],
        ['Lantus 0-0-0-12', 'directions'],
        ['Stop ibuprofen 400 mg 1 tablet tds', 'directions'],
        ['Do not take ibuprofen 400 mg 1 tablet tds', 'directions'],
        ['Ibuprofen 400 mg 1 tablet tds - STOPPED', 'directions'],
        ['2 aspirin 75 mg daily', 'directions'],
        ['Bisoprolol 5 mg 1 tablet every 400 days', 'firstDay'],
        ['Double bisoprolol 5 mg 1 tablet daily', 'name'],
        ['Zorblax 5 mg 1 tablet daily', 'name'],
        ['Aspirin 75 mg once daily', 'amount'],
        ['Ramipril 5 mg 1-0-0', 'form'],
        ['Methotrexate 2.5 mg 6 tablets once a week', 'firstDay'],
    ])('"%s" asks about its %s', (text, about) => {
        expect(gist(outcome(text))).toBe(`asks: ${about}`);
    });

    it('leaves blank in the editor what it could not read, and fills in the rest', () => {
        const [taper, byWeight] = rowsOf(
            'Prednisolone 5 mg 8 daily, then 4\nTicagrelor 90 mg bd',
        ).map((row) => rowValues(row, day()));
        expect(taper).toMatchObject({
            name: 'Prednisolone',
            strength: '5 mg',
            amount: '',
            times: [],
        });
        expect(byWeight).toMatchObject({
            amount: '',
            times: [{ time: '08:00' }, { time: '20:00' }],
        });
    });

    it('offers one tablet only in a strength that the medicine comes in', () => {
        expect(outcome('Bisoprolol 5 mg daily').question.answers).toHaveLength(1);
        expect(outcome('Bisoprolol 15 mg daily').question.answers).toEqual([]);
    });

    it('counts rare doses from the day that is chosen', () => {
        const [row] = rowsOf('Inclisiran 284 mg 1 injection every 6 months');
        const [, tomorrow] = outcomeOf(row, day()).question.answers;
        expect(outcomeOf({ ...row, line: tomorrow }, day()).draft.dosing.repeat).toEqual({
            kind: 'months',
            every: 6,
            firstDay: day(1),
        });
    });
});

describe('a list', () => {
    const each = (word) => DISCHARGE_LINES.map(word).join('\n');

    it.each([
        ['numbers', each((line, n) => `${n + 1}. ${line}`)],
        ['numbers in brackets', each((line, n) => `(${n + 1})${line}`)],
        ['bare numbers', each((line, n) => `${n + 1} ${line}`)],
        ['letters', each((line, n) => `${'abcdefg'[n]}) ${line}`)],
        ['bullets', each((line) => `  • ${line}`)],
        ['a word processor’s bullets', each((line) => `\uf0b7\t${line}`)],
        ['tabs', each((line) => line.replaceAll(' ', '\t'))],
        ['unbreakable spaces', each((line) => line.replaceAll(' ', '\u00a0'))],
        ['full stops', each((line) => `${line}.`)],
        ['empty lines and Windows line ends', DISCHARGE_LINES.join('\r\n \r\n')],
        ['a heading and a rule', `Discharge medicines 11/01/2027\n-------\n${each(String)}`],
        ['any title', `St Mary’s Hospital\n${each(String)}`],
        ['column names', `Drug\tDose\tFrequency\n${each(String)}`],
    ])('reads the same with %s', (_, text) => {
        expect(outcomes(text)).toEqual(outcomes(each(String)));
        expect(outcomes(text)).toHaveLength(7);
    });

    it('shows a heading as left out, so that nothing goes missing unseen', () => {
        expect(rowsOf('Tratamiento al alta:\nAdiro 100 mg 0-1-0')).toMatchObject([
            { typed: 'Tratamiento al alta:', isLeftOut: true },
            { isLeftOut: false },
        ]);
    });

    it('joins a pharmacy label’s directions to the product above them', () => {
        const label = 'Clopidogrel 75mg tablets\nTake ONE each morning';
        expect(outcomes(label).map(gist)).toEqual(['Clopidogrel | 75 mg | 1 tablet 08:00']);
    });

    it.each([
        'then 4 tablets daily',
        '- reduce by 1 tablet a week',
        '4 tablets daily for 5 days',
        'Week 2: 20 mg daily',
        'wean slowly',
        'Stop on Friday',
    ])('never reads the first line of an instruction that goes on with "%s"', (rest) => {
        const text = `Prednisolone 5 mg 8 tablets daily for 5 days\n${rest}`;
        expect(outcomes(text).map(gist)).toEqual(['asks: directions']);
    });

    it('parts several whole prescriptions on one line', () => {
        expect(outcomes('Clopidogrel 75 mg 1-0-0; Bisoprolol 2,5 mg 1-0-0').map(gist)).toEqual([
            'Clopidogrel | 75 mg | 1 tablet 08:00',
            'Bisoprolol | 2.5 mg | 1 tablet 08:00',
        ]);
    });

    it.each([
        'Stopped medicines',
        'STOP taking these:',
        'Allergies',
        'Abgesetzt',
        'Medication on admission',
    ])('leaves out what stands under "%s", until the next heading', (heading) => {
        const text = `${heading}\nIbuprofen 400 mg 1 tablet tds\nNew medicines\nEplerenone 25 mg one daily`;
        expect(rowsOf(text)[1]).toMatchObject({ isLeftOut: true, notTakenUnder: heading });
        expect(outcomes(text).map(gist)).toEqual(['Eplerenone | 25 mg | 1 tablet 08:00']);
    });

    it.each([
        'Allergies: none known',
        'Allergies: penicillin',
        'Do not stop these medicines:',
        'Medicines with no change',
    ])('keeps what follows "%s"', (heading) => {
        expect(outcomes(`${heading}\nEplerenone 25 mg one daily`).map(gist)).toEqual([
            'Eplerenone | 25 mg | 1 tablet 08:00',
        ]);
    });

    it('keeps the answers to a line when another line is corrected', () => {
        const [first, second] = rowsOf('Aspirin 75 mg daily\nRamipril');
        const answered = { ...first, line: outcomeOf(first, day()).question.answers[0] };
        const again = rowsOf('Aspirin 75 mg daily\nAspirin 75 mg daily\nRamipril 5 mg', [
            answered,
            second,
        ]);
        expect(again[0]).toBe(answered);
        expect(new Set([...again, second].map(({ id }) => id)).size).toBe(4);
    });

    it.each([
        [' \n- \n', 'Type or paste at least one medicine'],
        ['Aspirin\n'.repeat(61), 'This has more than 60 lines. Paste only the list of medicines'],
        ['x'.repeat(1_000_000), 'This is too long for a list of medicines. Paste only the list'],
    ])('is refused when empty or far too long (%#)', (text, message) => {
        expect(decodeError(listText.safeParse(text).error.issues[0].message).message).toBe(message);
    });
});
