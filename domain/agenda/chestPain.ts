import { CONFIRM_WITHIN, FOLLOW_CHEST_PAIN_FOR } from 'domain/clinical/agenda';
import { NITRATE_WORKS_WITHIN } from 'domain/clinical/safety';
import { currentRegimen } from 'domain/medicines/plan';
import type { Write } from 'domain/records/writes';
import { episodeOf } from 'domain/safety/nitrates';
import { MINUTE } from 'domain/time/units';

import { usageOf } from './asNeeded';
import { confirm } from './commands';
import { type DoseContext, planFor, takenIn } from './doseSafety';
import type { ChestPainAnswers, Occurrence } from './occurrence';

/** The latest use of a short-acting nitrate. Only that one is asked about. */
export function latestNitrateUse(occurrences: Occurrence[]): Occurrence | undefined {
    return occurrences.findLast(({ status, chestPain }) => status === 'done' && chestPain);
}

/** When to ask whether the pain has gone. In whole minutes, as a clock shows them. */
export function checkTimeOf({ dueAt }: Occurrence): Date {
    return new Date(Math.floor(Date.parse(dueAt) / MINUTE) * MINUTE + NITRATE_WORKS_WITHIN);
}

export type ChestPainStage = 'waiting' | 'asking' | 'gone' | 'notGone';

export function stageOf(use: Occurrence, now: Date): ChestPainStage {
    const gone = use.chestPain?.gone;
    if (gone !== undefined) return gone ? 'gone' : 'notGone';
    return now < checkTimeOf(use) ? 'waiting' : 'asking';
}

/** Whether a use is so recent that other screens keep it in sight. */
export function isFollowed({ dueAt }: Occurrence, now: Date): boolean {
    return +now - Date.parse(dueAt) < FOLLOW_CHEST_PAIN_FOR;
}

/** Whether a dose opens on the advice for chest pain. An unanswered question waits for a day. */
export function isGuided(dose: Occurrence, nearby: Occurrence[], now: Date): boolean {
    if (dose.id !== latestNitrateUse(nearby)?.id) return false;
    const isWaiting =
        stageOf(dose, now) === 'asking' && +now - Date.parse(dose.dueAt) < CONFIRM_WITHIN;
    return isWaiting || isFollowed(dose, now);
}

export type ChestPainConcern = 'repeated' | 'atRest' | 'overMaximum';

/** The gravest thing that sets a use apart from ordinary angina, if anything does. */
export function concernAbout(use: Occurrence, context: DoseContext): ChestPainConcern | undefined {
    const taken = takenIn(context);
    const episode = episodeOf(use.id, taken);
    if (episode && episode.uses > 1) return 'repeated';
    if (episode?.atRest) return 'atRest';

    const plan = planFor(use, context);
    const limits = plan && currentRegimen(plan, context.now).dosing.asNeeded;
    const own = taken.filter(({ taskId }) => taskId === use.taskId);
    const isOver =
        limits?.dailyMax && usageOf(own, limits, context.now).inLastDay > limits.dailyMax;
    return isOver ? 'overMaximum' : undefined;
}

export function answerChestPain(use: Occurrence, answers: ChestPainAnswers, now: Date): Write {
    return confirm(use, now, { chestPain: { ...use.chestPain, ...answers } });
}
