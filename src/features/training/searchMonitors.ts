import { SECOND } from 'domain/time/units';
import type { MonitorFault } from 'domain/training/monitor';
import type { MonitorSource, NearbyMonitor } from 'src/services/monitor/monitorSource';
import type { Unsubscribe } from 'src/utils/signal';

/** Long enough to put a strap on, and to keep under Android's five scans in 30 seconds. */
const SCAN_FOR = 15 * SECOND;

export interface MonitorSearch {
    /** In the order found, so that no row moves under a finger. */
    nearby: NearbyMonitor[];
    /** How many sources are still looking. */
    looking: number;
    /** `unreachable`: a search ran to its end. */
    fault: MonitorFault | null;
}

export const NO_SEARCH: MonitorSearch = { nearby: [], looking: 0, fault: null };

interface Listeners {
    onChange: (search: MonitorSearch) => void;
    /** From a platform's own list. */
    onPick: (monitor: NearbyMonitor) => void;
}

/** Unless the patient has `asked`, it leaves out any source that would prompt them. */
export function searchMonitors(
    sources: MonitorSource[],
    asked: boolean,
    { onChange, onPick }: Listeners,
): Unsubscribe {
    const found = new Map<string, NearbyMonitor>();
    const running = new Set<Unsubscribe>();
    let fault: MonitorFault | null = null;
    let closed = false;

    function publish(newFault?: MonitorFault): void {
        fault ??= newFault ?? null;
        if (!closed) onChange({ nearby: [...found.values()], looking: running.size, fault });
    }

    function look(source: MonitorSource): void {
        const timer = source.hasChooser
            ? undefined
            : setTimeout(() => end('unreachable'), SCAN_FOR);
        const stop = source.search((event) => {
            if (event.type === 'failed') return end(event.fault);
            if (source.hasChooser) return onPick(event.monitor);
            if (found.has(event.monitor.id)) return;
            found.set(event.monitor.id, event.monitor);
            publish();
        });
        function end(endingFault?: MonitorFault): void {
            clearTimeout(timer);
            stop();
            running.delete(end);
            publish(endingFault);
        }
        running.add(end);
        publish();
    }

    for (const source of sources) {
        void (asked ? source.requestPermission() : source.permission()).then((permission) => {
            if (permission === 'unavailable') publish('unsupported');
            if (permission === 'denied') publish('denied');
            if (permission === 'granted' && !closed && (asked || !source.hasChooser)) look(source);
        });
    }
    return () => {
        closed = true;
        running.forEach((end) => end());
    };
}
