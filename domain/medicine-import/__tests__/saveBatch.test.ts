import { randomUUID } from 'node:crypto';

import { bundled } from 'server/labels/bundled/bundled';
import { at, day, MADRID } from 'test/support/agenda';

import { importRows, outcomeOf } from '../importRows';
import { saveBatch } from '../saveBatch';

const LIST = `Ticagrelor 90 mg 1-0-1
Prednisolone 5 mg 8 tablets at noon
Atorvastatin 80 mg 1 nocte`;

async function save(time, { past, isMeant = true }) {
    const medicines = importRows(LIST, bundled, randomUUID).map((row) => ({
        id: row.id,
        draft: outcomeOf(row, day()).draft,
    }));
    const askPastDoses = jest.fn(async () => past);
    const unusualAmount = jest.fn(async () => isMeant);
    const writes = await saveBatch(medicines, {
        zone: MADRID,
        now: at(time),
        askAbout: () => ({ unusualAmount }),
        askPastDoses,
    });
    const count = (type) => writes.filter((write) => write.type === type).length;
    return { writes, count, askPastDoses, unusualAmount };
}

it('asks once about all the doses that have passed, and once about an unusual amount', async () => {
    const { count, askPastDoses, unusualAmount } = await save('15:00', { past: 'taken' });
    expect(askPastDoses.mock.calls).toMatchObject([
        [[{ strength: '90 mg' }, { strength: '5 mg' }]],
    ]);
    expect(unusualAmount).toHaveBeenCalledTimes(1);
    expect(['medicines', 'regimens', 'occurrences'].map(count)).toEqual([3, 3, 2]);
});

it('does not ask when no dose has passed', async () => {
    const { count, askPastDoses } = await save('07:00', {});
    expect(askPastDoses).not.toHaveBeenCalled();
    expect(['medicines', 'occurrences'].map(count)).toEqual([3, 0]);
});

it.each([{ past: undefined }, { past: 'taken', isMeant: false }])(
    'saves none when the person backs out of a question (%j)',
    async (answers) => {
        expect((await save('15:00', answers)).writes).toBeUndefined();
    },
);
