import { episodesToStore } from 'domain/training/finish';
import type { Recovery } from 'domain/training/recovery';
import type { FolderRecords } from 'src/store/store';
import type { Unsubscribe } from 'src/utils/signal';

import type { Machine } from './runMachine';
import { updateSession } from './sessionStore';

/** Adds what the minute after Stop finds to the saved session: at each warning, and when it ends. */
export function saveRecovery({ state, send }: Machine, records: FolderRecords): Unsubscribe {
    function save(recovery: Recovery): void {
        const { session, atStop, watch } = recovery;
        const reading = recovery.status === 'measured' && { atStop, after: recovery.after };
        if (!reading && watch.episodes === session.watch.episodes) return;
        const found = {
            episodes: episodesToStore(recovery),
            ...(reading && { recovery: reading }),
        };
        // The summary shows the reading only once it is stored.
        updateSession(records, session.id, found).catch(() => send({ type: 'missRecovery' }));
    }

    let latest = state.current().recovery;
    return state.subscribe(({ recovery }) => {
        const before = latest;
        latest = recovery;
        if (before?.status !== 'measuring') return;
        const isOver = recovery?.status !== 'measuring';
        if (isOver || recovery.watch.alarm !== before.watch.alarm) save(recovery ?? before);
    });
}
