import { getCalendars } from 'expo-localization';

import { isKnownZone } from 'domain/time/zone';

import type { Clock } from './words';

/** The clock of the place where the device is. One that names no known zone goes by the plan's. */
export function localClock(planZone: string): Clock {
    const here = getCalendars()[0].timeZone;
    return { zone: here && isKnownZone(here) ? here : planZone, isLocal: true };
}
