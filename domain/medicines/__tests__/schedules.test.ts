import { at, MedicineDevice, step } from 'test/support/medicineDevice';

let phone: MedicineDevice;
beforeEach(() => {
    phone = new MedicineDevice().on('2027-01-11 06:00');
});

const daysWithDoses = (first: string, last: string) =>
    phone.occurrences(first, last).map(({ date }) => Number(date.slice(8)));

describe('schedules', () => {
    test('each set time has its own amount, whatever order they were typed in', async () => {
        const times = [
            { time: '20:00', amount: '1/2' },
            { time: '08:00', amount: '2' },
        ];
        await phone.enter({ times, amountsDiffer: true });
        expect(phone.doses('2027-01-11')).toEqual(['08:00 2', '20:00 0.5']);
    });

    test('00:00 and 01:00 both save', async () => {
        await phone.enter(at('00:00', '01:00'), { pastDoses: 'startWithNext' });
        expect(phone.doses('2027-01-12')).toEqual(['00:00 1', '01:00 1']);
    });

    test('chosen weekdays have doses, and the others none', async () => {
        await phone.enter({ repeat: 'weekdays', weekdays: [3, 7] });
        expect(daysWithDoses('2027-01-11', '2027-01-24')).toEqual([13, 17, 20, 24]);
    });

    test('days on and days off count from the day given, even one before it was entered', async () => {
        await phone.enter({ repeat: 'cycle', daysOn: '3', daysOff: '2', firstDay: '2027-01-09' });
        expect(daysWithDoses('2027-01-01', '2027-01-20')).toEqual([11, 14, 15, 16, 19, 20]);
    });

    test('every third day keeps its rhythm through a change of amount', async () => {
        await phone.enter({ repeat: 'interval', every: '3' });
        await phone.on('2027-01-15 12:00').enter({ amount: '2' });
        expect(daysWithDoses('2027-01-11', '2027-01-21')).toEqual([11, 14, 17, 20]);
    });

    test('a course includes its last day, and is then finished', async () => {
        await phone.enter({ startDate: '2027-01-12', endDate: '2027-01-14' });
        expect(phone.state).toBe('upcoming');
        expect(daysWithDoses('2027-01-01', '2027-01-31')).toEqual([12, 13, 14]);
        expect(phone.on('2027-01-15 00:00').state).toBe('finished');
    });

    test('after 40 mg for three days, day four has only 30 mg', async () => {
        await phone.enter({
            strength: '40 mg',
            steps: [step('2027-01-14', { strength: '30 mg' })],
        });
        expect(phone.doses('2027-01-13', '2027-01-14')).toEqual([
            '08:00 1 × 40 mg',
            '08:00 1 × 30 mg',
        ]);
    });

    test('a medicine taken when needed has no doses to miss', async () => {
        await phone.enter({ whenNeeded: true, dailyMax: '3', minGap: '1,5' });
        expect(phone.regimen.dosing.asNeeded).toEqual({
            amount: 1,
            dailyMax: 3,
            minGapMinutes: 90,
        });
        expect(phone.doses('2027-01-11', '2027-02-11')).toEqual([]);
    });

    test('another treatment has times, and neither strength nor amount', async () => {
        await phone.enter({ kind: 'otherTreatment', strength: '5 mg', amount: 'not a number' });
        const [{ dose }] = phone.occurrences('2027-01-11');
        expect(dose).toMatchObject({ kind: 'otherTreatment', amount: null, strength: '' });
    });
});

describe('a medicine added at 15:00', () => {
    test.each([
        ['taken', ['done', 'scheduled']],
        ['notTaken', ['missed', 'scheduled']],
        ['startWithNext', ['scheduled']],
    ] as const)(
        'with the answer %s gives %j today, and nothing on earlier days',
        async (pastDoses, statuses) => {
            const typed = { ...at('08:00', '20:00'), startDate: '2026-12-01' };
            await phone.on('2027-01-11 15:00').enter(typed, { pastDoses });
            expect(phone.statuses('2026-12-01', '2027-01-11')).toEqual(statuses);
        },
    );

    test('is not saved when the person goes back from the question', async () => {
        await phone.on('2027-01-11 15:00').enter({}, { pastDoses: undefined });
        expect(phone.existing.size).toBe(0);
    });
});

