import { identifierFor } from 'domain/labels/identify';
import { bundled } from 'server/labels/bundled/bundled';
import { at, MedicineDevice } from 'test/support/medicineDevice';

const WHY = { reasonCode: 'side-effects', reason: 'Short of breath' } as const;

async function onTicagrelor(answer?: typeof WHY) {
    const phone = new MedicineDevice();
    await phone.enter({ name: 'Ticagrelor', strength: '90 mg', ...at('08:00', '20:00') });
    const askWhy = jest.fn().mockResolvedValue(answer);
    phone.cutBacks = { identify: identifierFor(bundled), askWhy };
    return { phone, askWhy };
}

test.each([
    [{ amount: '½' }, 'lessened'],
    [{ strength: '60 mg', changeLater: true, changeFrom: '2027-02-01' }, 'lessened'],
    [{ repeat: 'alternating', alternatingAmounts: ['1', '½'] }, 'lessened'],
    [{ endDate: '2027-01-20' }, 'ended'],
])('the patient’s edit %j asks why it is %s, and keeps the answer', async (typed, how) => {
    const { phone, askWhy } = await onTicagrelor(WHY);
    await phone.on('2027-01-13 12:00').enter(typed);
    expect(askWhy.mock.calls).toEqual([[how]]);
    expect(phone.plan.periods[1].change).toMatchObject(WHY);
});

test('backing out of the question saves nothing', async () => {
    const { phone } = await onTicagrelor();
    expect(
        await phone.on('2027-01-13 12:00').enter({ amount: '½', reason: 'Stent' }),
    ).toBeUndefined();
});

test('neither a correction before the first dose nor a moved time is asked about', async () => {
    const { phone, askWhy } = await onTicagrelor();
    await phone.on('2027-01-11 06:05').enter({ strength: '60 mg' });
    await phone.on('2027-01-13 12:00').enter(at('09:00', '21:00'));
    expect([phone.plan.periods.length, askWhy.mock.calls]).toEqual([3, []]);
});
