/** The times that stand for a part of the day in pasted directions, until the person moves them. */
export const USUAL_TIMES = {
    morning: '08:00',
    noon: '12:00',
    lunch: '13:00',
    afternoon: '16:00',
    teatime: '18:00',
    evening: '20:00',
    night: '22:00',
} as const;

/** The places of a 1-0-1 or 1-0-1-0 scheme. */
export const SCHEME_TIMES = [
    USUAL_TIMES.morning,
    USUAL_TIMES.lunch,
    USUAL_TIMES.evening,
    USUAL_TIMES.night,
];

export const FOUR_TIMES_A_DAY = ['08:00', '12:00', '16:00', '20:00'];

/** "Every 8 hours" and the like, by the hours between doses. */
export const ROUND_THE_CLOCK: Record<number, string[]> = {
    4: ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'],
    6: ['00:00', '06:00', '12:00', '18:00'],
    8: ['07:00', '15:00', '23:00'],
    12: ['08:00', '20:00'],
};

/** A course "for 3 months" is counted as a pharmacy counts it. Twelve months are 365 days. */
export const DAYS_IN_A_COURSE_MONTH = 30;
