import { EPISODES, REPEAT_ALARM_SECONDS, SLOW_DOWN_SECONDS } from 'domain/clinical/training';

import { type Episode, EPISODE_KINDS, type EpisodeKind, type SessionFields } from './records';
import type { Sample } from './samples';
import type { RateLimit } from './zone';

/** Gravest first. Being above the zone is warned of, but is no episode. */
const ALARM_KINDS = [...EPISODE_KINDS, 'above'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** It is met by values from `low` to `high`, for most of a stretch of `seconds`. */
interface RateTest {
    kind: AlarmKind;
    low: number;
    high: number;
    seconds: number;
}

/** Gravest first. */
function testsFor(limit: RateLimit): RateTest[] {
    const { fast, veryFast, slow, stopRateSeconds } = EPISODES;
    const byEffort = 'stopBpm' in limit;
    const top = byEffort ? limit.stopBpm - fast.overZone : limit.high;
    const fastSeconds = byEffort ? stopRateSeconds : fast.seconds;
    const tests: RateTest[] = [
        {
            kind: 'very-fast',
            low: top + veryFast.overZone,
            high: Infinity,
            seconds: veryFast.seconds,
        },
        { kind: 'slow', low: 0, high: slow.atMost, seconds: slow.seconds },
        { kind: 'fast', low: top + fast.overZone, high: Infinity, seconds: fastSeconds },
    ];
    if (byEffort) return tests;
    return [...tests, { kind: 'above', low: top + 1, high: Infinity, seconds: SLOW_DOWN_SECONDS }];
}

/** A second that had a value. `at` is on the watch's clock, and `t` on the samples'. */
interface WatchedSecond extends Sample {
    at: number;
}

interface WatchedEpisode extends Episode {
    /** Its last second so far, on the watch's clock. */
    lastAt: number;
}

/** Looks for episodes one second at a time. It holds under a minute of values, however long it runs. */
export interface RateWatch {
    /** The second under way. This clock runs through pauses, as the heart does. */
    at: number;
    latest: { bpm: number; at: number } | null;
    /** For each test, the latest seconds that met it: one fewer than a stretch needs. */
    met: Partial<Record<AlarmKind, WatchedSecond[]>>;
    episodes: readonly WatchedEpisode[];
    /** The last warning that the patient was due. */
    alarm: { kind: AlarmKind; at: number } | null;
}

export const NEW_WATCH: RateWatch = { at: 0, latest: null, met: {}, episodes: [], alarm: null };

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
    const bpm = stretch.reduce((most, second) => extreme(most, second.bpm), first.bpm);
    const index = episodes.findLastIndex((episode) => episode.kind === kind);
    const open = episodes[index];
    if (!open || open.lastAt < first.at) {
        const seconds = last.at - first.at + 1;
        return [...episodes, { kind, from: first.t, to: last.t, lastAt: last.at, seconds, bpm }];
    }
    const updated = episodes.slice();
    updated[index] = {
        ...open,
        to: last.t,
        lastAt: last.at,
        seconds: open.seconds + last.at - open.lastAt,
        bpm: extreme(bpm, open.bpm),
    };
    return updated;
}

function isAlarmDue({ alarm, at }: RateWatch, kind: AlarmKind): boolean {
    if (!alarm || at - alarm.at >= REPEAT_ALARM_SECONDS) return true;
    // A slow rate is news even straight after a very fast one.
    if (kind === 'slow') return alarm.kind !== 'slow';
    return ALARM_KINDS.indexOf(kind) < ALARM_KINDS.indexOf(alarm.kind);
}

/** Counts further seconds, all in a row, that meet a test. */
function countSeconds(
    watch: RateWatch,
    further: WatchedSecond[],
    { kind, seconds }: RateTest,
): RateWatch {
    const needed = Math.ceil(seconds * EPISODES.share);
    const all = (watch.met[kind] ?? []).concat(further);
    const counted = { ...watch, met: { ...watch.met, [kind]: all.slice(1 - needed) } };
    const start = all
        .slice(needed - 1)
        .findIndex((end, index) => end.at - all[index]!.at < seconds);
    if (start < 0) return counted;
    return {
        ...counted,
        episodes:
            kind === 'above' ? watch.episodes : withStretch(watch.episodes, kind, all.slice(start)),
        alarm: isAlarmDue(watch, kind) ? { kind, at: watch.at } : watch.alarm,
    };
}

/** Ends every second before `at`. `sampleTime` places each of them on the samples' clock. */
export function watchUntil(
    before: RateWatch,
    at: number,
    limit: RateLimit,
    sampleTime: (at: number) => number = (same) => same,
): RateWatch {
    if (at <= before.at) return before;
    const watch = { ...before, at };
    if (!before.latest) return watch;

    const { bpm } = before.latest;
    const held: WatchedSecond[] = [];
    const heldUntil = Math.min(at, before.latest.at + EPISODES.holdSeconds);
    for (let second = before.at; second < heldUntil; second += 1) {
        held.push({ at: second, t: sampleTime(second), bpm });
    }
    return testsFor(limit)
        .filter(({ low, high }) => bpm >= low && bpm <= high)
        .reduce((soFar, test) => countSeconds(soFar, held, test), watch);
}

/** A session, or the minute after it. */
export interface Watched {
    watch: RateWatch;
    /** The gravest episode about which the patient has yet to say how they feel. */
    unanswered: EpisodeKind | null;
}

/** Takes the watch as it now stands. An episode that it has just warned of needs an answer. */
export function withWatch(before: Watched, watch: RateWatch): Watched {
    const raised = watch.alarm === before.watch.alarm ? null : watch.alarm?.kind;
    const unanswered = EPISODE_KINDS.find((kind) => kind === raised || kind === before.unanswered);
    return { watch, unanswered: unanswered ?? null };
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

/** `maxBpm` is of the samples alone. An episode may have gone beyond them, or come in a pause. */
export function highestRate({ maxBpm, episodes = [] }: SessionFields): number | null {
    const fast = episodes.filter(({ kind }) => kind !== 'slow').map(({ bpm }) => bpm);
    return Math.max(maxBpm ?? 0, ...fast) || null;
}
