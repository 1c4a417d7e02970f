import type { Medicine } from '../records';
import type { Dosing, Repeat } from '../regimen';

/** A dosing as its fields hold it. Fields that are out of sight keep what was typed in them. */
export interface DosingValues {
    kind: Medicine['kind'];
    strength: string;
    form: string;
    unit: string;
    amount: string;
    /** The upper end of a range, for a medicine taken when needed. */
    upTo: string;
    amountsDiffer: boolean;
    times: { time: string; amount: string }[];
    whenNeeded: boolean;
    dailyMax: string;
    minGap: string;
    minGapUnit: 'minutes' | 'hours';
    /** `null` while it is known only that the days differ. */
    repeat: Repeat['kind'] | 'weeks' | null;
    weekdays: number[];
    /** Monday first. */
    weekdayAmounts: string[];
    alternatingAmounts: string[];
    /** Days, weeks or months, as `repeat` says. */
    every: string;
    daysOn: string;
    daysOff: string;
    firstDay: string;
}

export const BLANK_DOSING: Dosing = {
    strength: '',
    form: 'tablet',
    unit: 'tablet',
    slots: [],
    repeat: { kind: 'daily' },
    asNeeded: null,
};

/** Text that reads back as the same number: `1.125` alone could be taken for thousands. */
function typed(value: number | null | undefined): string {
    return String(value ?? '').replace(/^[1-9]\d*\.\d{3}$/, '$&0');
}

function repeatValues(repeat: Repeat): Pick<DosingValues, 'repeat' | 'every'> {
    if (repeat.kind === 'interval' && repeat.every % 7 === 0) {
        return { repeat: 'weeks', every: typed(repeat.every / 7) };
    }
    return { repeat: repeat.kind, every: 'every' in repeat ? typed(repeat.every) : '' };
}

export function dosingValues(dosing: Dosing, kind: Medicine['kind']): DosingValues {
    const { strength, form, unit, slots, repeat, asNeeded } = dosing;
    const amountsDiffer = new Set(slots.map(({ amount }) => amount)).size > 1;
    const gap = asNeeded?.minGapMinutes;
    const inMinutes = gap && gap % 60 !== 0;
    return {
        kind,
        strength,
        form,
        unit,
        amount: amountsDiffer ? '' : typed((asNeeded ?? slots[0])?.amount),
        upTo: typed(asNeeded?.upTo),
        amountsDiffer,
        times: slots.map(({ time, amount }) => ({ time, amount: typed(amount) })),
        whenNeeded: asNeeded !== null,
        dailyMax: typed(asNeeded?.dailyMax),
        minGap: typed(inMinutes ? gap : gap && gap / 60),
        minGapUnit: inMinutes ? 'minutes' : 'hours',
        ...repeatValues(repeat),
        weekdays: repeat.kind === 'weekdays' ? repeat.days : [],
        weekdayAmounts:
            repeat.kind === 'weekdayAmounts'
                ? repeat.amounts.map(typed)
                : Array<string>(7).fill(''),
        alternatingAmounts: repeat.kind === 'alternating' ? repeat.amounts.map(typed) : ['', ''],
        daysOn: repeat.kind === 'cycle' ? typed(repeat.on) : '',
        daysOff: repeat.kind === 'cycle' ? typed(repeat.off) : '',
        firstDay: 'firstDay' in repeat ? repeat.firstDay : '',
    };
}

/** The ways in which days can differ. Only a medicine has amounts. */
export const REPEATS = {
    drug: ['weekdays', 'weekdayAmounts', 'alternating', 'interval', 'weeks', 'months', 'cycle'],
    otherTreatment: ['weekdays', 'interval', 'weeks', 'months', 'cycle'],
} as const;

/** Whether its days are counted from a first one, rather than named. */
export function hasFirstDay(repeat: DosingValues['repeat']): boolean {
    return ![null, 'daily', 'weekdays', 'weekdayAmounts'].includes(repeat);
}

export function hasAmountPerDay({
    whenNeeded,
    repeat,
}: Pick<DosingValues, 'whenNeeded' | 'repeat'>): boolean {
    return !whenNeeded && (repeat === 'weekdayAmounts' || repeat === 'alternating');
}

export function hasAmountPerTime(
    values: Pick<DosingValues, 'kind' | 'whenNeeded' | 'repeat' | 'amountsDiffer' | 'times'>,
): boolean {
    const { kind, whenNeeded, amountsDiffer, times } = values;
    if (kind !== 'drug' || whenNeeded || hasAmountPerDay(values)) return false;
    return amountsDiffer && times.length > 1;
}

/** Where the quick picks put their times, until the person moves them. */
export const QUICK_TIMES = [['08:00'], ['08:00', '20:00'], ['08:00', '14:00', '20:00']] as const;
