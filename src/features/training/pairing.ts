import { isRecording } from 'domain/training/machine';
import type { Monitor } from 'domain/training/monitor';
import type { MonitorSource } from 'src/services/monitor/monitorSource';
import type { DeviceValues } from 'src/store/deviceValues';
import type { Unsubscribe } from 'src/utils/signal';

import type { Machine } from './runMachine';

const REMEMBERED = 'training-monitor';

/** Which monitor is the patient's. */
export interface Pairing {
    recall: () => Promise<void>;
    /** Connects, so that the patient can tell from its reading whether it is theirs. */
    choose: (monitor: Monitor) => void;
    confirm: () => Promise<void>;
    /** Lets go of a monitor that was chosen and not confirmed. */
    reject: () => void;
    forget: () => Promise<void>;
    /** Needs a tap, since a browser may want the monitor picked from its list again. */
    reconnect: () => void;
    /** Stays connected outside a session, for a screen that shows the monitor. */
    watch: () => Unsubscribe;
}

export function createPairing(
    { state, send }: Machine,
    sources: MonitorSource[],
    values: DeviceValues,
): Pairing {
    let remembered: Monitor | null = null;
    let watchers = 0;

    const returnToRemembered = (): void =>
        send(remembered ? { type: 'recall', monitor: remembered } : { type: 'forget' });

    function choose({ sourceId, id, name }: Monitor): void {
        send({ type: 'choose', monitor: { sourceId, id, name } });
    }

    function reconnect(): void {
        const { link } = state.current();
        if (link?.fault !== 'notChosen') return send({ type: 'connect' });
        const source = sources.find(({ id }) => id === link.monitor.sourceId);
        source?.search((event) => {
            if (event.type !== 'found') return;
            choose(event.monitor);
            // A browser gives the same strap a new id on each visit.
            if (event.monitor.name === link.monitor.name) send({ type: 'confirm' });
        });
    }

    function followWatchers(change: number): void {
        watchers += change;
        if (!isRecording(state.current())) send({ type: watchers ? 'connect' : 'disconnect' });
    }

    return {
        recall: async () => {
            remembered = await values.get<Monitor>(REMEMBERED);
            returnToRemembered();
        },
        choose,
        confirm: () => {
            remembered = state.current().link?.monitor ?? null;
            send({ type: 'confirm' });
            return values.set(REMEMBERED, remembered);
        },
        reject: () => {
            if (state.current().link?.confirmed === false) returnToRemembered();
        },
        forget: async () => {
            await values.set(REMEMBERED, null);
            remembered = null;
            returnToRemembered();
        },
        reconnect,
        watch: () => {
            followWatchers(1);
            return () => followWatchers(-1);
        },
    };
}
