import type { ServerFrame } from 'domain/messages/frames';

/** Without ids, it reads everything again. */
type Renew = (patientIds?: string[]) => Promise<unknown>;

export interface Renewals {
    /** Without an id, everything is out of date. */
    request: (patientId?: string) => void;
    stop: () => void;
}

/** At eight in the morning a whole clinic writes at once, so requests this close share one read. */
const SHORTEST_GAP_MS = 250;

export function patientIn(frame: ServerFrame): string | undefined {
    if ('message' in frame) return frame.message.patientId;
    return 'patientId' in frame ? frame.patientId : undefined;
}

/** An everyday write changes nothing on the Patient List, and the server says when one does. */
export function changesTheList(frame: ServerFrame): boolean {
    return frame.type === 'patient.changed' || 'message' in frame;
}

/**
 * Runs one renewal at a time, and another for all that was requested meanwhile. None is cancelled, so
 * on a slow connection answers keep arriving however often they go out of date.
 */
export function startRenewals(renew: Renew): Renewals {
    const requested = new Set<string | undefined>();
    let running = false;

    async function run(): Promise<void> {
        running = true;
        while (requested.size) {
            const ids = [...requested];
            requested.clear();
            const gap = new Promise((resolve) => setTimeout(resolve, SHORTEST_GAP_MS));
            await Promise.allSettled([
                renew(ids.every((id) => id !== undefined) ? ids : undefined),
                gap,
            ]);
        }
        running = false;
    }
    return {
        request(patientId) {
            requested.add(patientId);
            if (!running) void run();
        },
        stop: () => requested.clear(),
    };
}
