import { EPISODES, REPEAT_ALARM_SECONDS, SLOW_DOWN_SECONDS } from 'domain/clinical/training';

import { type Episode, EPISODE_KINDS, type EpisodeKind } from './records';
import type { Sample } from './samples';
import type { RateLimit } from './zone';

/** Gravest first. Being above the zone is warned of, but is no episode. */
const ALARM_KINDS = [...EPISODE_KINDS, 'above'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

interface RateTest {
    seconds: number;
    meets: (bpm: number) => boolean;
}

function testsFor(limit: RateLimit): Record<AlarmKind, RateTest> {
    const { fast, veryFast, slow, stopRateSeconds } = EPISODES;
    const byEffort = 'stopBpm' in limit;
    const top = byEffort ? limit.stopBpm - fast.overZone : limit.high;
    return {
        'very-fast': { seconds: veryFast.seconds, meets: (bpm) => bpm >= top + veryFast.overZone },
        slow: { seconds: slow.seconds, meets: (bpm) => bpm <= slow.atMost },
        fast: {
            seconds: byEffort ? stopRateSeconds : fast.seconds,
            meets: (bpm) => bpm >= top + fast.overZone,
        },
        above: { seconds: SLOW_DOWN_SECONDS, meets: (bpm) => !byEffort && bpm > top },
    };
}

/** A second that had a value. `at` is on the watch's clock, and `t` on the samples'. */
interface WatchedSecond extends Sample {
    at: number;
}

interface WatchedEpisode extends Episode {
    /** Its last second so far, on the watch's clock. */
    lastAt: number;
}

/** Looks for episodes one second at a time. It holds a minute of values, however long it runs. */
export interface RateWatch {
    /** The second under way. This clock runs through pauses, as the heart does. */
    at: number;
    latest: { bpm: number; at: number } | null;
    recent: readonly WatchedSecond[];
    episodes: readonly WatchedEpisode[];
    /** The last warning that the patient was due. */
    alarm: { kind: AlarmKind; at: number } | null;
}

export const NEW_WATCH: RateWatch = { at: 0, latest: null, recent: [], episodes: [], alarm: null };

/** 0 and 255 are how straps say that they have nothing to report. */
export function isHeartbeat(bpm: number): boolean {
    return bpm > 0 && bpm !== 255;
}

export function watchValue(watch: RateWatch, bpm: number): RateWatch {
    return isHeartbeat(bpm) ? { ...watch, latest: { bpm, at: watch.at } } : watch;
}

/** `stretch` has the seconds that meet the test. It lengthens an episode that it overlaps. */
function withStretch(
    episodes: readonly WatchedEpisode[],
    kind: EpisodeKind,
    stretch: WatchedSecond[],
): WatchedEpisode[] {
    const [first, last] = [stretch[0]!, stretch.at(-1)!];
    const extreme = kind === 'slow' ? Math.min : Math.max;
    const bpm = extreme(...stretch.map((second) => second.bpm));
    const end = { to: last.t, lastAt: last.at };
    const open = episodes.findLast((each) => each.kind === kind && each.lastAt >= first.at);
    if (!open) {
        return [...episodes, { kind, from: first.t, seconds: last.at - first.at + 1, bpm, ...end }];
    }
    const seconds = open.seconds + last.at - open.lastAt;
    const longer = { ...open, ...end, seconds, bpm: extreme(bpm, open.bpm) };
    return episodes.map((each) => (each === open ? longer : each));
}

function isAlarmDue({ alarm, at }: RateWatch, kind: AlarmKind): boolean {
    if (!alarm || at - alarm.at >= REPEAT_ALARM_SECONDS) return true;
    return ALARM_KINDS.indexOf(kind) < ALARM_KINDS.indexOf(alarm.kind);
}

function endSecond(watch: RateWatch, second: WatchedSecond, limit: RateLimit): RateWatch {
    const tests = testsFor(limit);
    const recent = [...watch.recent.slice(1 - EPISODES.fast.seconds), second];
    let { episodes } = watch;
    let gravest: AlarmKind | undefined;
    for (const kind of ALARM_KINDS) {
        const { seconds, meets } = tests[kind];
        if (!meets(second.bpm)) continue;
        const stretch = recent.filter(({ at, bpm }) => second.at - at < seconds && meets(bpm));
        if (stretch.length / seconds < EPISODES.share) continue;
        gravest ??= kind;
        if (kind !== 'above') episodes = withStretch(episodes, kind, stretch);
    }
    const alarm =
        gravest && isAlarmDue(watch, gravest) ? { kind: gravest, at: second.at } : watch.alarm;
    return { ...watch, at: second.at + 1, recent, episodes, alarm };
}

/** Ends every second before `at`. `sampleTime` places each of them on the samples' clock. */
export function watchUntil(
    before: RateWatch,
    at: number,
    limit: RateLimit,
    sampleTime: (at: number) => number = (same) => same,
): RateWatch {
    const { latest } = before;
    let watch = before;
    while (latest && watch.at < Math.min(at, latest.at + EPISODES.holdSeconds)) {
        const second = { at: watch.at, t: sampleTime(watch.at), bpm: latest.bpm };
        watch = endSecond(watch, second, limit);
    }
    return watch.at < at ? { ...watch, at } : watch;
}

function overlap(a: WatchedEpisode, b: WatchedEpisode): number {
    const start = Math.max(a.lastAt - a.seconds, b.lastAt - b.seconds);
    return Math.max(0, Math.min(a.lastAt, b.lastAt) - start);
}

/** In order of time. A very fast stretch is also fast, but is not listed twice. */
export function episodesSeen({ episodes }: RateWatch): Episode[] {
    const veryFast = episodes.filter(({ kind }) => kind === 'very-fast');
    function isListedAsVeryFast(fast: WatchedEpisode): boolean {
        const covered = veryFast.reduce((sum, other) => sum + overlap(fast, other), 0);
        return covered > 0 && fast.seconds - covered < EPISODES.fast.seconds;
    }
    return episodes
        .filter((episode) => episode.kind !== 'fast' || !isListedAsVeryFast(episode))
        .map(({ kind, from, to, seconds, bpm }) => ({ kind, from, to, seconds, bpm }))
        .sort((a, b) => a.from - b.from);
}

export function watchRecording(readings: readonly Sample[], limit: RateLimit): RateWatch {
    const watch = [...readings]
        .sort((a, b) => a.t - b.t)
        .reduce(
            (soFar, { t, bpm }) => watchValue(watchUntil(soFar, Math.floor(t), limit), bpm),
            NEW_WATCH,
        );
    return watchUntil(watch, watch.at + EPISODES.holdSeconds, limit);
}

/** The episodes in a whole recording, as a live session would have found them. */
export function findEpisodes(readings: readonly Sample[], limit: RateLimit): Episode[] {
    return episodesSeen(watchRecording(readings, limit));
}

export function gravestEpisodeFirst(a: Episode, b: Episode): number {
    return EPISODE_KINDS.indexOf(a.kind) - EPISODE_KINDS.indexOf(b.kind) || b.seconds - a.seconds;
}
