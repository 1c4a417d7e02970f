import { SECOND } from 'domain/time/units';
import type { ConnectionEvent } from 'domain/training/monitor';
import type { MonitorSource, SearchEvent } from 'src/services/monitor/monitorSource';
import { type RadioJob, startRadioJob } from 'src/services/monitor/radioJob';
import { createObservable, type Observable } from 'src/utils/signal';

import { workoutBpm } from './workoutCurve';

const MONITOR = { sourceId: 'simulated', id: 'simulated', name: 'Simulated strap', rssi: -55 };
const WORKOUT = { seconds: 10 * 60, plateau: 100 };

/** What the strap sends in each second. `fast` is an episode for a zone that ends at 109 to 126. */
const SCENARIOS = {
    workout: (second: number) =>
        workoutBpm(second % WORKOUT.seconds, WORKOUT.seconds, WORKOUT.plateau),
    fast: (second: number) => 146 + (second % 3),
    veryFast: (second: number) => 184 + (second % 3),
    slow: (second: number) => 34 + (second % 3),
    loose: () => 0,
};

export interface StrapSettings {
    mode: 'steady' | keyof typeof SCENARIOS | 'silent' | 'off';
    bpm: number;
    /** The app has searched for it or connected to it. */
    sought: boolean;
}

export interface SimulatedStrap {
    source: MonitorSource;
    settings: Observable<StrapSettings>;
    adjust: (change: Partial<StrapSettings>) => void;
}

/** As a chest strap sends it: skin contact, the rate, and one beat interval in 1/1024 s. */
function packetOf(bpm: number): Uint8Array {
    if (bpm === 0) return Uint8Array.of(0x04, 0);
    const interval = Math.round((60 * 1024) / bpm);
    return Uint8Array.of(0x16, bpm, interval & 0xff, interval >> 8);
}

function everySecond<Event>(job: RadioJob<Event>, send: () => void): Promise<void> {
    const timer = setInterval(send, SECOND);
    job.onEnd(() => clearInterval(timer));
    return Promise.resolve(send());
}

export function createSimulatedStrap(): SimulatedStrap {
    const settings = createObservable<StrapSettings>({ mode: 'steady', bpm: 95, sought: false });
    const adjust: SimulatedStrap['adjust'] = (change) =>
        settings.set({ ...settings.current(), ...change });
    const isOn = (): boolean => settings.current().mode !== 'off';
    let playing = settings.current().mode;
    let second = 0;

    function advertise(job: RadioJob<SearchEvent>): Promise<void> {
        adjust({ sought: true });
        return everySecond(job, () => isOn() && job.emit({ type: 'found', monitor: MONITOR }));
    }

    function transmit(job: RadioJob<ConnectionEvent>): Promise<void> {
        adjust({ sought: true });
        if (isOn()) {
            job.emit({ type: 'connected' });
            job.emit({ type: 'battery', percent: 80 });
        }
        return everySecond(job, () => {
            const { mode } = settings.current();
            second = mode === playing ? second + 1 : 0;
            playing = mode;
            if (mode === 'off') return job.fail('unreachable');
            if (mode === 'silent') return;
            if (mode !== 'steady') adjust({ bpm: SCENARIOS[mode](second) });
            job.emit({ type: 'packet', bytes: packetOf(settings.current().bpm) });
        });
    }

    const granted = (): Promise<'granted'> => Promise.resolve('granted');
    const source: MonitorSource = {
        id: MONITOR.sourceId,
        hasChooser: false,
        permission: granted,
        requestPermission: granted,
        search: (listener) => startRadioJob<SearchEvent>(listener, () => 'unreachable', advertise),
        connect: (_, listener) =>
            startRadioJob<ConnectionEvent>(listener, () => 'unreachable', transmit),
    };
    return { source, settings, adjust };
}
