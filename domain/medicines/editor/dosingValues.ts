import type { Medicine } from '../records';
import type { Dosing, Repeat } from '../regimen';

/** A dosing as its fields hold it. Fields that are out of sight keep what was typed in them. */
export interface DosingValues {
    kind: Medicine['kind'];
    strength: string;
    form: string;
    unit: string;
    amount: string;
    amountsDiffer: boolean;
    times: { time: string; amount: string }[];
    whenNeeded: boolean;
    dailyMax: string;
    minGap: string;
    minGapUnit: 'minutes' | 'hours';
    repeat: Repeat['kind'];
    weekdays: number[];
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
        amountsDiffer,
        times: slots.map(({ time, amount }) => ({ time, amount: typed(amount) })),
        whenNeeded: asNeeded !== null,
        dailyMax: typed(asNeeded?.dailyMax),
        minGap: typed(inMinutes ? gap : gap && gap / 60),
        minGapUnit: inMinutes ? 'minutes' : 'hours',
        repeat: repeat.kind,
        weekdays: repeat.kind === 'weekdays' ? repeat.days : [],
        every: repeat.kind === 'interval' ? typed(repeat.every) : '',
        daysOn: repeat.kind === 'cycle' ? typed(repeat.on) : '',
        daysOff: repeat.kind === 'cycle' ? typed(repeat.off) : '',
        firstDay: 'firstDay' in repeat ? repeat.firstDay : '',
    };
}

export function hasAmountPerTime(
    values: Pick<DosingValues, 'kind' | 'whenNeeded' | 'amountsDiffer' | 'times'>,
): boolean {
    const { kind, whenNeeded, amountsDiffer, times } = values;
    return kind === 'drug' && !whenNeeded && amountsDiffer && times.length > 1;
}

/** Where the quick picks put their times, until the person moves them. */
export const QUICK_TIMES = [['08:00'], ['08:00', '20:00'], ['08:00', '14:00', '20:00']] as const;
