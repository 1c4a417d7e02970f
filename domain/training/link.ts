import { BELIEVABLE_BPM, BLANK_AFTER, LOST_AFTER } from 'domain/clinical/training';
import { SECOND } from 'domain/time/units';

import { decodeHeartRate } from './decodeHeartRate';
import type { ConnectionEvent, Monitor, MonitorFault } from './monitor';
import { standingOf } from './zone';

const ATTEMPT_LIMIT = 12 * SECOND;

/** After an attempt that ends sooner than this, Android's radio needs a rest before the next. */
const EARLY_FAILURE = 7 * SECOND;
const REST = SECOND;

/** The monitor's half of the training machine. */
export interface Link {
    monitor: Monitor;
    /** Until the patient says that it is theirs, its readings are shown but never recorded. */
    confirmed: boolean;
    status: 'off' | 'connecting' | 'connected' | 'resting';
    statusMs: number;
    /** Goes up each time the radio should start afresh. */
    attempt: number;
    fault: MonitorFault | null;
    battery: number | null;
    /** Since the last packet of this connection. `null` until there is one. */
    silentMs: number | null;
    reading: { bpm: number; ageMs: number } | null;
    /** The last value was one that we do not believe. */
    doubtful: boolean;
}

const UNHEARD = { statusMs: 0, silentMs: null, reading: null, doubtful: false, battery: null };

export function linkTo(monitor: Monitor, confirmed: boolean): Link {
    return { ...UNHEARD, monitor, confirmed, status: 'off', attempt: 0, fault: null };
}

function tryAgain(link: Link): Link {
    return { ...link, ...UNHEARD, status: 'connecting', attempt: link.attempt + 1 };
}

/** Goes on trying until it is switched off. */
export function switchOn(link: Link): Link {
    return link.status === 'off' ? tryAgain(link) : link;
}

export function switchOff(link: Link): Link {
    return { ...link, ...UNHEARD, status: 'off', fault: null };
}

export function ageLink(link: Link, ms: number): Link {
    const { statusMs, silentMs, reading } = link;
    const aged = reading && { ...reading, ageMs: reading.ageMs + ms };
    return {
        ...link,
        statusMs: statusMs + ms,
        silentMs: silentMs === null ? null : silentMs + ms,
        reading: aged && aged.ageMs < BLANK_AFTER ? aged : null,
    };
}

/** Acts on whichever wait has run out. `unwatchedMs` is how long it is since anyone looked. */
export function checkLink(link: Link, unwatchedMs: number): Link {
    const silentMs = link.silentMs ?? 0;
    const isOverdue = {
        off: false,
        connecting: link.statusMs >= ATTEMPT_LIMIT,
        resting: link.statusMs >= REST,
        // A silence that the app slept through proves nothing: the packets may be waiting for it.
        connected: silentMs >= LOST_AFTER && silentMs - unwatchedMs >= BLANK_AFTER,
    };
    return isOverdue[link.status] ? tryAgain(link) : link;
}

function hear(link: Link, bpm: number): Link {
    const believable = standingOf(bpm, BELIEVABLE_BPM) === 'in';
    return {
        ...link,
        silentMs: 0,
        reading: believable ? { bpm, ageMs: 0 } : link.reading,
        // Zero is how a strap says that it has nothing to report.
        doubtful: !believable && bpm !== 0,
    };
}

export function followConnection(link: Link, event: ConnectionEvent): Link {
    if (link.status === 'off' || link.status === 'resting') return link;
    switch (event.type) {
        case 'connected':
            return { ...link, status: 'connected', statusMs: 0, fault: null };
        case 'battery':
            return { ...link, battery: event.percent <= 100 ? event.percent : null };
        case 'packet': {
            const decoded = decodeHeartRate(event.bytes);
            return decoded ? hear(link, decoded.bpm) : link;
        }
        case 'failed': {
            const failed = { ...link, fault: event.fault };
            // No rest unless it is needed: a locked phone may run no timer to end one.
            if (link.statusMs >= EARLY_FAILURE) return tryAgain(failed);
            return { ...failed, ...UNHEARD, status: 'resting' };
        }
    }
}

/** `noBeat`: connected, but the strap is not picking the heart up. */
export type LinkCondition =
    MonitorFault | 'off' | 'connecting' | 'connected' | 'noBeat' | 'doubtful';

/** What to tell the patient about their monitor. */
export function conditionOf(link: Link): LinkCondition {
    if (link.status === 'off') return 'off';
    if (link.status !== 'connected') return link.fault ?? 'connecting';
    if (link.doubtful) return 'doubtful';
    return link.reading || link.statusMs < BLANK_AFTER ? 'connected' : 'noBeat';
}

/** The heart rate, while it is fresh and known to be the patient's own. */
export function currentBpm(link: Link | null): number | null {
    return link?.confirmed && link.reading ? link.reading.bpm : null;
}
