import { SECOND } from 'domain/time/units';
import { watchRecording } from 'domain/training/episodes';
import { beginSession, type LiveSession } from 'domain/training/liveSession';
import { type SampleLog, samplesSince } from 'domain/training/sampleLog';
import type { Sample } from 'domain/training/samples';
import type { DeviceValues } from 'src/store/deviceValues';
import { createQueue } from 'src/utils/queue';

const HEAD = 'training-session';
const pageName = (index: number): string => `training-samples-${index}`;

/** Events come at least once a second, so a killed app loses less than five. */
const INTERVAL = 3 * SECOND;

interface Head {
    at: number;
    /** Version 1.0.0 kept no watch. */
    session: Omit<LiveSession, 'log' | 'watch'> & Partial<Pick<LiveSession, 'watch'>>;
    fullPageCount: number;
    lastPage: readonly Sample[];
}

/** A copy of the running session, on this device alone. */
interface Checkpoints {
    read: () => Promise<{ session: LiveSession; checkpointAt: number } | null>;
    isDue: (session: LiveSession | null) => boolean;
    /** `null` removes the copy. */
    write: (session: LiveSession | null, at: number) => Promise<void>;
}

/** Whether wiping the device would lose a session that has not been saved. */
export async function holdsUnsavedSession(values: DeviceValues): Promise<boolean> {
    return (await values.get(HEAD)) !== null;
}

/** What an older checkpoint lacks is as in a new session, and its samples are searched for episodes. */
function restore({ session }: Head, log: SampleLog): LiveSession {
    const watch = session.watch ?? watchRecording(samplesSince(log, 0), session.zone);
    return { ...beginSession(session, session.startedAt), ...session, watch, log };
}

function hasMovedOn(kept: LiveSession, session: LiveSession): boolean {
    // The clock stands still in a pause, but an episode can begin there.
    const hasChanged = session.status !== kept.status || session.watch.alarm !== kept.watch.alarm;
    return hasChanged || session.activeMs - kept.activeMs >= INTERVAL;
}

/** Each full page of samples is written once, and before the head that counts it. */
export function openCheckpoints(values: DeviceValues): Checkpoints {
    const inTurn = createQueue();
    let pagesKept = 0;
    let last: LiveSession | null = null;

    async function keep({ log, ...session }: LiveSession, at: number): Promise<void> {
        for (; pagesKept < log.fullPages.length; pagesKept += 1) {
            await values.set(pageName(pagesKept), log.fullPages[pagesKept]);
        }
        const head: Head = { at, session, fullPageCount: pagesKept, lastPage: log.lastPage };
        await values.set(HEAD, head);
    }

    async function erase(): Promise<void> {
        const pages = Array.from({ length: pagesKept }, (_, index) => pageName(index));
        pagesKept = 0;
        for (const name of [HEAD, ...pages]) await values.set(name, null);
    }

    return {
        read: async () => {
            const head = await values.get<Head>(HEAD);
            if (!head) return null;
            const fullPages = [];
            for (pagesKept = 0; pagesKept < head.fullPageCount; pagesKept += 1) {
                fullPages.push((await values.get<Sample[]>(pageName(pagesKept))) ?? []);
            }
            const log = { fullPages, lastPage: head.lastPage };
            return { session: restore(head, log), checkpointAt: head.at };
        },
        isDue: (session) => (session && last ? hasMovedOn(last, session) : session !== last),
        write: (session, at) => {
            last = session;
            return inTurn(() => (session ? keep(session, at) : erase()));
        },
    };
}
