import { firstUnpausedDay, pausesOf } from 'domain/medicines/pauses';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { Pause, Regimen } from 'domain/medicines/regimen';
import type { Expiry, SupplyOutlook } from 'domain/medicines/supply';
import { localDate } from 'domain/time/zone';
import { placeOf } from 'src/features/agenda/words';
import { formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { dayWords } from './scheduleWords';

const t = i18n.getFixedT(null, 'medicines');

/** Starts tomorrow; Paused, starts again 12 January; Stopped yesterday */
export function stateWords(plan: MedicinePlan, now: Date): string {
    const regimen = currentRegimen(plan, now);
    const { startDate, endDate, stops, zone } = regimen;
    const state = currentState(plan, now);
    const today = localDate(now, zone);
    const resumeOn = firstUnpausedDay(regimen, today);
    if (state === 'asNeeded') return t(`editor.whenNeeded.${plan.medicine.kind}`);
    if (state === 'paused' && !resumeOn) return t('state.pausedOpenEnded');
    const dates = {
        upcoming: startDate,
        taking: today,
        paused: resumeOn,
        finished: endDate,
        stopped: localDate(stops[0] ?? now, zone),
    };
    return t(`state.${state}`, { day: dayWords(dates[state] ?? today, today) });
}

export function pauseWords({ from, resumeOn }: Pause, today?: string): string {
    const days = { from: dayWords(from, today), resumeOn: resumeOn && dayWords(resumeOn, today) };
    return t(resumeOn ? 'state.pauseWithEnd' : 'state.pauseWithoutEnd', days);
}

/** New York time */
export function zoneWords(zone: string): string {
    return t('state.zone', { place: placeOf(zone) });
}

/** What today's dosing does not tell: a coming step, pause or end, or another zone's clocks. */
export function outlookWords(regimen: Regimen, zone: string, today: string): string {
    const { steps, endDate } = regimen;
    const pause = pausesOf(regimen).find(({ from }) => from > today);
    const on = (date: string): { day: string } => ({ day: dayWords(date, today) });
    return formatFacts(
        regimen.zone !== zone && regimen.dosing.slots.length > 0 && zoneWords(regimen.zone),
        steps[0] && t('state.changes', on(steps[0].from)),
        pause && t('state.pauses', on(pause.from)),
        endDate && t('state.lastDay', on(endDate)),
    );
}

export function refillWords({ left, runsOut }: SupplyOutlook): string {
    if (left === 0) return t('supply.none');
    if (!runsOut) return t('supply.low');
    return runsOut.inDays
        ? t('supply.runsOut', { count: runsOut.inDays })
        : t('supply.runsOutToday');
}

/** Expires 1 February; Expired yesterday */
export function expiryWords({ date, inDays }: Expiry, today: string): string {
    return t(inDays < 0 ? 'supply.expired' : 'supply.expires', { day: dayWords(date, today) });
}
