import type { Dosing, Slot } from './regimen';

export const minuteOfDay = ({ time }: { time: string }): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const byTime = (a: Slot, b: Slot): number => minuteOfDay(a) - minuteOfDay(b);

/**
 * Gives each time the id of the nearest former one. Deleting 08:00 and adding 09:00 is then the
 * same as moving it, and cannot give a second dose that day. A further time gets the lowest free
 * id, so two people who add one without knowing of each other add the same dose.
 */
export function identifySlots(times: Omit<Slot, 'id'>[], former: Slot[]): Slot[] {
    const pairs = times
        .flatMap((time) => former.map((slot) => ({ time, slot })))
        .map((pair) => ({
            ...pair,
            apart: Math.abs(minuteOfDay(pair.time) - minuteOfDay(pair.slot)),
        }))
        .sort((a, b) => a.apart - b.apart);

    const slots = new Map<number, Slot>();
    const unmatched = new Set(times);
    for (const { time, slot } of pairs) {
        if (!slots.has(slot.id) && unmatched.delete(time)) {
            slots.set(slot.id, { ...time, id: slot.id });
        }
    }
    let id = 0;
    for (const time of unmatched) {
        while (slots.has(id)) id += 1;
        slots.set(id, { ...time, id });
    }
    return [...slots.values()].sort(byTime);
}

/** Moves the times of `dosing` as they moved from `before` to `after`, unless two would meet. */
export function withMovedTimes(dosing: Dosing, before: Dosing, after: Dosing): Dosing {
    const slots = dosing.slots.map((slot) => {
        const [from, to] = [before, after].map((one) => one.slots.find(({ id }) => id === slot.id));
        return from && to && from.time !== to.time ? { ...slot, time: to.time } : slot;
    });
    const twoMeet = new Set(slots.map(({ time }) => time)).size < slots.length;
    return twoMeet ? dosing : { ...dosing, slots: slots.sort(byTime) };
}
