import { MINUTE, SECOND } from 'domain/time/units';
import type { Unsubscribe } from 'src/utils/signal';

/** Notices a browser that has been left alone. Time with the tab closed or asleep counts too. */
export interface IdleWatch {
    hasLapsed: () => boolean;
    start: (onLapse: () => void) => Unsubscribe;
    /** Lets whoever signs in next start afresh. */
    forget: () => void;
}

const IDLE_LIMIT = 30 * MINUTE;
const CHECK_EVERY = 5 * SECOND;
const LAST_USED = 'mendbeat-last-used';
const SIGNS_OF_USE = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

function hasLapsed(): boolean {
    return Date.now() - Number(localStorage.getItem(LAST_USED) ?? Infinity) >= IDLE_LIMIT;
}

export const idleWatch: IdleWatch = {
    hasLapsed,
    start: (onLapse) => {
        const listening = new AbortController();
        // The touch that wakes a sleeping computer comes before any timer, and must not count.
        const noteUse = (): void =>
            hasLapsed() ? onLapse() : localStorage.setItem(LAST_USED, String(Date.now()));

        const options = { capture: true, passive: true, signal: listening.signal };
        for (const sign of SIGNS_OF_USE) addEventListener(sign, noteUse, options);
        const timer = setInterval(() => hasLapsed() && onLapse(), CHECK_EVERY);
        noteUse();
        return () => {
            listening.abort();
            clearInterval(timer);
        };
    },
    forget: () => localStorage.removeItem(LAST_USED),
};
