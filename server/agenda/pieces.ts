import type { CarePlan } from 'domain/agenda/expand';
import type { MedicinePlan } from 'domain/medicines/plan';
import { addDays } from 'domain/time/calendar';

/*
 * A plan is generated a few items and a few days at a time, so that however large it is, memory
 * stays small and other requests get their turn in between.
 */

const ITEMS_IN_A_PART = 12;
const OCCURRENCES_IN_A_PIECE = 150;

/** Dates, both included. */
export interface Span {
    first: string;
    last: string;
}

export function idsIn({ medicines, tasks }: CarePlan): string[] {
    return [...medicines.map(({ medicine }) => medicine.id), ...tasks.map(({ id }) => id)];
}

function inParts<Item>(items: Item[]): Item[][] {
    return Array.from({ length: Math.ceil(items.length / ITEMS_IN_A_PART) }, (_, part) =>
        items.slice(part * ITEMS_IN_A_PART, (part + 1) * ITEMS_IN_A_PART),
    );
}

export function partsOf({ medicines, tasks, zone }: CarePlan): CarePlan[] {
    return [
        ...inParts(medicines).map((some) => ({ medicines: some, tasks: [], zone })),
        ...inParts(tasks).map((some) => ({ medicines: [], tasks: some, zone })),
    ];
}

function mostDosesInADay({ periods }: MedicinePlan): number {
    return periods
        .flatMap(({ regimen }) => [regimen, ...regimen.steps])
        .reduce((most, { dosing }) => Math.max(most, dosing.slots.length), 1);
}

/** Cuts `whole` into spans that hold about a piece of `part` each, the latest first. */
export function* spansOf(part: CarePlan, whole: Span): Generator<Span> {
    const series = part.tasks.filter(({ repeatRule, earlier }) => repeatRule ?? earlier.length);
    const inADay = part.medicines.reduce((sum, one) => sum + mostDosesInADay(one), series.length);
    const days = Math.ceil(OCCURRENCES_IN_A_PIECE / Math.max(1, inADay));
    for (let { last } = whole; last >= whole.first; last = addDays(last, -days)) {
        const first = addDays(last, 1 - days);
        yield { first: first < whole.first ? whole.first : first, last };
    }
}
