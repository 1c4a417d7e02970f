import { randomUUID } from 'node:crypto';

import { confirm, skip } from 'domain/agenda/commands';
import { allergyListOf } from 'domain/allergies/allergies';
import { identifierFor } from 'domain/labels/identify';
import { cardMedicines } from 'domain/medicine-card/medicineCard';
import { pauseFields } from 'domain/medicines/pauses';
import { bundled } from 'server/labels/bundled/bundled';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';
import { openTestStore } from 'test/support/store';

import { cardGroups, cardWords } from '../cardWords';
import { readLastTakenOfEach } from '../readLastTaken';

const now = at('12:00', 1);
const profile = { displayName: 'Ana', birthYear: 1950, eventDate: '2027-01-02', timeZone: MADRID };
const daily = tablets('', ['08:00']);

function cardOf(prescribed, lastTaken = {}) {
    const medicines = cardMedicines(
        prescribed.map(({ plan }) => plan),
        identifierFor(bundled),
        now,
    );
    return cardWords({ profile, allergies: allergyListOf([]), medicines, lastTaken }, now);
}

it('puts clot medicines first, by brand too, and holds nothing that is over or is no medicine', () => {
    const card = cardOf([
        ...['Bisoprolol', 'Xarelto', 'Atorvastatin', 'Brilinta'].map((name) =>
            prescribe(name, daily),
        ),
        prescribe('Aspirin', daily, { stops: [at('09:00').toISOString()] }),
        prescribe('Amoxicillin', daily, { endDate: day() }),
        prescribe('Stockings', daily, { kind: 'otherTreatment' }),
    ]);
    expect(
        cardGroups(card).map(({ title, lines }) => [title, ...lines.map((line) => line.title)]),
    ).toEqual([
        ['Clot medicines', 'Brilinta', 'Xarelto'],
        ['Other medicines', 'Atorvastatin', 'Bisoprolol'],
    ]);
});

it('never lets unrecorded allergies read as none', () => {
    expect(cardOf([]).allergies).toBe('Allergies: not recorded');
});

it('gives dates, which stay true on paper', () => {
    const pauses = pauseFields([
        { from: day(1), resumeOn: day(2) },
        { from: day(9), resumeOn: null },
    ]);
    const fortnightly = {
        ...daily,
        unit: 'injection',
        repeat: { kind: 'interval', every: 14, firstDay: day() },
    };
    const inTurn = {
        ...tablets('', ['18:00'], null),
        repeat: { kind: 'alternating', amounts: [1, 2], firstDay: day() },
    };
    const { medicines } = cardOf([
        prescribe('Clopidogrel', daily, pauses),
        prescribe('Warfarin', inTurn),
        prescribe('Evolocumab', fortnightly),
    ]);
    expect(medicines).toMatchObject([
        { status: 'Paused. Starts again 13 Jan 2027', outlook: ['Pauses from 20 Jan 2027'] },
        { outlook: ['Next dose 12 Jan 2027: 2 tablets'] },
        { outlook: ['Next dose 25 Jan 2027: 1 injection'] },
    ]);
});

describe('the last dose taken', () => {
    const ticagrelor = prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));
    const [morning, evening] = ticagrelor.dosesOn(day());

    async function lastTakenAfter(...writes) {
        const id = randomUUID();
        const records = (await openTestStore({ id, role: 'patient' })).folder(id);
        await records.save(...writes);
        const taken = await readLastTakenOfEach(records, [ticagrelor.id], at('23:00'));
        return cardOf([ticagrelor], taken).medicines[0].lastTaken;
    }

    it('is found behind a month of skips', async () => {
        const skips = Array.from({ length: 30 }, (_, n) => ticagrelor.dosesOn(day(n + 1)))
            .flat()
            .map((dose) => skip(dose, 'ran-out'));
        expect(await lastTakenAfter(confirm(morning, at('08:05')), ...skips)).toBe(
            '11 Jan 2027, 08:05 (1 tablet)',
        );
        expect(await lastTakenAfter(...skips)).toBeNull();
    });

    it('goes by when it was taken, not by when it was due', async () => {
        const half = { ...morning, dose: { ...morning.dose, amount: 0.5, plannedAmount: 1 } };
        expect(
            await lastTakenAfter(confirm(evening, at('19:30')), confirm(half, at('22:10'))),
        ).toBe('11 Jan 2027, 22:10 (½ tablet)');
    });

    it('takes one read for all the medicines that are taken daily', async () => {
        const log = ['a', 'b'].flatMap((taskId) =>
            ['08:00', '21:00', '14:00'].map((time) => ({ taskId, doneAt: at(time).toISOString() })),
        );
        const list = jest.fn().mockResolvedValue(log);
        const taken = await readLastTakenOfEach({ list } as never, ['a', 'b'], at('23:00'));
        expect(taken).toEqual({ a: log[1], b: log[4] });
        expect(list).toHaveBeenCalledTimes(1);
    });
});
