import { z } from 'zod';

import { SESSION_LENGTHS } from 'domain/clinical/training';
import { parseAmount } from 'domain/input/amount';
import { calendarDate } from 'domain/input/fields';
import type { Activity } from 'domain/training/fields';
import { mapPhases, type Phase } from 'domain/training/phases';
import {
    intervalFields,
    intervalMinutes,
    type Intervals,
    type PlanFields,
    planFields,
    type Stage,
    stageFields,
    type Workout,
} from 'domain/training/planFields';
import { type DatedStage, datedStages, templateProgramme } from 'domain/training/programme';

// The form has the record's shape, so the record's own schema checks it and each error finds its
// field. A part that is switched off keeps what was typed in it, and is left out of the record.

interface TypedWorkout {
    activity: Activity;
    weekdays: number[];
    phaseMinutes: Record<Phase, string>;
    hasIntervals: boolean;
    intervals: Record<keyof Intervals, string>;
    instructions: string;
}

type TypedZone = Record<'zoneLow' | 'zoneHigh', string>;

export interface TypedStage extends TypedWorkout, TypedZone {
    days: string;
}

export interface TypedPlan extends TypedWorkout, TypedZone {
    time: string;
    byEffort: boolean;
    stopBpm: string;
    hasProgramme: boolean;
    programme: { startDate: string; stages: TypedStage[] };
    hasSecondActivity: boolean;
    secondActivity: TypedWorkout & { time: string; startDate: string };
}

const FIRST_WORKOUT: Workout = { activity: 'walk', weekdays: [], phaseMinutes: SESSION_LENGTHS[0] };
const FIRST_INTERVALS: Intervals = { count: 5, work: 3, rest: 1 };

function typedWorkout(workout: Workout): TypedWorkout {
    const { count, work, rest } = workout.intervals ?? FIRST_INTERVALS;
    return {
        activity: workout.activity,
        weekdays: workout.weekdays,
        phaseMinutes: mapPhases((phase) => String(workout.phaseMinutes[phase])),
        hasIntervals: Boolean(workout.intervals),
        intervals: { count: String(count), work: String(work), rest: String(rest) },
        instructions: workout.instructions ?? '',
    };
}

function typedZone(zone: Pick<Stage, keyof TypedZone> | null): TypedZone {
    return { zoneLow: String(zone?.zoneLow ?? ''), zoneHigh: String(zone?.zoneHigh ?? '') };
}

/** A new plan starts from the twelve-week template. */
export function planFormValues(plan: PlanFields | null, today: string): TypedPlan {
    const { startDate, stages } = plan?.programme ?? templateProgramme(today);
    const second = plan?.secondActivity;
    return {
        ...typedWorkout(plan ?? FIRST_WORKOUT),
        ...typedZone(plan),
        time: plan?.time ?? '10:00',
        byEffort: Boolean(plan?.stopBpm),
        stopBpm: String(plan?.stopBpm ?? ''),
        hasProgramme: !plan || Boolean(plan.programme),
        programme: {
            startDate,
            stages: stages.map((stage) => ({
                ...typedWorkout(stage),
                ...typedZone(stage),
                days: String(stage.days),
            })),
        },
        hasSecondActivity: Boolean(second),
        secondActivity: {
            ...typedWorkout(second ?? { ...FIRST_WORKOUT, activity: 'strength' }),
            time: second?.time ?? '16:00',
            startDate: second?.startDate ?? '',
        },
    };
}

/** Anything but a whole number becomes one that the schema refuses, with the range that it takes. */
function wholeNumber(typed: string): number {
    const amount = parseAmount(typed);
    return amount !== null && Number.isInteger(amount) ? amount : NaN;
}

function parseZoneFields({ zoneLow, zoneHigh }: TypedZone): Pick<Stage, keyof TypedZone> {
    const read = (typed: string): number | null => (typed.trim() ? wholeNumber(typed) : null);
    return { zoneLow: read(zoneLow), zoneHigh: read(zoneHigh) };
}

function readWorkout(typed: TypedWorkout): Workout {
    const { activity, weekdays, instructions } = typed;
    const phaseMinutes = mapPhases((phase) => wholeNumber(typed.phaseMinutes[phase]));
    const steady = { activity, weekdays, instructions, phaseMinutes };
    if (!typed.hasIntervals) return steady;

    const { count, work, rest } = typed.intervals;
    const intervals = {
        count: wholeNumber(count),
        work: wholeNumber(work),
        rest: wholeNumber(rest),
    };
    // The main phase's own field is hidden, so it must not be the one to carry an error.
    const main = intervalFields.safeParse(intervals).success ? intervalMinutes(intervals) : 1;
    return { ...steady, intervals, phaseMinutes: { ...phaseMinutes, main } };
}

function readStage(typed: TypedStage, byEffort: boolean): z.input<typeof stageFields> {
    return {
        ...readWorkout(typed),
        ...(!byEffort && parseZoneFields(typed)),
        days: wholeNumber(typed.days),
    };
}

/** The stages as they are being typed, up to the first that has a mistake in it. */
export function previewStages(
    { startDate, stages }: TypedPlan['programme'],
    byEffort: boolean,
): DatedStage[] {
    if (!calendarDate.safeParse(startDate).success) return [];
    const valid: Stage[] = [];
    for (const typed of stages) {
        const stage = stageFields.safeParse(readStage(typed, byEffort)).data;
        if (!stage) break;
        valid.push(stage);
    }
    return datedStages({ startDate, stages: valid });
}

function readPlan(typed: TypedPlan): z.input<typeof planFields> {
    const { byEffort, programme, secondActivity: second } = typed;
    const stages = programme.stages.map((stage) => readStage(stage, byEffort));
    return {
        time: typed.time,
        ...(byEffort ? { stopBpm: wholeNumber(typed.stopBpm) } : parseZoneFields(typed)),
        ...(typed.hasProgramme
            ? { ...FIRST_WORKOUT, programme: { ...programme, stages } }
            : readWorkout(typed)),
        secondActivity: typed.hasSecondActivity
            ? { ...readWorkout(second), time: second.time, startDate: second.startDate || null }
            : null,
    };
}

export const planForm = z.custom<TypedPlan>().transform(readPlan).pipe(planFields);
