import { isPartOf } from 'domain/agenda/doseChecks';
import { at, MedicineDevice, step } from 'test/support/medicineDevice';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-11', '2027-01-12', '2027-01-13'];

let phone: MedicineDevice;
beforeEach(() => {
    phone = new MedicineDevice().on(`${MONDAY} 06:00`);
});

describe('an edit', () => {
    test('from 2.5 mg to 5 mg leaves the three days before at 2.5 mg', async () => {
        await phone.enter({ strength: '2.5 mg' });
        await phone.on(`${WEDNESDAY} 12:00`).enter({ strength: '5 mg' });
        const strengths = phone.occurrences(MONDAY, '2027-01-14').map(({ dose }) => dose?.strength);
        expect(strengths).toEqual(['2.5 mg', '2.5 mg', '2.5 mg', '5 mg']);
    });

    test('corrects the amount of a dose that is still due, but not its time', async () => {
        await phone.enter({ strength: '5 mg', amount: '2' });
        await phone.on(`${MONDAY} 10:00`).enter({ ...at('11:00'), amount: '1' });
        expect(phone.doses(MONDAY)).toEqual(['08:00 1 × 5 mg']);
        await phone.on(`${MONDAY} 10:01`).enter({ strength: '10 mg' });
        expect(phone.doses(MONDAY)).toEqual(['08:00 1 × 5 mg']);
        const isCurrent = phone
            .occurrences(MONDAY, TUESDAY)
            .map((dose) => isPartOf(dose, phone.regimen.dosing));
        expect(isCurrent).toEqual([false, true]);
    });

    test('leaves a dose that was just confirmed at the amount taken', async () => {
        await phone.enter({ amount: '2' });
        phone.on(`${MONDAY} 08:05`).take();
        await phone.on(`${MONDAY} 08:20`).enter({ amount: '1' });
        expect(phone.doses(MONDAY, TUESDAY)).toEqual(['08:00 2', '08:00 1']);
    });

    test('at noon from 16:00 to 17:50 gives one dose and one reminder, at 17:50', async () => {
        await phone.enter(at('16:00'));
        await phone.on(`${MONDAY} 12:00`).enter(at('17:50'));
        expect(phone.doses(MONDAY)).toEqual(['17:50 1']);
        expect(phone.reminders(MONDAY)).toEqual(['17:50']);
    });

    // The editor's rows have no identity, so moving a time and replacing it are the same input.
    test('that moves or replaces 08:00 with 09:00 after it was taken gives no second dose', async () => {
        await phone.enter();
        phone.on(`${MONDAY} 08:02`).take();
        await phone.on(`${MONDAY} 08:30`).enter(at('09:00'));
        expect(phone.doses(MONDAY, TUESDAY)).toEqual(['08:00 1', '09:00 1']);
        expect(phone.statuses(MONDAY)).toEqual(['done']);
    });

    test('that deletes a taken 08:00, and another that adds 09:00, give no second dose', async () => {
        await phone.enter(at('08:00', '20:00'));
        phone.on(`${MONDAY} 08:02`).take();
        await phone.on(`${MONDAY} 08:30`).enter(at('20:00'));
        await phone.on(`${MONDAY} 08:40`).enter(at('09:00', '20:00'), { shorterGap: 'keep' });
        expect(phone.doses(MONDAY)).toEqual(['08:00 1', '20:00 1']);
    });

    test('keeps a dose that was taken early as it was taken', async () => {
        await phone.enter(at('20:00'));
        phone.on(`${MONDAY} 19:15`).take();
        await phone.on(`${MONDAY} 19:30`).enter({ ...at('22:00'), amount: '2' });
        expect(phone.doses(MONDAY, TUESDAY)).toEqual(['20:00 1', '22:00 2']);
    });

    test('to a time that has passed keeps the old time today, with the new amount', async () => {
        await phone.enter(at('16:00'));
        await phone
            .on(`${MONDAY} 12:00`)
            .enter({ ...at('09:00'), amount: '2' }, { shorterGap: 'keep' });
        expect(phone.doses(MONDAY, TUESDAY)).toEqual(['16:00 2', '09:00 2']);
    });

    test.each([
        ['tomorrow', ['08:00 1']],
        ['now', ['08:00 1', '20:00 1']],
    ] as const)('that adds a time asks when it starts: %s', async (addedToday, today) => {
        await phone.enter();
        await phone
            .on(`${MONDAY} 12:00`)
            .enter(at('08:00', '20:00'), { addedToday, shorterGap: 'keep' });
        expect(phone.doses(MONDAY)).toEqual(today);
        expect(phone.doses(TUESDAY)).toEqual(['08:00 1', '20:00 1']);
    });

    test.each([
        ['tomorrow', ['08:00 1', '20:00 1', '20:00 2']],
        ['now', ['08:00 1', '20:00 2', '20:00 2']],
    ] as const)(
        'at noon from two doses to one asks when it starts: %s',
        async (fewerTimes, doses) => {
            await phone.enter(at('08:00', '20:00'));
            await phone
                .on(`${MONDAY} 12:00`)
                .enter({ ...at('20:00'), amount: '2' }, { fewerTimes });
            expect(phone.doses(MONDAY, TUESDAY)).toEqual(doses);
        },
    );

    test('from a later date leaves the days until then alone', async () => {
        await phone.enter();
        await phone.enter({ amount: '2', changeLater: true, changeFrom: WEDNESDAY });
        expect(phone.doses(MONDAY, WEDNESDAY)).toEqual(['08:00 1', '08:00 1', '08:00 2']);
    });

    test('that changes nothing writes nothing', async () => {
        const steps = [step('2027-02-01', { amount: '1/3' })];
        await phone.enter({ amount: '1.1250', repeat: 'interval', every: '2', steps });
        expect(await phone.on(`${TUESDAY} 12:00`).enter()).toEqual([]);
    });
});

