import { DAY, HOUR } from 'domain/time/units';

/** What a label says about a missed dose. */
export type MissedDoseRule =
    | { take: 'never' }
    | { take: 'same-day' }
    /** On the same day, even together with the next dose. */
    | { take: 'with-next' }
    | { take: 'unless-nearly-due' }
    | { take: 'before-next'; by: number }
    | { take: 'up-to'; late: number; then: 'leave' | 'ask' };

/** A label's rule, with the way of taking the medicine that it is for. */
export type LabelRule = MissedDoseRule & {
    ingredients: string[];
    milligrams?: number;
    timesADay?: number;
    everyDays?: number;
};

/** The first row that fits decides. docs/clinical-rules.md gives the basis of each. */
export const MISSED_DOSE_RULES: LabelRule[] = [
    { ingredients: ['ticagrelor', 'atorvastatin', 'rosuvastatin', 'metoprolol'], take: 'never' },
    { ingredients: ['rivaroxaban'], milligrams: 2.5, take: 'never' },
    { ingredients: ['rivaroxaban'], milligrams: 15, timesADay: 2, take: 'with-next' },
    { ingredients: ['rivaroxaban'], timesADay: 1, take: 'same-day' },
    { ingredients: ['apixaban', 'edoxaban', 'warfarin'], take: 'same-day' },
    { ingredients: ['dabigatran'], take: 'before-next', by: 6 * HOUR },
    { ingredients: ['clopidogrel', 'prasugrel'], take: 'unless-nearly-due' },
    {
        ingredients: ['simvastatin', 'dapagliflozin', 'sertraline', 'lansoprazole'],
        take: 'unless-nearly-due',
    },
    { ingredients: ['amlodipine'], timesADay: 1, take: 'up-to', late: 12 * HOUR, then: 'leave' },
    { ingredients: ['semaglutide'], everyDays: 1, take: 'never' },
    { ingredients: ['semaglutide'], everyDays: 7, take: 'up-to', late: 5 * DAY, then: 'leave' },
    // Any later, and the prescriber may want to start the schedule afresh.
    { ingredients: ['evolocumab', 'alirocumab'], take: 'up-to', late: 7 * DAY, then: 'ask' },
    { ingredients: ['inclisiran'], take: 'up-to', late: 89 * DAY, then: 'ask' },
];

/** The next dose is "nearly due" once this share of the time to it has gone. */
export const NEARLY_DUE_SHARE = 0.5;

/** No label says how near the next dose a late one becomes a double, so this near the app says to ask. */
export const ASK_WHEN_NEXT_WITHIN = 2 * HOUR;
