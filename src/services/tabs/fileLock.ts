import { createSignal, type Subscribe } from 'src/utils/signal';

/** A browser lets only one tab at a time open SQLite's files, which hold a patient's folder. */
export interface FileLock {
    /** Whether this tab may open them. If not, it joins the queue. */
    acquire: () => Promise<boolean>;
    /** This tab has reached the front of that queue. */
    onAcquired: Subscribe;
    /** Asks the tab that has the files to let go. */
    takeOver: () => void;
    hasFiles: () => Promise<boolean>;
}

const LOCK = 'mendbeat-database';

async function hasFiles(): Promise<boolean> {
    const root: unknown = await navigator.storage.getDirectory();
    return !(await (root as { keys: () => AsyncIterator<string> }).keys().next()).done;
}

export function createFileLock(): FileLock {
    const requests = new BroadcastChannel(LOCK);
    const acquired = createSignal();
    let held = false;
    let asked: Promise<void> | undefined;

    function holdUntilUnload(announce: () => void): Promise<never> {
        held = true;
        // Only unloading the page makes SQLite's worker let go of its files.
        requests.onmessage = () => location.reload();
        announce();
        return new Promise(() => undefined);
    }

    function ask(answered: () => void): void {
        void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
            if (lock) return holdUntilUnload(answered);
            answered();
            return navigator.locks.request(LOCK, () => holdUntilUnload(acquired.emit));
        });
    }

    return {
        acquire: () => (asked ??= new Promise(ask)).then(() => held),
        onAcquired: acquired.subscribe,
        takeOver: () => requests.postMessage('let go'),
        hasFiles,
    };
}
