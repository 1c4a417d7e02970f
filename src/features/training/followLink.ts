import type { Link } from 'domain/training/link';
import type { MonitorSource } from 'src/services/monitor/monitorSource';
import type { Unsubscribe } from 'src/utils/signal';

import type { Machine } from './runMachine';

/** Opens and closes connections as the machine wants them, and tells it what they bring. */
export function followLink({ state, send }: Machine, sources: MonitorSource[]): Unsubscribe {
    let open: Link | null = null;
    let close: Unsubscribe | undefined;

    const unsubscribe = state.subscribe(({ link }) => {
        const wanted = link?.status === 'connecting' || link?.status === 'connected' ? link : null;
        if (wanted?.monitor === open?.monitor && wanted?.attempt === open?.attempt) return;
        close?.();
        open = wanted;
        const source = sources.find(({ id }) => id === wanted?.monitor.sourceId);
        close = wanted ? source?.connect(wanted.monitor.id, send) : undefined;
    });
    return () => {
        unsubscribe();
        close?.();
    };
}
