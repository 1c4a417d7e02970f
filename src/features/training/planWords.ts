import { MINUTE } from 'domain/time/units';
import type { Activity } from 'domain/training/fields';
import { mapPhases } from 'domain/training/phases';
import { parseTitleCode } from 'domain/training/plan';
import type { Workout } from 'domain/training/planFields';
import type { ProgrammePosition } from 'domain/training/programme';
import { phaseMinutesOf, workoutMinutes } from 'domain/training/workouts';
import { formatDate, formatDuration, formatList, formatWeekday } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'training');

const inMinutes = (minutes: number): string => formatDuration(minutes * MINUTE);

/** Walk, 40 minutes */
export function activityTitle(activity: Activity, minutes: number): string {
    return t('words.title', { activity: t(`activity.${activity}`), count: minutes });
}

export function workoutTitle(workout: Workout): string {
    return activityTitle(workout.activity, workoutMinutes(workout));
}

/** A training plan's task has a code for a title. Any other title is someone's own words. */
export function taskTitle(title: string): string {
    const planned = parseTitleCode(title);
    return planned ? activityTitle(planned.activity, planned.minutes) : title;
}

/** Warm up for 5 minutes, train for 20 minutes, then cool down for 5 minutes. */
export function phaseWords(workout: Workout): string {
    const phases = mapPhases((phase) => inMinutes(phaseMinutesOf(workout)[phase]));
    if (!workout.intervals) return t('targets.phases', phases);
    const { count: rounds, work, rest } = workout.intervals;
    return t('targets.intervals', {
        ...phases,
        rounds,
        work: inMinutes(work),
        rest: inMinutes(rest),
    });
}

/** Mon, Wed and Fri at 10:00 */
export function trainingDayWords({ weekdays }: Workout, time?: string): string {
    if (!weekdays.length) return t('targets.noDays');
    const days = formatList(weekdays.map((day) => formatWeekday(day, 'short')));
    return time ? t('targets.days', { days, time }) : days;
}

/** Week 3 of 12 */
export function positionWords({ state, week, weeks, stage }: ProgrammePosition): string {
    return t(`programme.${state}`, { week, weeks, date: formatDate(stage.first, 'dayMonth') });
}
