import {
    BELIEVABLE_BPM,
    BLANK_AFTER,
    LOST_AFTER,
    RESTING_READINGS,
    STRAP_TROUBLE_AFTER,
} from 'domain/clinical/training';
import { SECOND } from 'domain/time/units';

import { decodeHeartRate, type HeartRatePacket } from './decodeHeartRate';
import { isHeartbeat } from './episodes';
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
    /** Since this connection last brought a heartbeat, believable or not. */
    beatlessMs: number;
    /** For how long one value has come from a strap that does not say it is on the skin. */
    repeated: { bpm: number; ms: number } | null;
    /** The latest believable values, oldest first. */
    recent: readonly number[];
}

const UNHEARD = {
    statusMs: 0,
    silentMs: null,
    reading: null,
    doubtful: false,
    battery: null,
    beatlessMs: 0,
    repeated: null,
    recent: [],
};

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
    const { statusMs, silentMs, beatlessMs, reading, repeated, recent } = link;
    const isFresh = reading !== null && reading.ageMs + ms < BLANK_AFTER;
    return {
        ...link,
        statusMs: statusMs + ms,
        silentMs: silentMs === null ? null : silentMs + ms,
        beatlessMs: link.status === 'connected' ? beatlessMs + ms : 0,
        reading: isFresh ? { ...reading, ageMs: reading.ageMs + ms } : null,
        repeated: isFresh && repeated ? { ...repeated, ms: repeated.ms + ms } : null,
        recent: isFresh ? recent : [],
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

function receivePacket(link: Link, { bpm, onSkin }: HeartRatePacket): Link {
    const heard = { ...link, silentMs: 0, doubtful: false };
    if (!isHeartbeat(bpm)) return heard;
    if (standingOf(bpm, BELIEVABLE_BPM) !== 'in')
        return { ...heard, beatlessMs: 0, doubtful: true };
    const repeated = link.repeated?.bpm === bpm ? link.repeated : { bpm, ms: 0 };
    return {
        ...heard,
        beatlessMs: 0,
        reading: { bpm, ageMs: 0 },
        repeated: onSkin ? null : repeated,
        recent: [...link.recent.slice(1 - RESTING_READINGS.most), bpm],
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
            return decoded ? receivePacket(link, decoded) : link;
        }
        case 'failed': {
            const failed = { ...link, fault: event.fault };
            // No rest unless it is needed: a locked phone may run no timer to end one.
            if (link.statusMs >= EARLY_FAILURE) return tryAgain(failed);
            return { ...failed, ...UNHEARD, status: 'resting' };
        }
    }
}

/** What has been wrong with the patient's strap for long enough to interrupt them. */
export function strapTrouble(link: Link | null): 'loose' | 'stuck' | null {
    if (!link?.confirmed) return null;
    // Silence is not counted: that is a lost monitor, or an app that was asleep.
    if (link.beatlessMs - (link.silentMs ?? 0) >= STRAP_TROUBLE_AFTER.loose) return 'loose';
    return link.repeated && link.repeated.ms >= STRAP_TROUBLE_AFTER.stuck ? 'stuck' : null;
}

/** `noBeat`: connected, but the strap is not picking the heart up. */
export type LinkCondition =
    MonitorFault | 'off' | 'connecting' | 'connected' | 'noBeat' | 'doubtful' | 'stuck';

/** What to tell the patient about their monitor. */
export function conditionOf(link: Link): LinkCondition {
    if (link.status === 'off') return 'off';
    if (link.status !== 'connected') return link.fault ?? 'connecting';
    if (link.doubtful) return 'doubtful';
    if (strapTrouble(link) === 'stuck') return 'stuck';
    return link.reading || link.statusMs < BLANK_AFTER ? 'connected' : 'noBeat';
}

/** The heart rate, while it is fresh and known to be the patient's own. */
export function currentBpm(link: Link | null): number | null {
    return link?.confirmed && link.reading ? link.reading.bpm : null;
}

/** The median of the latest readings, once there are enough for a stray one not to matter. */
export function restingBpm(link: Link | null): number | null {
    if (!link?.confirmed || link.recent.length < RESTING_READINGS.least) return null;
    return [...link.recent].sort((a, b) => a - b)[Math.floor(link.recent.length / 2)] ?? null;
}
