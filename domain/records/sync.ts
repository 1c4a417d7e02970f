import type { FieldError } from 'domain/input/fieldError';

import type { Change } from './registry';

/** A device fills a request up to either figure; the server's limits lie above both. */
export const SYNC_BATCH = { changes: 1000, characters: 900_000 } as const;

export interface SentChange extends Change {
    /** Given back after the server restored a backup, so it keeps the authors it had. */
    restored?: boolean;
}

export interface SyncRequest {
    /** The `until` of the last reply: the server's time in microseconds. 0 asks for everything. */
    since: number;
    /** The `epoch` of the last reply. If the server's differs, it answers with nothing else. */
    epoch?: string;
    changes: SentChange[];
    /**
     * Sends and asks for records as they are stored, in this format. Release 1.0.0 has `true` here,
     * so its server refuses this request too, and stores nothing that it would not understand.
     */
    asStored: { format: number };
    /** The app has met a record that it cannot read. It holds its writes back until it can. */
    stalled?: boolean;
    /** A phone's own id. A browser has none. */
    phoneId?: string;
    /** The phone's reminders follow everything up to `since`. */
    remindersPlanned?: boolean;
}

/** A change that the server will not store, and why, in words fit to show. */
export interface Rejection extends FieldError {
    type: string;
    id: string;
    field?: string;
}

export interface SyncReply {
    /**
     * Everything written since `since`, less what this request stored exactly as sent, plus the
     * server's version of each sent change that lost, was altered or was rejected.
     */
    changes: Change[];
    rejected: Rejection[];
    until: number;
    /** Ask again from `until`: there is another page. */
    more: boolean;
    /** Changes when a backup has been restored. */
    epoch: string;
    /** Lets a device correct its own clock. */
    serverTime: string;
    format: number;
}
