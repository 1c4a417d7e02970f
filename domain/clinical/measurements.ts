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

/** How far a pressure or rate may lie outside its range once the patient says that it is real. */
export const CONFIRMED_RANGES = {
    systolic: { min: 30, max: 350 },
    diastolic: { min: 15, max: 250 },
    bpm: { min: 15, max: 350 },
} as const;

/** Any one of these is enough. */
export const URGENT_READING = {
    systolicFrom: 180,
    diastolicFrom: 110,
    systolicBelow: 80,
    restingRateAbove: 120,
    restingRateUpTo: 40,
    /** With a systolic that `LOW_READING` calls low. */
    pulseWithLowPressureAbove: 100,
} as const;

export const LOW_READING = { systolicBelow: 90, restingRateBelow: 45 } as const;

export const LAB_LIMITS = {
    potassium: { urgentUpTo: 2.9, warningFrom: 5.5, urgentFrom: 6 },
    inr: { warningAbove: 4, urgentFrom: 5 },
    glucose: {
        'mmol/L': { urgentUpTo: 2.8, warningBelow: 3.9, urgentAbove: 22.2 },
        'mg/dL': { urgentUpTo: 50, warningBelow: 70, urgentAbove: 400 },
        /** A value without a unit, as the API allows, is read as mg/dL from here on. */
        milligramsFrom: 35,
    },
    egfr: { urgentBelow: 15, warningBelow: 30 },
} as const;

export const WEIGHT_GAIN = { overKg: 2, withinDays: 3 } as const;

export const WEEKLY_PRESSURE = {
    fewestReadings: 5,
    notice: { systolic: 135, diastolic: 85 },
    warning: { systolic: 160, diastolic: 100 },
} as const;

export const FAST_AT_REST = { above: 100, daysInWeek: 3 } as const;

export const SMOKE_FREE_DAYS = 7;

/** How long the Health tab repeats a reading's notice, unless a newer reading replaces it. */
export const NOTICE_HOURS = 24;
