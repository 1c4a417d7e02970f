import { SECOND } from 'domain/time/units';
import { advance, type Training, type TrainingEvent } from 'domain/training/machine';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

/** The training machine, on this device's clock. */
export interface Machine {
    state: Observable<Training>;
    send: (event: TrainingEvent) => void;
}

export function createMachine(): Machine {
    const state = createObservable<Training>({
        now: Date.now(),
        link: null,
        session: null,
        recovery: null,
    });
    return { state, send: (event) => state.set(advance(state.current(), event, Date.now())) };
}

/** Ticks while there is anything to time, on the session's own seconds so that its clock is even. */
export function keepTicking({ state, send }: Machine): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
        timer = undefined;
        send({ type: 'tick' });
    }

    const unsubscribe = state.subscribe(({ link, session }) => {
        if (session?.status === 'running')
            timer ??= setTimeout(tick, SECOND - (session.activeMs % SECOND));
        else if (link && link.status !== 'off') timer ??= setTimeout(tick, SECOND);
    });
    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
}
