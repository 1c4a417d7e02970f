import { useEffect, useSyncExternalStore } from 'react';

import { currentPhase, hadUrgentEpisode } from 'domain/training/liveSession';
import type { Training } from 'domain/training/machine';
import type { Phase } from 'domain/training/phases';
import { requiredContext } from 'src/context/requiredContext';
import { useObservable } from 'src/context/useObservable';

import type { Trainer } from './trainer';

export const [TrainerContext, useTrainer] = requiredContext<Trainer>('trainer');

/** The state changes twice a second. A component is drawn again only when its `part` does. */
export function useTraining<Part>(part: (training: Training) => Part): Part {
    const { subscribe, current } = useTrainer().state;
    return useSyncExternalStore(subscribe, () => part(current()));
}

export function usePhase(): Phase | null {
    return useTraining(({ session }) => session && currentPhase(session));
}

export function useHadUrgentEpisode(): boolean {
    return useTraining(({ session }) => session !== null && hadUrgentEpisode(session));
}

/** Keeps the remembered monitor connected for a screen. `false` until the trainer is ready. */
export function useWatchedMonitor(): boolean {
    const { pairing, ready } = useTrainer();
    const isReady = useObservable(ready);
    useEffect(() => (isReady ? pairing.watch() : undefined), [isReady, pairing]);
    return isReady;
}
