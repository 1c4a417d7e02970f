import { parseDirections } from '../directions/parseDirections';

describe('at set times', () => {
    it.each([
        ['2 tabs bid for 5 days', [2, 2], 1, 5],
        ['1 tablet twice a day', [1, 1], 1, null],
        ['one nocte', [1], 1, null],
        ['1 cap po tid x 7 days', [1, 1, 1], 1, 7],
        ['1 tab p.o. b.i.d. x10d', [1, 1], 1, 10],
        ['ii tabs qds for 5/7', [2, 2, 2, 2], 1, 5],
        ['1 OM for 2/52', [1], 1, 14],
        ['1 ON', [1], 1, null],
        ['TAKE ONE TABLET BY MOUTH EVERY DAY', [1], 1, null],
        ['Take 1 (one) tablet by mouth 2 (two) times daily.', [1, 1], 1, null],
        ['Take 1 tablet (81 mg total) by mouth daily', [1], 1, null],
        ['Take HALF a tablet each morning', [0.5], 1, null],
        ['take one-half tablet daily', [0.5], 1, null],
        ['one and a half tablets at night', [1.5], 1, null],
        ['1 1/2 tabs daily', [1.5], 1, null],
        ['ONE to be taken three times a day for one week then stop', [1, 1, 1], 1, 7],
        ['1 tablet bd for 12 months', [1, 1], 1, 365],
        ['5 ml every 8 hours', [5, 5, 5], 1, null],
        ['1 in the morning and 2 at night', [1, 2], 1, null],
        ['1 tablet morning, noon and night', [1, 1, 1], 1, null],
        ['1 tablet every other day', [1], 2, null],
        ['1 patch every 72 hours', [1], 3, null],
        ['6 tablets once a week', [6], 7, null],
        ['inject 1 pen under the skin every 2 weeks', [1], 14, null],
        ['1-0-0', [1], 1, null],
        ['½ – 0 – 1', [0.5, 1], 1, null],
        ['1/2-0-1/2-0', [0.5, 0.5], 1, null],
        ['1x1', [1], 1, null],
        ['0,5-0-0', [0.5], 1, null],
        ['10-0-8 IE', [10, 8], 1, null],
        ['2x täglich 1 Tablette für 5 Tage', [1, 1], 1, 5],
        ['3 x 1 Tbl. tgl.', [1, 1, 1], 1, null],
        ['morgens 1, abends eine halbe Tablette', [1, 0.5], 1, null],
        ['morgens und abends je 1 Kapsel', [1, 1], 1, null],
        ['1 comprimido cada 12 horas durante 7 días', [1, 1], 1, 7],
        ['1 comp/24h', [1], 1, null],
        ['medio comprimido en el desayuno', [0.5], 1, null],
        ['un comprimido y medio al día por la noche', [1.5], 1, null],
        ['1 sobre c/8h 5 días', [1, 1, 1], 1, 5],
    ])('reads "%s"', (text, amounts, everyDays, forDays) => {
        expect(parseDirections(text)).toMatchObject({
            amounts,
            everyDays,
            forDays,
            asNeeded: false,
        });
    });

    it.each([
        ['0-1-0-1', ['13:00', '22:00']],
        ['1 tablet q8h', ['07:00', '15:00', '23:00']],
        ['1 tablet at 9am and 9:30 pm', ['09:00', '21:30']],
        ['1 tablet at 12 am', ['00:00']],
        ['1 tablet every evening at 18:00', ['18:00']],
        ['1 tablet in the morning with breakfast', ['08:00']],
        ['1 tablet nightly at bedtime', ['22:00']],
        ['1 Tablette um 7 Uhr', ['07:00']],
    ])('puts "%s" at %j', (text, times) => {
        expect(parseDirections(text)?.times).toEqual(times);
    });

    it.each([
        ['1 tablet on Mon, Wed and Fri', { weekdays: [1, 3, 5], everyDays: null }],
        ['1 Tablette Mo-Mi-Fr', { weekdays: [1, 3, 5] }],
        ['1 tablet Mon-Fri', { weekdays: [1, 2, 3, 4, 5] }],
        ['4 tablets weekly on Sundays', { weekdays: [7], everyDays: 7 }],
        ['1 comprimido dos veces por semana, lunes y jueves', { weekdays: [1, 4] }],
        ['1 injection every 6 months', { everyMonths: 6, everyDays: null }],
    ])('finds the days of "%s"', (text, days) => {
        expect(parseDirections(text)).toMatchObject(days);
    });

    it('keeps the reason and the way to take it, in the words that were typed', () => {
        expect(parseDirections('1 comprimido al día EN AYUNAS para el estómago')).toMatchObject({
            reason: 'el estómago',
            instructions: 'EN AYUNAS',
        });
    });
});

