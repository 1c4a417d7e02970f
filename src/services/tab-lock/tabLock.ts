import { createObservable, type Observable } from 'src/utils/signal';

/** A browser lets only one tab open SQLite, so the portal runs in one tab at a time. */
export interface TabLock {
    holder: Observable<'unknown' | 'this-tab' | 'another-tab'>;
    takeOver: () => void;
}

const LOCK = 'mendbeat-database';

export function createTabLock(): TabLock {
    const holder = createObservable<ReturnType<TabLock['holder']['current']>>('unknown');
    const requests = new BroadcastChannel(LOCK);

    const holdUntilUnload = (): Promise<never> => {
        holder.set('this-tab');
        // Only unloading the page makes SQLite's worker let go of its files.
        requests.onmessage = () => location.reload();
        return new Promise(() => undefined);
    };

    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilUnload();
        holder.set('another-tab');
        return navigator.locks.request(LOCK, holdUntilUnload);
    });

    return { holder, takeOver: () => requests.postMessage('let go') };
}
