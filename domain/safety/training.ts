import { LOW_READING, URGENT_READING } from 'domain/clinical/measurements';
import {
    BEFORE_START,
    FLAG_ABOVE_ZONE_SECONDS,
    FLAG_EFFORT_FROM,
    URGENT_IN_TRAINING,
} from 'domain/clinical/training';
import type { Measurement } from 'domain/measurements/records';
import { findEpisodes } from 'domain/training/episodes';
import {
    type Episode,
    EPISODE_KINDS,
    type EpisodeKind,
    type SessionFields,
    type StartCaution,
    type Symptom,
    type TrainingSession,
} from 'domain/training/records';
import type { RateLimit } from 'domain/training/zone';

import type { Detection, Severity } from './detection';
import { isForChestPain, type Taken } from './nitrates';
import { restingRateOf } from './readings';

export type TrainingConcern =
    /** All of a session's episodes of one kind: their total length, and their most extreme rate. */
    | {
          kind: 'training-episode';
          episode: EpisodeKind;
          times: number;
          seconds: number;
          bpm: number;
      }
    | { kind: 'training-symptoms'; symptoms: Symptom[] }
    | { kind: 'training-above-zone'; minutes: number }
    /** With no `effort`, the patient could not talk midway. */
    | { kind: 'training-effort'; effort: number | null }
    | { kind: 'training-caution'; cautions: StartCaution[] };

/** What a session was held against, if it says. */
function limitOf({ stopBpm, zone }: SessionFields): RateLimit | null {
    return stopBpm ? { stopBpm } : zone;
}

/** A session written through the API, or by an earlier app, has its episodes read from its samples. */
export function episodesOf(session: SessionFields, patientsLimit?: RateLimit): Episode[] {
    const limit = limitOf(session) ?? patientsLimit;
    return session.episodes ?? (limit ? findEpisodes(session.samples, limit) : []);
}

function episodeConcerns(episodes: Episode[]): TrainingConcern[] {
    return EPISODE_KINDS.flatMap((episode): TrainingConcern[] => {
        const alike = episodes.filter(({ kind }) => kind === episode);
        if (!alike.length) return [];
        const bpm = (episode === 'slow' ? Math.min : Math.max)(...alike.map((one) => one.bpm));
        const seconds = alike.reduce((sum, one) => sum + one.seconds, 0);
        return [{ kind: 'training-episode', episode, times: alike.length, seconds, bpm }];
    });
}

/** Why a session flags the patient to the care team. Most give no reason. */
export function sessionConcerns(
    session: SessionFields,
    patientsLimit?: RateLimit,
): TrainingConcern[] {
    const { symptoms, secondsAbove, effort, talkTest } = session;
    const episodes = episodesOf(session, patientsLimit);
    const concerns = episodeConcerns(episodes);
    if (symptoms.length) concerns.push({ kind: 'training-symptoms', symptoms });

    // A fast episode has said this already.
    if (secondsAbove > FLAG_ABOVE_ZONE_SECONDS && episodes.every(({ kind }) => kind === 'slow')) {
        concerns.push({ kind: 'training-above-zone', minutes: Math.round(secondsAbove / 60) });
    }
    const wasTooHard = effort !== null && effort >= FLAG_EFFORT_FROM;
    if (wasTooHard || talkTest === 'none') {
        concerns.push({ kind: 'training-effort', effort: wasTooHard ? effort : null });
    }
    const cautions = session.cautions ?? restingCautions(session.restingBpm);
    if (cautions.length) concerns.push({ kind: 'training-caution', cautions });
    return concerns;
}

export function concernSeverity(concern: TrainingConcern): Severity {
    const signs: string[] = [
        ...(concern.kind === 'training-episode' ? [concern.episode] : []),
        ...(concern.kind === 'training-symptoms' ? concern.symptoms : []),
    ];
    return URGENT_IN_TRAINING.some((sign) => signs.includes(sign)) ? 'urgent' : 'warning';
}

export function detectInSession(
    session: TrainingSession,
    patientsLimit?: RateLimit,
): Detection<TrainingConcern>[] {
    return sessionConcerns(session, patientsLimit).map((finding) => {
        const name = finding.kind === 'training-episode' ? finding.episode : finding.kind;
        return {
            key: `${session.id}/${name}`,
            severity: concernSeverity(finding),
            at: session.startedAt,
            recordId: session.id,
            evidence: [name],
            finding,
        };
    });
}

function restingCautions(bpm: number | null | undefined): StartCaution[] {
    if (!bpm) return [];
    const isUsual = bpm > URGENT_READING.restingRateUpTo && bpm <= BEFORE_START.restingAbove;
    return isUsual ? [] : [{ kind: 'resting-rate', bpm }];
}

function pressureCautions(reading: Measurement | undefined): StartCaution[] {
    if (reading?.kind !== 'bp') return [];
    const { systolic, diastolic } = reading.values;
    if (systolic >= URGENT_READING.systolicFrom || diastolic >= URGENT_READING.diastolicFrom) {
        return [{ kind: 'high-pressure', systolic, diastolic }];
    }
    return systolic < LOW_READING.systolicBelow
        ? [{ kind: 'low-pressure', systolic, diastolic }]
        : [];
}

/** What the folder says about the patient just before a session. */
export interface RecentSigns {
    /** Oldest first. */
    todaysReadings: Measurement[];
    taken: Taken[];
    sessions: SessionFields[];
}

/** Reasons to rest instead of starting. Only the latest reading counts, so measuring again can clear one. */
export function startCautions(
    { todaysReadings, taken, sessions }: RecentSigns,
    strapRestingBpm: number | null,
    now: Date,
): StartCaution[] {
    const isRecent = (at: string): boolean => +now - Date.parse(at) < BEFORE_START.recentWithin;
    const typedRate = todaysReadings.map(restingRateOf).findLast((rate) => rate !== null);
    const cautions = [
        ...restingCautions(strapRestingBpm ?? typedRate),
        ...pressureCautions(todaysReadings.findLast(({ kind }) => kind === 'bp')),
    ];
    if (taken.some((dose) => isForChestPain(dose) && isRecent(dose.doneAt))) {
        cautions.push({ kind: 'nitrate' });
    }
    const recent = sessions.filter(({ startedAt, endedAt }) => isRecent(endedAt ?? startedAt));
    if (recent.some(({ symptoms }) => symptoms.includes('chestPain'))) {
        cautions.push({ kind: 'chest-pain' });
    }
    if (recent.some((session) => episodesOf(session).length)) cautions.push({ kind: 'episode' });
    return cautions;
}
