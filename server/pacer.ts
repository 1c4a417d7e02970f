import { SECOND } from 'domain/time/units';

interface Pacer {
    charge: (key: string, amount: number) => void;
    /** How many milliseconds this key has to wait before it goes on. */
    delayOf: (key: string) => number;
}

/** With no other key charged for this long, a key has the process to itself. */
const ALONE_AFTER = 2 * SECOND;

const LONGEST_DELAY = 20 * SECOND;

/** A leaky bucket for each key. One that has the process to itself is not held back. */
export function createPacer(
    { burst, perSecond }: { burst: number; perSecond: number },
    now = () => performance.now(),
): Pacer {
    const timeFor = (amount: number): number => (amount * SECOND) / perSecond;
    const readyAt = new Map<string, number>();
    let latest = { key: '', at: -Infinity };
    let otherChargedAt = -Infinity;

    return {
        charge(key, amount) {
            const at = now();
            if (key !== latest.key) otherChargedAt = latest.at;
            latest = { key, at };
            if (at - otherChargedAt > ALONE_AFTER) return;
            const from = Math.max(readyAt.get(key) ?? -Infinity, at - timeFor(burst));
            readyAt.set(key, Math.min(from + timeFor(amount), at + LONGEST_DELAY));
        },
        delayOf: (key) => Math.max(0, (readyAt.get(key) ?? -Infinity) - now()),
    };
}
