import { useEffect, useState } from 'react';

import { useDevice } from 'src/context/device';

import { type MonitorSearch, NO_SEARCH, searchMonitors } from './searchMonitors';
import { useTrainer } from './useTrainer';

/** Looks at once wherever that needs no prompt, and everywhere after `ask`. */
export function useMonitorSearch(): MonitorSearch & { ask: () => void } {
    const { monitors } = useDevice();
    const { pairing } = useTrainer();
    const [timesAsked, setTimesAsked] = useState(0);
    const [search, setSearch] = useState(NO_SEARCH);

    useEffect(
        () =>
            searchMonitors(monitors, timesAsked > 0, {
                onChange: setSearch,
                onPick: pairing.choose,
            }),
        [monitors, pairing, timesAsked],
    );
    return { ...search, ask: () => setTimesAsked(timesAsked + 1) };
}
