import { useEffect, useState } from 'react';

import { MINUTE } from 'domain/time/units';
import { useDevice } from 'src/context/device';

/**
 * The device's time, renewed as each minute begins and when the app wakes. It is for showing
 * things: a command takes `new Date()` at the tap.
 */
export function useNow(): Date {
    const { onWake } = useDevice();
    const [now, setNow] = useState(() => new Date());

    useEffect(() => onWake(() => setNow(new Date())), [onWake]);
    useEffect(() => {
        const timer = setTimeout(() => setNow(new Date()), MINUTE - (Date.now() % MINUTE));
        return () => clearTimeout(timer);
    }, [now]);
    return now;
}
