import { encodeError } from 'domain/input/fieldError';
import {
    FormatMismatch,
    isOutdated,
    type Outdated,
    RECORD_FORMAT,
    whichIsOutdated,
} from 'domain/records/format';
import { HOUR, MINUTE } from 'domain/time/units';
import { RequestFailure } from 'src/api/requestFailure';
import type { Socket } from 'src/api/socket';
import { backoff } from 'src/utils/backoff';
import { createQueue } from 'src/utils/queue';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import { StorageFailure } from '../database';
import { NO_ACCESS } from '../outbox';
import type { Store } from '../store';
import type { SendSync } from './syncFolder';

export interface SyncState {
    /** Why the last attempt failed. It will be tried again. */
    problem: 'offline' | 'server' | 'storage' | Outdated | null;
    /** The last success since the app started, by the device's clock. */
    syncedAt: string | null;
    /** As of the last success. */
    clockIsWrong?: boolean;
}

export interface Sync {
    state: Observable<SyncState>;
    /** Keeps a patient's folder current, and in a professional's memory, until told to stop. */
    watch: (patientId: string, onDenied: () => void) => Unsubscribe;
    /** Resolves after one attempt. How that went is in `state`. */
    now: () => Promise<void>;
    /**
     * Says whether this phone's reminders follow all that its store holds. The server counts a
     * change as delivered only then. Resolves once it has been told, if it was waiting to hear.
     */
    setRemindersPlanned: (planned: boolean) => Promise<void>;
    stop: () => void;
}

/** The socket announces changes. This is for a network that lets no socket through. */
const POLL_EVERY = 5 * MINUTE;

/** Beyond this the date is wrong, or morning and evening are swapped. */
const MOST_CLOCK_ERROR = 6 * HOUR;

function problemOf(error: unknown): SyncState['problem'] {
    if (error instanceof FormatMismatch) return error.outdated;
    if (error instanceof StorageFailure) return 'storage';
    return error instanceof RequestFailure && error.offline ? 'offline' : 'server';
}

/** Decides when each folder syncs: after a write, on the socket's word, and again after a failure. */
export function startSync(store: Store, socket: Socket, send: SendSync, phoneId?: string): Sync {
    const { owner, replica } = store;
    const state = createObservable<SyncState>({ problem: null, syncedAt: null });
    const watchers = new Set<{ patientId: string; onDenied: () => void }>();
    const due = new Set<string>();
    const inTurn = createQueue();
    let nextPass: Promise<void> | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let stopped = false;
    let socketMismatch: Outdated | null = null;
    let remindersPlanned = false;
    let owesReceipt = false;

    const sendWithReceipt: SendSync = (patientId, body) => {
        if (!phoneId) return send(patientId, body);
        // A pull that brings a care team's change is always followed by a request without writes.
        owesReceipt = !remindersPlanned && (owesReceipt || !body.changes.length);
        return send(patientId, { ...body, phoneId, remindersPlanned });
    };

    const watched = (): string[] =>
        owner.role === 'patient' ? [owner.id] : [...watchers].map(({ patientId }) => patientId);

    function deny(patientId: string): void {
        for (const watcher of watchers) {
            if (watcher.patientId === patientId && watchers.delete(watcher)) watcher.onDenied();
        }
    }

    async function syncOne(patientId: string, hasWrites: boolean): Promise<void> {
        try {
            if (hasWrites || watched().includes(patientId)) {
                await replica.sync(patientId, sendWithReceipt);
            }
        } catch (error) {
            // No one is denied their own folder: that 403 is from something on the way.
            const denied = error instanceof RequestFailure && error.status === 403;
            if (!denied || patientId === owner.id) throw error;
            deny(patientId);
            const reason = encodeError({ code: NO_ACCESS, message: error.message });
            await replica.refuseWaiting(patientId, reason);
        } finally {
            if (!watched().includes(patientId)) await replica.evict(patientId);
        }
    }

    async function pass(): Promise<void> {
        nextPass = undefined;
        let problem: SyncState['problem'] = socketMismatch;
        const note = (error: unknown): void => void (problem = problemOf(error));

        const withWrites =
            owner.role === 'patient' ? [owner.id] : ((await replica.waiting().catch(note)) ?? []);
        const folders = new Set([...due, ...withWrites]);
        due.clear();
        for (const patientId of folders) {
            if (!stopped) await syncOne(patientId, withWrites.includes(patientId)).catch(note);
        }
        if (stopped) return;

        failures = problem ? failures + 1 : 0;
        clearTimeout(timer);
        const wait = problem && !isOutdated(problem) ? backoff(failures) : POLL_EVERY;
        timer = setTimeout(() => void request(watched()), wait);
        const success = {
            syncedAt: new Date().toISOString(),
            clockIsWrong: Math.abs(store.clockError()) > MOST_CLOCK_ERROR,
        };
        state.set({ ...(problem ? state.current() : success), problem });
    }

    /** Starts a pass at once. All that is asked for during a pass is batched into one more. */
    function request(patientIds: string[]): Promise<void> {
        if (stopped) return Promise.resolve();
        patientIds.forEach((patientId) => due.add(patientId));
        return (nextPass ??= inTurn(pass));
    }

    const subscriptions = [
        store.onChange(({ cause, patientId }) => {
            if (cause === 'queued') void request([patientId]);
        }),
        socket.onFrame((frame) => {
            if (frame.type === 'ready' || frame.type === 'format.refused') {
                const { format: server = RECORD_FORMAT } = frame;
                socketMismatch = whichIsOutdated({ app: RECORD_FORMAT, server });
                void request(watched());
            }
            if (!('patientId' in frame) || !watched().includes(frame.patientId)) return;
            if (frame.type === 'link.revoked' && frame.professionalId === owner.id) {
                deny(frame.patientId);
            }
            void request([frame.patientId]);
        }),
    ];
    void request(watched());

    return {
        state,
        watch: (patientId, onDenied) => {
            const watcher = { patientId, onDenied };
            watchers.add(watcher);
            void request([patientId]);
            return () => {
                watchers.delete(watcher);
                void request([patientId]);
            };
        },
        now: () => request(watched()),
        setRemindersPlanned: async (planned) => {
            remindersPlanned = planned;
            if (planned && owesReceipt) await request(watched());
        },
        stop: () => {
            stopped = true;
            clearTimeout(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}