describe('a shorter gap', () => {
    test('of one hour, from 23:30 to 00:30, is shown with an offer to leave that dose out', async () => {
        await phone.enter(at('23:30'));
        await phone.on(`${MONDAY} 12:00`).enter(at('00:30'), { shorterGap: 'leaveOut' });

        const [gap, crowded] = phone.asked.shorterGap!;
        expect(gap).toMatchObject({ minutes: 60, usualMinutes: 24 * 60 });
        expect(crowded).toMatchObject([{ date: TUESDAY }]);
        expect(phone.occurrences(MONDAY, WEDNESDAY).map(({ date }) => date)).toEqual([
            MONDAY,
            WEDNESDAY,
        ]);

        await phone.on(`${MONDAY} 13:00`).enter({ amount: '2' });
        expect(phone.doses(TUESDAY)).toEqual([]);
    });

    test('that is undone brings the dose that was left out back', async () => {
        await phone.enter(at('23:30'));
        await phone.on(`${MONDAY} 12:00`).enter(at('00:30'), { shorterGap: 'leaveOut' });
        await phone.on(`${MONDAY} 13:00`).enter(at('23:30'), { shorterGap: 'keep' });
        expect(phone.doses(TUESDAY)).toEqual(['23:30 1']);
    });

    test('by only an hour is shown, with no offer to go without a dose', async () => {
        await phone.enter(at('08:00', '20:00'));
        await phone.on(`${TUESDAY} 12:00`).enter(at('08:00', '19:00'), { shorterGap: 'keep' });
        expect(phone.asked.shorterGap).toMatchObject([{ minutes: 660, usualMinutes: 720 }, []]);
    });

    test('is found when a weekly dose moves to the next day', async () => {
        await phone.enter({ repeat: 'weekdays', weekdays: [1] });
        await phone.on('2027-01-18 12:00').enter({ weekdays: [2] }, { shorterGap: 'leaveOut' });
        expect(phone.asked.shorterGap![0]).toMatchObject({ minutes: 1440, usualMinutes: 10_080 });
        expect(phone.occurrences('2027-01-19', '2027-01-31')).toMatchObject([
            { date: '2027-01-26' },
        ]);
    });

    test('is found at a change that is months away', async () => {
        await phone.enter(at('23:30'));
        const later = { ...at('00:30'), changeLater: true, changeFrom: '2027-06-01' };
        await phone.enter(later, { shorterGap: 'leaveOut' });
        await phone.on('2027-03-01 12:00').enter({ instructions: 'With food' });
        expect(phone.doses('2027-05-31', '2027-06-02')).toEqual(['23:30 1', '00:30 1']);
    });
});

describe('steps planned for later', () => {
    beforeEach(() =>
        phone.enter({
            strength: '2.5 mg',
            steps: [step('2027-01-25', { strength: '2.5 mg', amount: '2' })],
        }),
    );

    test('when kept, follow a moved time and keep their own strength and amount', async () => {
        await phone.enter({ ...at('09:00'), strength: '5 mg' }, { laterSteps: 'keep' });
        expect(phone.doses('2027-01-24', '2027-01-25')).toEqual([
            '09:00 1 × 5 mg',
            '09:00 2 × 2.5 mg',
        ]);
    });

    test('go when the person says so', async () => {
        await phone.enter({ strength: '1.25 mg' }, { laterSteps: 'drop' });
        expect(phone.doses('2027-01-25')).toEqual(['08:00 1 × 1.25 mg']);
    });
});
