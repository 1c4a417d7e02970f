import { distinct } from 'domain/labels/words';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import { dosingOn, stateOn } from 'domain/medicines/schedule';
import {
    type Compartment,
    isSecondDose,
    type PillBoxRow,
    weekTotal,
} from 'domain/pill-box/pillBox';
import { amountWords, medicineTitle, numberWords } from 'src/features/medicines/doseWords';
import { capitalised, dosingWords } from 'src/features/medicines/scheduleWords';
import { formatDate, formatFacts, formatList } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import type { PillBoxWeek } from './usePillBox';

const t = i18n.getFixedT(null, 'pill-box');

const timesIn = ({ rows }: Compartment): string[] => distinct(rows.map(({ time }) => time));

/** Friday 8 January to Thursday 14 January */
export function weekWords({ dates }: PillBoxWeek): string {
    const [first, last] = [dates[0], dates.at(-1)].map((date = '') => formatDate(date, 'day'));
    return t('week', { first, last });
}

/** Morning · 08:00 */
export function compartmentWords(compartment: Compartment): string {
    return formatFacts(t(`compartment.${compartment.name}`), formatList(timesIn(compartment)));
}

/** 7 tablets in all, after the row's time if its compartment has several. */
export function rowDetail(row: PillBoxRow, compartment: Compartment): string {
    const amount = amountWords({ amount: weekTotal(row), unit: row.unit });
    return formatFacts(timesIn(compartment).length > 1 && row.time, t('total', { amount }));
}

/** Friday 1, Saturday ½ and so on, for a screen reader. */
export function spokenWeek({ amounts, unit }: PillBoxRow, { dayNames }: PillBoxWeek): string {
    const words = new Map(
        distinct(amounts).map((one) => [one, one ? numberWords(one, unit) : t('none')]),
    );
    return formatList(amounts.map((amount, day) => `${dayNames.long[day]} ${words.get(amount)}`));
}

export function rowCaution(row: PillBoxRow, compartment: Compartment, week: PillBoxWeek): string {
    return formatFacts(
        isSecondDose(row, compartment) && t('secondDose'),
        week.keptInPack.includes(row.medicineId) && t('keptInPack'),
    );
}

/** A medicine that is not in the box, as it stands on the box's first day. */
export function outsideWords(
    plan: MedicinePlan,
    { dates: [first = ''] }: PillBoxWeek,
    now: Date,
): { title: string; detail: string } {
    const regimen = currentRegimen(plan, now);
    const [state, dosing] = [stateOn(regimen, first), dosingOn(regimen, first)];
    const isInUse = state === 'taking' || state === 'asNeeded';
    return {
        title: medicineTitle(plan.medicine.name, dosing.strength),
        detail: isInUse ? capitalised(dosingWords(dosing)) : t(`outside.${state}`),
    };
}
