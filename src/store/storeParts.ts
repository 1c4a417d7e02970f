import type { Actor } from 'domain/records/recordType';
import type { TypeName } from 'domain/records/registry';
import type { Signal } from 'src/utils/signal';

import type { Database } from './database';
import type { ServerClock } from './serverClock';

/** Records of these types, or their places in the outbox, have changed. */
export interface StoreEvent {
    patientId: string;
    types: readonly TypeName[];
    /** `queued`: a sync is needed. `sent`: only the outbox has changed. */
    cause: 'queued' | 'sent' | 'replaced';
}

/** What the parts of a store share. */
export interface StoreParts {
    database: Database;
    owner: Actor;
    serverClock: ServerClock;
    changed: Signal<StoreEvent>;
}
