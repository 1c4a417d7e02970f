import type { Occurrence } from 'domain/agenda/occurrence';
import {
    KEEP_FROM_NITRATE,
    NITRATE_EPISODES_IN_A_WEEK,
    NITRATE_REPEAT_WITHIN,
} from 'domain/clinical/safety';
import type { Identify, MedicineIdentity } from 'domain/labels/identify';
import type { Medicine } from 'domain/medicines/records';
import { MINUTE } from 'domain/time/units';

import type { Detection, Severity } from './detection';
import {
    countInWeek,
    lastOf,
    recurrences,
    type Stretch,
    stretchesOf,
    timeBetween,
} from './stretches';

export interface NitrateUseFinding {
    kind: 'nitrate-used';
    medicineId: string;
    name: string;
    /** The episodes of the week that ends with the latest. The rest describes that latest one. */
    episodesInWeek: number;
    uses: number;
    /** From its first use to its last. */
    minutes: number;
    atRest: boolean;
    notGone: boolean;
}

export interface NitrateClashFinding {
    kind: 'nitrate-clash';
    /** Of the nitrate. */
    medicineId: string;
    /** The names of the two that were taken closest together, in the order of taking. */
    first: string;
    second: string;
    minutesApart: number;
}

/** A dose or use that the patient confirmed, with what is in it. */
export type Taken = Occurrence & { doneAt: string; identity: MedicineIdentity };

/** The confirmed doses, in the order of taking. One whose medicine is deleted goes by its own title. */
export function takenAmong(
    occurrences: Occurrence[],
    medicines: Medicine[],
    identify: Identify,
): Taken[] {
    const identities = new Map<string, MedicineIdentity>();
    return occurrences
        .flatMap((occurrence) => {
            const { doneAt, dose, taskId, title } = occurrence;
            if (!doneAt || !dose) return [];
            const key = [taskId, title, dose.form].join();
            const medicine = medicines.find(({ id }) => id === taskId);
            const identity =
                identities.get(key) ??
                identify({ name: title, kind: dose.kind, ...medicine, form: dose.form });
            identities.set(key, identity);
            return [{ ...occurrence, doneAt, identity }];
        })
        .sort((a, b) => (a.doneAt + a.id < b.doneAt + b.id ? -1 : 1));
}

/** Isosorbide dinitrate has tablets of both kinds, and only taking it when needed tells them apart. */
export function relievesChestPain(
    { groups, ingredients }: MedicineIdentity,
    { dose }: Occurrence,
): boolean {
    if (groups.includes('shortActingNitrate')) return true;
    return ingredients.includes('isosorbide dinitrate') && dose?.asNeeded === true && !dose.extra;
}

/** A planned dose, such as one before exercise, is no sign of chest pain unless the patient says so. */
export function isForChestPain(use: Taken): boolean {
    return relievesChestPain(use.identity, use) && Boolean(use.dose?.asNeeded || use.chestPain);
}

function episodesAmong(taken: Taken[]): Stretch<Taken>[] {
    return stretchesOf(
        taken.filter(isForChestPain),
        (previous, next) => timeBetween(previous.doneAt, next.doneAt) <= NITRATE_REPEAT_WITHIN,
    );
}

export type ChestPainEpisode = Pick<NitrateUseFinding, 'uses' | 'minutes' | 'atRest' | 'notGone'>;

function describe(uses: Stretch<Taken>): ChestPainEpisode {
    return {
        uses: uses.length,
        minutes: Math.round(timeBetween(uses[0].doneAt, lastOf(uses).doneAt) / MINUTE),
        atRest: uses.some(({ chestPain }) => chestPain?.atRest === true),
        notGone: uses.some(({ chestPain }) => chestPain?.gone === false),
    };
}

/** The episode that a use of a short-acting nitrate belongs to. */
export function episodeOf(useId: string, taken: Taken[]): ChestPainEpisode | undefined {
    const uses = episodesAmong(taken).find((some) => some.some(({ id }) => id === useId));
    return uses && describe(uses);
}

export function isUrgentEpisode({ uses, atRest, notGone }: ChestPainEpisode): boolean {
    return uses > 1 || atRest || notGone;
}

