import type { MonitorFailure, MonitorFault } from 'domain/training/monitor';
import type { Unsubscribe } from 'src/utils/signal';

/** A search or a connection: slow steps that either side may end at any point. */
export interface RadioJob<Event> {
    emit: (event: Event) => void;
    fail: (fault: MonitorFault) => void;
    /** Awaits a step, and abandons the work if the job ended meanwhile. */
    step: <Result>(pending: Promise<Result>) => Promise<Result>;
    /** Clean-ups run in reverse order. */
    onEnd: (cleanUp: () => void) => void;
}

/** Keeps the promises that `MonitorSource` makes to its listeners. */
export function startRadioJob<Event>(
    listener: (event: Event | MonitorFailure) => void,
    faultOf: (error: unknown) => MonitorFault,
    work: (job: RadioJob<Event>) => Promise<void>,
): Unsubscribe {
    const cleanUps: (() => void)[] = [];
    let ended = false;

    function end(): void {
        ended = true;
        while (cleanUps.length) cleanUps.pop()?.();
    }

    function abandonIfEnded(): void {
        if (!ended) return;
        end();
        throw new Error('The job has ended');
    }

    const job: RadioJob<Event> = {
        emit: (event) => {
            if (!ended) listener(event);
        },
        fail: (fault) => {
            if (ended) return;
            end();
            listener({ type: 'failed', fault });
        },
        step: async (pending) => {
            const result = await pending;
            abandonIfEnded();
            return result;
        },
        onEnd: (cleanUp) => {
            cleanUps.push(cleanUp);
            abandonIfEnded();
        },
    };
    job.step(Promise.resolve())
        .then(() => work(job))
        .catch((error: unknown) => job.fail(faultOf(error)));
    return end;
}
