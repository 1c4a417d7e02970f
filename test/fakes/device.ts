import { createSimulatedStrap } from 'dev/strap/simulatedStrap';
import { createSignal } from 'src/utils/signal';
import { openSqlite } from 'test/support/store';

import { createFakeNotifier } from './notifier';

/** A phone whose databases are real SQLite in memory, and outlast being closed. */
export function createFakeDevice(serverUrl) {
    const databases = new Map();
    const woken = createSignal();
    const nothing = () => undefined;
    let saved = null;
    let kept = [];
    return {
        serverUrl,
        databases,
        sqlite: {
            async open(name) {
                if (!databases.has(name)) databases.set(name, openSqlite());
                return { ...databases.get(name), close: async () => undefined };
            },
            erase: async (name) => void databases.delete(name),
        },
        credentials: {
            usesCookie: false,
            load: async () => saved,
            save: async (next) => void (saved = next),
            loadKept: async () => kept,
            saveKept: async (next) => void (kept = next),
        },
        onWake: woken.subscribe,
        wake: woken.emit,
        notifier: createFakeNotifier(),
        monitors: [createSimulatedStrap().source],
        workoutRuntime: {
            keepScreenOn: () => nothing,
            keepRunning: () => nothing,
            cue: nothing,
            planCues: nothing,
        },
        photos: { choose: async () => 'cancelled' },
        pictures: { find: async (_, name) => `file:///${name}`, keep: nothing, erase: nothing },
        documents: {
            output: 'sharing',
            prepare: async (html) => ({ html, fileUri: 'file:///a.pdf' }),
            erase: nothing,
        },
    };
}
