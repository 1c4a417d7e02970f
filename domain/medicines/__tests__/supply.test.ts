import { undo } from 'domain/agenda/commands';
import { datesFrom } from 'domain/time/calendar';
import { at, MEDICINE_ID, MedicineDevice, step } from 'test/support/medicineDevice';

import {
    addToSupply,
    countSupply,
    expiryOf,
    isOfFormerPack,
    nextPack,
    supplyForm,
    supplyOutlook,
    takenAfter,
} from '../supply';

async function counted(count: number, typed = {}) {
    const phone = new MedicineDevice().on('2027-01-11 06:00');
    await phone.enter(typed);
    phone.save(countSupply(MEDICINE_ID, count, phone.now));
    return phone;
}

function outlook(phone: MedicineDevice) {
    const [[supply], recentLog] = [phone.list('supplies'), phone.list('occurrences')];
    const taken = takenAfter(supply.countedAt, recentLog);
    return supplyOutlook(phone.plan, { supply, taken, recentLog }, phone.now);
}
const getMore = (phone: MedicineDevice, added: number) =>
    phone.save(addToSupply(phone.list('supplies')[0], phone.list('occurrences'), added, phone.now));

test('a dose confirmed twice, and on two devices, is one record and lowers the supply once', async () => {
    const phone = await counted(30);
    const tablet = new MedicineDevice('patient', phone.actor.id);
    phone.syncWith(tablet);
    phone.on('2027-01-11 08:01').take();
    phone.on('2027-01-11 08:02').take();
    tablet.on('2027-01-11 08:03').take();
    phone.syncWith(tablet);

    expect(phone.list('occurrences')).toHaveLength(1);
    expect(outlook(phone).left).toBe(29);
});

test('of three doses taken and one undone, two are done and one tablet is back', async () => {
    const phone = await counted(30, at('08:00', '14:00', '20:00'));
    ['08:00', '14:00', '20:00'].forEach((time, place) =>
        phone.on(`2027-01-11 ${time}`).take(place),
    );
    phone.save(undo(phone.occurrences('2027-01-11')[2]));

    expect(phone.statuses('2027-01-11')).toEqual(['done', 'done', 'due']);
    expect(outlook(phone).left).toBe(28);
});

test('the days left follow a planned step, and the refill falls a week before the end', async () => {
    const phone = await counted(10, { amount: '½', steps: [step('2027-01-21', { amount: '1' })] });
    expect(outlook(phone)).toEqual({
        left: 10,
        runsOut: { date: '2027-01-26', inDays: 15, refillOn: '2027-01-19' },
        refillDue: false,
    });
});

test('taking today’s dose does not move the day on which the supply runs out', async () => {
    const phone = await counted(7);
    const before = outlook(phone);
    phone.on('2027-01-11 08:00').take();
    expect(outlook(phone)).toEqual({ ...before, left: 6, refillDue: true });
});

test('a supply that lasts to the end of its course needs no refill', async () => {
    const phone = await counted(21, { ...at('08:00', '14:00', '20:00'), endDate: '2027-01-17' });
    expect(outlook(phone)).toEqual({ left: 21, runsOut: null, refillDue: false });
});

test('a spray runs low when less than a day’s maximum is left', async () => {
    const spray = { whenNeeded: true, amount: '2', dailyMax: '3' };
    expect(outlook(await counted(6, spray)).refillDue).toBe(false);
    expect(outlook(await counted(5, spray)).refillDue).toBe(true);
});

test('getting more adds to what is left, and a recent dose can still be undone', async () => {
    const phone = await counted(60);
    for (const date of datesFrom('2027-01-11', '2027-03-01')) phone.on(`${date} 08:00`).take();
    getMore(phone, 28);
    expect(outlook(phone).left).toBe(38);

    phone.save(undo(phone.occurrences('2027-03-01')[0]));
    expect(outlook(phone).left).toBe(39);
});

test('doses taken after the count reached zero are not owed by the next pack', async () => {
    const phone = await counted(1);
    for (const date of datesFrom('2027-01-11', '2027-01-14')) phone.on(`${date} 08:00`).take();
    getMore(phone, 28);
    expect(outlook(phone).left).toBe(28);
});

test('a count of one strength is not taken for a count of the next', async () => {
    const steps = [step('2027-01-25', { strength: '5 mg' })];
    const phone = await counted(56, { strength: '2.5 mg', steps });
    const isStale = () => isOfFormerPack(phone.plan, phone.list('supplies')[0], phone.now);
    expect([nextPack(phone.regimen)?.from, isStale()]).toEqual(['2027-01-25', false]);
    phone.on('2027-01-25 07:00');
    expect([nextPack(phone.regimen), isStale()]).toEqual([undefined, true]);
    phone.save(countSupply(MEDICINE_ID, 28, phone.now));
    expect(isStale()).toBe(false);
});

test('a count may be typed with its unit, but not in packs', () => {
    expect(supplyForm('tablet').parse({ count: '28 Tablets', expiresOn: '' })).toEqual({
        count: 28,
        expiresOn: null,
    });
    expect(supplyForm('tablet').safeParse({ count: '2 packs', expiresOn: '' }).success).toBe(false);
});

test('a spray with 150 puffs left is to be replaced from four weeks before it expires', async () => {
    const phone = await counted(0, { whenNeeded: true });
    phone.save(countSupply(MEDICINE_ID, 150, phone.now, '2027-02-09'));
    const due = (today: string) => expiryOf(phone.list('supplies')[0], today)?.replaceDue;
    expect(['2027-01-11', '2027-01-12', '2027-03-01'].map(due)).toEqual([false, true, true]);
});