export function detectNitrateUse(taken: Taken[]): Detection<NitrateUseFinding>[] {
    const episodes = episodesAmong(taken);
    const starts = episodes.map(([{ doneAt }]) => Date.parse(doneAt));
    const events = episodes.map((uses, place) => {
        const episodesInWeek = countInWeek(starts, place);
        const usual = episodesInWeek >= NITRATE_EPISODES_IN_A_WEEK ? 'warning' : 'notice';
        const severity: Severity = isUrgentEpisode(describe(uses)) ? 'urgent' : usual;
        return { uses, episodesInWeek, severity, since: uses[0].doneAt, at: lastOf(uses).doneAt };
    });

    return recurrences(events).map((stretch) => {
        const { uses, episodesInWeek, severity, at } = lastOf(stretch);
        const [{ taskId: medicineId, title: name }] = uses;
        return {
            key: `${stretch[0].uses[0].id}/nitrate-used`,
            severity,
            at,
            since: stretch[0].since,
            recordId: medicineId,
            evidence: stretch
                .flatMap((episode) => episode.uses)
                .flatMap(({ id, chestPain }) => [
                    id,
                    ...(chestPain?.atRest ? [`${id}/at-rest`] : []),
                    ...(chestPain?.gone === false ? [`${id}/not-gone`] : []),
                ]),
            finding: { kind: 'nitrate-used', medicineId, name, episodesInWeek, ...describe(uses) },
        };
    });
}

/** How far apart two medicines have to be kept. For any pair but this one, not at all. */
function gapNeeded(one: MedicineIdentity, other: MedicineIdentity): number {
    const [nitrate, partner] = one.groups.includes('nitrate') ? [one, other] : [other, one];
    if (!nitrate.groups.includes('nitrate') || !partner.groups.includes('erection')) return 0;
    return KEEP_FROM_NITRATE[partner.ingredients.includes('tadalafil') ? 'tadalafil' : 'usual'];
}

export interface NitrateClash {
    /** The nitrate or erection medicine that was taken too near. */
    other: Taken;
    until: Date;
}

/** What makes it dangerous to take this medicine at `at`. Of several, the one that lasts longest. */
export function nitrateClash(
    identity: MedicineIdentity,
    at: Date,
    taken: Taken[],
): NitrateClash | undefined {
    return taken
        .flatMap((other) => {
            const [gap, takenAt] = [gapNeeded(identity, other.identity), Date.parse(other.doneAt)];
            return Math.abs(+at - takenAt) < gap ? { other, until: new Date(takenAt + gap) } : [];
        })
        .sort((a, b) => +b.until - +a.until)[0];
}

/** Whether the rules on nitrates have anything to say about a medicine. */
export function bearsOnNitrates({ groups }: MedicineIdentity): boolean {
    return groups.includes('nitrate') || groups.includes('erection');
}

export function detectNitrateClashes(taken: Taken[]): Detection<NitrateClashFinding>[] {
    const relevant = taken.filter(({ identity }) => bearsOnNitrates(identity));
    if (!relevant.some(({ identity }) => identity.groups.includes('erection'))) return [];
    // Of doses with the same ingredients only the latest can be the nearest. Oldest first.
    const latest = new Map<string, Taken>();
    const pairs = relevant.flatMap((second) => {
        const isTooNear = ({ doneAt, identity }: Taken): boolean =>
            timeBetween(doneAt, second.doneAt) < gapNeeded(identity, second.identity);
        const first = [...latest.values()].findLast(isTooNear);
        const key = [...second.identity.groups, ...second.identity.ingredients].join();
        latest.delete(key);
        latest.set(key, second);
        return first ? { first, second, apart: timeBetween(first.doneAt, second.doneAt) } : [];
    });
    const overlapping = stretchesOf(
        pairs,
        (previous, next) => next.first.doneAt <= previous.second.doneAt,
    );

    return overlapping.map((stretch) => {
        const { first, second, apart } = stretch.reduce((a, b) => (b.apart < a.apart ? b : a));
        const { taskId } = first.identity.groups.includes('nitrate') ? first : second;
        return {
            key: `${stretch[0].first.id}/nitrate-clash`,
            severity: 'urgent',
            at: lastOf(stretch).second.doneAt,
            since: stretch[0].first.doneAt,
            recordId: taskId,
            evidence: [...new Set(stretch.flatMap((pair) => [pair.first.id, pair.second.id]))],
            finding: {
                kind: 'nitrate-clash',
                medicineId: taskId,
                first: first.title,
                second: second.title,
                minutesApart: Math.round(apart / MINUTE),
            },
        };
    });
}
