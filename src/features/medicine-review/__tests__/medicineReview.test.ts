import {
    changedSince,
    medicineUse,
    reviewedMedicines,
} from 'domain/medicine-review/medicineReview';
import { revise } from 'domain/medicines/revise';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { departureWords, takenWords } from '../reviewWords';

const now = at('12:00', 29);
const ramipril = prescribe('Ramipril', tablets('5 mg', ['08:00']));

describe('how a medicine was taken', () => {
    const month = Array.from({ length: 30 }, (_, n) => ramipril.dosesOn(day(n))[0]);
    const taken = (dose, how = {}) => ({
        ...dose,
        status: 'done',
        doneAt: dose.dueAt,
        dose: { ...dose.dose, ...how },
    });
    const skipped = (dose, skipReason) => ({ ...dose, status: 'skipped', skipReason });

    it('has a share for 7 and for 30 days, which an extra dose does not raise', () => {
        const usage = medicineUse(
            [
                ...month.slice(0, 25).map((dose) => taken(dose)),
                taken(month[25], { amount: 0.5, plannedAmount: 1 }),
                taken(month[25], { asNeeded: true, extra: true }),
                skipped(month[26], 'side-effects'),
                skipped(month[27], 'ran-out'),
                skipped(month[28], 'ran-out'),
                month[29],
            ],
            day(29),
            now,
        );
        expect(takenWords(usage.week, false)).toEqual(['42%', '3 of 7']);
        expect(takenWords(usage.month, false)).toEqual(['86%', '26 of 30']);
        expect(departureWords(usage)).toEqual([
            '2 skipped: ran out',
            '1 skipped: side effects',
            '1 extra dose',
            '1 of another amount',
        ]);
    });

    it('counts uses, and no share, when it is taken as needed', () => {
        const usage = medicineUse(
            [22, 23, 29].map((n) => taken(month[n], { asNeeded: true })),
            day(29),
            now,
        );
        expect([usage.week, usage.month].map((span) => takenWords(span, true))).toEqual([
            ['2 uses'],
            ['3 uses'],
        ]);
    });

    it('says that none was due, rather than 0%', () => {
        expect(takenWords(medicineUse([], day(29), now).week, false)).toEqual(['None due']);
    });
});

describe('a review', () => {
    const aspirin = prescribe('Aspirin', tablets('75 mg', ['08:00']));
    const review = { medicines: reviewedMedicines([ramipril.plan], now) };
    const changed = (...plans) => [...changedSince(review, plans, now)];

    it('covers the list that it was made on', () => {
        expect(changed(ramipril.plan)).toEqual([]);
    });

    it('does not cover a medicine that was added or deleted since', () => {
        expect(changed(aspirin.plan)).toEqual([ramipril.id, aspirin.id]);
    });

    it('does not cover an older change that arrived afterwards from an offline phone', () => {
        const earlier = at('09:00', 20);
        expect(
            changed(revise(ramipril.plan, { stops: [earlier.toISOString()] }, earlier).plan),
        ).toEqual([ramipril.id]);
    });
});
