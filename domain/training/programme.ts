import { HOLD_DAYS, PROGRAMME_TEMPLATE } from 'domain/clinical/training';
import { addDays, daysBetween } from 'domain/time/calendar';

import { intervalMinutes, LONGEST_STAGE_DAYS, type Programme, type Stage } from './planFields';

export interface DatedStage extends Stage {
    index: number;
    first: string;
    last: string;
}

export function templateProgramme(startDate: string): Programme {
    const stages = PROGRAMME_TEMPLATE.stages.map(({ days, warmUp, main, coolDown }): Stage => {
        const isSteady = typeof main === 'number';
        return {
            days,
            activity: 'walk',
            weekdays: [...PROGRAMME_TEMPLATE.weekdays],
            phaseMinutes: { warmUp, main: isSteady ? main : intervalMinutes(main), coolDown },
            intervals: isSteady ? null : main,
            zoneLow: null,
            zoneHigh: null,
        };
    });
    return { startDate, stages };
}

export function datedStages({ startDate, stages }: Programme): DatedStage[] {
    let next = startDate;
    return stages.map((stage, index) => {
        const first = next;
        next = addDays(first, stage.days);
        return { ...stage, index, first, last: addDays(next, -1) };
    });
}

/** Where a date falls in a programme. */
export interface ProgrammePosition {
    state: 'upcoming' | 'current' | 'complete';
    /** Before the programme this is its first stage, and after it the last. */
    stage: DatedStage;
    next: DatedStage | undefined;
    week: number;
    weeks: number;
}

export function positionOn(programme: Programme, date: string): ProgrammePosition {
    const stages = datedStages(programme);
    const final = stages.at(-1)!;
    const stage = stages.find(({ last }) => date <= last) ?? final;
    const weekOf = (day: string): number =>
        Math.floor(daysBetween(programme.startDate, day) / 7) + 1;
    const weeks = weekOf(final.last);
    const begun = date > final.last ? 'complete' : 'current';
    return {
        state: date < programme.startDate ? 'upcoming' : begun,
        stage,
        next: stages[stage.index + 1],
        week: Math.min(weeks, Math.max(0, weekOf(date))),
        weeks,
    };
}

/** Later stages move with it. A stage left with no days goes. */
function withStageDays(programme: Programme, index: number, days: number): Programme {
    const stages = programme.stages.map((stage, at) => (at === index ? { ...stage, days } : stage));
    return { ...programme, stages: stages.filter((stage) => stage.days > 0) };
}

/** Keeps the patient on today's stage for longer. */
export function holdStage(programme: Programme, today: string): Programme {
    const { index, days } = positionOn(programme, today).stage;
    return withStageDays(programme, index, Math.min(LONGEST_STAGE_DAYS, days + HOLD_DAYS));
}

/** Begins the next stage today, if there is one. */
export function advanceStage(programme: Programme, today: string): Programme {
    const { stage, next } = positionOn(programme, today);
    if (!next) return programme;
    return withStageDays(programme, stage.index, daysBetween(stage.first, today));
}
