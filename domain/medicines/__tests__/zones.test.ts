import { at, MedicineDevice } from 'test/support/medicineDevice';

import { moveToZone } from '../zoneMove';

const instants = (phone: MedicineDevice, first: string, last = first) =>
    phone.occurrences(first, last).map(({ dueAt }) => dueAt);

describe('clock changes in Madrid', () => {
    test('every two days at 08:00 is 07:00Z, and then 06:00Z', async () => {
        const phone = new MedicineDevice().on('2027-03-26 06:00');
        await phone.enter({ repeat: 'interval', every: '2' });
        expect(instants(phone, '2027-03-26', '2027-03-29')).toEqual([
            '2027-03-26T07:00:00.000Z',
            '2027-03-28T06:00:00.000Z',
        ]);
    });

    test('02:30 comes once when it is skipped, at 03:30, and once when it is repeated', async () => {
        const phone = new MedicineDevice().on('2027-03-01 01:00');
        await phone.enter(at('02:30'));
        expect(phone.doses('2027-03-28')).toEqual(['03:30 1']);
        expect(instants(phone, '2027-10-31')).toEqual(['2027-10-31T00:30:00.000Z']);
    });
});

describe('travel', () => {
    async function landIn(zone: string, moment: string, ...times: string[]) {
        const phone = new MedicineDevice();
        await phone.enter(at(...times));
        phone.zone = zone;
        return { phone: phone.on(moment), move: moveToZone(phone.plans, zone, phone.now) };
    }

    test('21:00 in Madrid is a choice of 15:00 or 21:00 in New York, with one dose that day', async () => {
        const { phone, move } = await landIn('America/New_York', '2027-01-14 12:00', '21:00');
        const past = instants(phone, '2027-01-11', '2027-01-13');
        expect(phone.doses('2027-01-14')).toEqual(['15:00 1']);
        expect(move.gaps).toMatchObject([{ shortened: null, lengthened: { minutes: 30 * 60 } }]);

        phone.save(...move.writes);
        expect(phone.doses('2027-01-14')).toEqual(['21:00 1']);
        expect(instants(phone, '2027-01-11', '2027-01-13')).toEqual(past);
    });

    test('a dose that was due on home time does not come again on local time', async () => {
        const { phone, move } = await landIn('America/New_York', '2027-01-14 19:00', '21:00');
        phone.save(...move.writes);
        expect(phone.doses('2027-01-14', '2027-01-15')).toEqual(['15:00 1', '21:00 1']);
    });

    test('flying east shows the short gap, and can leave out the dose that it crowds', async () => {
        const { phone, move } = await landIn('Asia/Tokyo', '2027-01-14 10:00', '08:00', '20:00');
        expect(move.gaps).toMatchObject([
            { shortened: { minutes: 4 * 60 }, crowded: [{ slot: 1 }] },
        ]);

        phone.save(...move.writesLeavingOut);
        expect(phone.doses('2027-01-14', '2027-01-15')).toEqual(['16:00 1', '08:00 1', '20:00 1']);
    });
});

test('a paused day that has ended gets no dose when a move westwards brings its date back', async () => {
    const traveller = new MedicineDevice();
    await traveller.enter();
    await traveller.pause({ from: '2027-01-12', resumeOn: '2027-01-13' });
    traveller.on('2027-01-13 02:00').zone = 'America/New_York';
    traveller.save(...moveToZone(traveller.plans, traveller.zone, traveller.now).writes);
    await traveller.enter(at('08:00', '23:00'), { addedToday: 'now', shorterGap: 'keep' });
    expect(traveller.doses('2027-01-12')).toEqual([]);
    expect(traveller.doses('2027-01-13')).toEqual(['08:00 1', '23:00 1']);
});
