import type { Profile } from 'domain/account/records';
import type { AllergyList } from 'domain/allergies/allergies';
import { type CardMedicine, nextDoseToState } from 'domain/medicine-card/medicineCard';
import { firstUnpausedDay, pausesOf } from 'domain/medicines/pauses';
import { localDate } from 'domain/time/zone';
import { allergiesInFull } from 'src/features/allergies/allergyWords';
import { amountWords, medicineTitle } from 'src/features/medicines/doseWords';
import {
    capitalised,
    dosingWords,
    strengthAndDosingWords,
} from 'src/features/medicines/scheduleWords';
import { zoneWords } from 'src/features/medicines/stateWords';
import { formatDate, formatDateTime, formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import type { TakenDose } from './readLastTaken';

const t = i18n.getFixedT(null, 'medicine-card');

export interface CardLine {
    id: string;
    title: string;
    isClotMedicine: boolean;
    /** That it is paused or yet to start. Otherwise empty. */
    status: string;
    schedule: string;
    /** What lies ahead: its next dose, step or pause, and its last day. */
    outlook: string[];
    instructions: string;
    reason: string;
    lastTaken: string | null;
}

/** All that the card says, on screen and on paper. Paper is read later, so nothing says "today". */
export interface MedicineCard {
    name: string;
    /** The year of birth and the heart event. */
    about: string[];
    allergies: string;
    hasAllergies: boolean;
    clinicPhone: string | undefined;
    medicines: CardLine[];
    made: string;
}

const day = (date: string): { date: string } => ({ date: formatDate(date, 'medium') });

function statusWords({ state, regimen }: CardMedicine, today: string): string {
    if (state === 'upcoming') return t('starts', day(regimen.startDate));
    if (state !== 'paused') return '';
    const resumeOn = firstUnpausedDay(regimen, today);
    return resumeOn ? t('pausedUntil', day(resumeOn)) : t('paused');
}

function outlookLines(entry: CardMedicine, today: string, now: Date): string[] {
    const {
        steps: [step],
        endDate,
    } = entry.regimen;
    const next = nextDoseToState(entry, now);
    const pause = pausesOf(entry.regimen).find(({ from }) => from > today);
    return [
        next && t('nextDose', { ...day(next.date), amount: amountWords(next) }),
        step && t('step', { ...day(step.from), dosing: strengthAndDosingWords(step.dosing) }),
        pause && t('pauses', day(pause.from)),
        endDate && t('lastDay', day(endDate)),
    ].flatMap((line) => line ?? []);
}

/** It names the strength only where that is not the present one. */
function takenWords({ doneAt, dose }: TakenDose, { regimen }: CardMedicine, zone: string): string {
    const when = formatDateTime(doneAt, zone);
    const amount =
        dose &&
        formatFacts(amountWords(dose), dose.strength !== regimen.dosing.strength && dose.strength);
    return amount ? t('taken', { when, amount }) : when;
}

function cardLine(entry: CardMedicine, { profile, lastTaken }: CardFacts, now: Date): CardLine {
    const { id, name, reason } = entry.plan.medicine;
    const { dosing, instructions, zone } = entry.regimen;
    const today = localDate(now, profile.timeZone);
    const taken = lastTaken[id];
    return {
        id,
        title: medicineTitle(name, dosing.strength),
        isClotMedicine: entry.isClotMedicine,
        status: statusWords(entry, today),
        schedule: formatFacts(
            capitalised(dosingWords(dosing)),
            zone !== profile.timeZone && dosing.slots.length > 0 && zoneWords(zone),
        ),
        outlook: outlookLines(entry, today, now),
        instructions,
        reason,
        lastTaken: taken ? takenWords(taken, entry, profile.timeZone) : null,
    };
}

interface CardFacts {
    profile: Profile;
    allergies: AllergyList;
    clinicPhone: string | undefined;
    medicines: CardMedicine[];
    /** By medicine id. */
    lastTaken: Record<string, TakenDose | null>;
}

export function cardWords(facts: CardFacts, now: Date): MedicineCard {
    const { profile, allergies, clinicPhone, medicines } = facts;
    const { displayName, birthYear, eventDate, timeZone: zone } = profile;
    return {
        name: displayName,
        about: [t('born', { birthYear }), t('event', { date: formatDate(eventDate) })],
        allergies: allergiesInFull(allergies),
        hasAllergies: allergies.status === 'some',
        clinicPhone,
        medicines: medicines.map((entry) => cardLine(entry, facts, now)),
        made: t('made', { when: formatDateTime(now, zone), zone: zoneWords(zone) }),
    };
}

/** The card's medicines under their headings. A heading with none is left out. */
export function cardGroups({ medicines }: MedicineCard): { title: string; lines: CardLine[] }[] {
    const clot = medicines.filter(({ isClotMedicine }) => isClotMedicine);
    return [
        { title: t('clot'), lines: clot },
        { title: t(clot.length ? 'others' : 'all'), lines: medicines.slice(clot.length) },
    ].filter(({ lines }) => lines.length > 0);
}