describe('pausing and stopping', () => {
    const steps = () => [step('2027-01-25', { amount: '2' }), step('2027-02-08', { amount: '3' })];

    test('five days of pause have no reminders or misses, then it resumes with its history', async () => {
        await phone.enter();
        phone.on('2027-01-11 08:05').take();
        phone.on('2027-01-12 07:00');
        await phone.pause({ from: '2027-01-12', resumeOn: '2027-01-17' });

        expect(phone.state).toBe('paused');
        expect(phone.reminders('2027-01-12', '2027-01-16')).toEqual([]);
        expect(phone.on('2027-01-17 07:00').state).toBe('taking');
        expect(phone.statuses('2027-01-11', '2027-01-17')).toEqual(['done', 'scheduled']);
    });

    test('a pause holds through a step and an edit inside it', async () => {
        await phone.enter({ steps: steps() });
        await phone.pause({ from: '2027-01-20', resumeOn: '2027-01-28' });
        await phone.on('2027-01-22 12:00').enter({ instructions: 'With food' });
        expect(phone.doses('2027-01-19', '2027-01-28')).toEqual(['08:00 1', '08:00 2']);
    });

    test('planning a pause does not bring forward a time that was to start tomorrow', async () => {
        await phone.enter();
        await phone
            .on('2027-01-11 12:00')
            .enter(at('08:00', '20:00'), { addedToday: 'tomorrow', shorterGap: 'keep' });
        await phone.pause({ from: '2027-01-20', resumeOn: null });
        expect(phone.doses('2027-01-11')).toEqual(['08:00 1']);
    });

    test('resuming at noon brings back the evening dose, and not the morning’s', async () => {
        await phone.enter(at('08:00', '20:00'));
        await phone.pause({ from: '2027-01-11', resumeOn: null });
        await phone.on('2027-01-14 12:00').pause(null);
        expect(phone.doses('2027-01-11', '2027-01-14')).toEqual(['20:00 1']);
    });

    test('resuming shows the short gap left by a time that was moved during the pause', async () => {
        await phone.enter(at('23:30'));
        await phone.on('2027-01-11 23:40').pause({ from: '2027-01-11', resumeOn: null });
        await phone.enter(at('00:30'));
        await phone.pause(null, { shorterGap: 'leaveOut' });
        expect(phone.asked.shorterGap![0]).toMatchObject({ minutes: 60, usualMinutes: 1440 });
        expect(phone.doses('2027-01-12')).toEqual([]);
    });

    test('a stop on day 10 cancels the steps of days 15 and 29, even after a restart', async () => {
        await phone.enter({ steps: steps() });
        phone.on('2027-01-20 12:00').stop();
        expect(phone.doses('2027-01-21', '2027-03-31')).toEqual([]);

        await phone.on('2027-01-24 12:00').enter();
        expect(phone.doses('2027-01-21', '2027-01-25')).toEqual(['08:00 1']);
    });

    test.each([
        ['08:35', 'due'],
        ['10:01', 'withdrawn'],
    ])('an 08:00 dose that is paused at 08:30 and resumed at %s is %s', async (time, status) => {
        await phone.enter();
        await phone.on('2027-01-11 08:30').pause({ from: '2027-01-11', resumeOn: null });
        await phone.on(`2027-01-11 ${time}`).pause(null);
        expect(phone.statuses('2027-01-11')).toEqual([status]);
    });

    test('a dose that is still due when its medicine is stopped is neither asked for nor missed', async () => {
        await phone.enter();
        phone.on('2027-01-12 08:30').stop();
        expect(phone.on('2027-01-13 12:00').statuses('2027-01-11', '2027-01-13')).toEqual([
            'missed',
            'withdrawn',
        ]);
    });
});