describe('when needed', () => {
    it.each([
        ['1-2 puffs prn', { amounts: [1], upTo: 2, unit: 'puff', dailyMax: null }],
        [
            'one or two sprays under the tongue when required for chest pain',
            { upTo: 2, reason: 'chest pain', instructions: 'under the tongue' },
        ],
        ['2 tabs q4-6h prn pain', { amounts: [2], minGapMinutes: 240, reason: 'pain' }],
        ['1 tab tid prn', { amounts: [1], dailyMax: 3 }],
        ['1 tablet at bedtime as needed', { dailyMax: 1, instructions: 'at bedtime' }],
        [
            '1-2 tablets prn, max 8 tablets in 24 hours',
            { dailyMax: 4, instructions: 'max 8 tablets in 24 hours' },
        ],
        [
            '1 tab SL every 5 minutes as needed, max 3 doses',
            { minGapMinutes: 5, dailyMax: null, instructions: 'SL, max 3 doses' },
        ],
        ['2 Hübe bei Brustschmerzen', { amounts: [2], reason: 'Brustschmerzen' }],
        ['1 comprimido si dolor torácico', { amounts: [1], reason: 'dolor torácico' }],
    ])('reads "%s"', (text, expected) => {
        expect(parseDirections(text)).toMatchObject({ ...expected, asNeeded: true, times: [] });
    });
});

describe('a dose by weight', () => {
    it.each([
        ['5 mg twice a day', '2.5 mg', [2, 2]],
        ['1,25 mg morgens', '2,5 mg', [0.5]],
        ['1 g qds', '500 mg', [2, 2, 2, 2]],
        ['3.125mg bd', '3.125 mg', [1, 1]],
        ['2 tablets (80 mg total) daily', '40 mg', [2]],
    ])('counts "%s" in tablets of %s', (text, strength, amounts) => {
        expect(parseDirections(text, strength)?.amounts).toEqual(amounts);
    });

    it.each([
        ['5 mg twice a day', ''],
        ['3 mg daily', '5 mg'],
        ['250 mg daily', '250 mcg'],
        ['10 mg daily', '5 mg/ml'],
        ['1 tablet (80 mg) daily', '40 mg'],
        ['1 tablet of 5 mg daily', '2.5 mg'],
    ])('leaves "%s" unread with a strength of "%s"', (text, strength) => {
        expect(parseDirections(text, strength)).toBeNull();
    });
});

describe('leaves unread', () => {
    it.each([
        '2 tablets daily for 5 days then 1 daily',
        '2 tablets daily for 5 days, 1 tablet daily for 5 days',
        '2 daily for 5 days; 1 for 5 days',
        '2 tablets now, 1 daily',
        '1 tablet daily, increase to 2 after a week',
        '1-0-1 für 3 Tage, danach 1-0-0',
        '1-0-1 1-0-0',
        '1 comprimido al día, luego medio',
        '1 tablet twice a day and 1 at night',
        '1 tablet twice a day and at night',
        '1 tablet daily and as needed',
        '1 tablet every morning and at night if needed',
        '1 tablet with meals and at bedtime',
        '1 tablet before meals, at bedtime',
        '1 in the morning for 5 days, 1 at night',
        '1 tablet daily except Sunday',
        '1 tablet daily, 2 on Sundays',
        '1 tablet Mon, Wed, Fri and ½ Tue, Thu',
        '1 tablet daily, hold if pulse is under 50',
        '1 tablet daily for pain, double if bad',
        '1 tablet daily until 12 January',
    ])('a taper or a second instruction: "%s"', (text) => {
        expect(parseDirections(text)).toBeNull();
    });

    it.each([
        '',
        'as directed',
        'twice a day',
        '1 tablet',
        '1 puff for chest pain',
        '1-2 tablets twice a day',
        '1 tablet 1-2 times a day',
        '1 tablet every 4-6 hours',
        '1 tablet up to 3 times a day',
        '3 tablets a day',
        '2 tablets daily, morning and night',
        '1 tablet twice a week',
        '1 tablet biweekly',
        '2 weekly',
        '1 tablet Mon-Thu',
        '1 tablet at 6:00',
        '1 tablet in the evening at bedtime',
        '1 comprimido con la comida',
        '1 comprimido mañana',
        'once comprimidos al día',
        '1 inyección cada 15 días',
        '1 drop OD',
        '2x1',
        '1/2 tabs prn',
        'morning 1 noon night 2',
        '1 tablet daily if high blood pressure',
        '2027-12-25',
        '12-01-27',
        '1,000 units daily',
        '11/2 tablets daily',
        '1 tablet daily?',
    ])('what is missing or has two meanings: "%s"', (text) => {
        expect(parseDirections(text)).toBeNull();
    });

    it.each([
        '1 tablet twice a day in the morning',
        '1 tablet tid every 12 hours',
        '1 tablet once daily weekly',
        '1 tablet weekly on Monday and Friday',
        '1 tablet daily for 5 days lifelong',
        '1 tablet for 5 days every month',
        '1 tablet in the morning and 1 puff at night',
        '1 tablet daily for 2 weeks, continue',
        '0-0-0',
        '0 tablets daily',
        '1 tablet every 0 days',
        'do not take 1 tablet daily',
    ])('a contradiction: "%s"', (text) => {
        expect(parseDirections(text)).toBeNull();
    });
});
