/** What a reading may be, both ends included. */
export const READING_RANGES = {
    kg: { min: 30, max: 250 },
    systolic: { min: 70, max: 250 },
    diastolic: { min: 40, max: 150 },
    bpm: { min: 30, max: 220 },
    dietScore: { min: 1, max: 5 },
    minutes: { min: 1, max: 1440 },
    cigarettes: { min: 0, max: 100 },
    labValue: { min: 0, max: 10_000_000 },
} as const;

/** Any one of these is enough. */
export const URGENT_READING = {
    systolicFrom: 180,
    diastolicFrom: 110,
    restingRateAbove: 120,
} as const;

export const LOW_READING = { systolicBelow: 90, restingRateBelow: 45 } as const;

/** How long the Health tab repeats a reading's notice, unless a newer reading replaces it. */
export const NOTICE_HOURS = 24;
