import { changeKind } from 'domain/medicines/changes';
import type { Gap } from 'domain/medicines/gaps';
import type { Reason, RegimenChange } from 'domain/medicines/records';
import type { Regimen } from 'domain/medicines/regimen';
import { MINUTE } from 'domain/time/units';
import { formatWhen } from 'src/features/agenda/words';
import { formatDate, formatDuration, formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { formWords } from './doseWords';
import { capitalised, stepsWords, strengthAndDosingWords } from './scheduleWords';
import { pauseWords, zoneWords } from './stateWords';

const t = i18n.getFixedT(null, 'medicines');

/** Stopped or, given an author, Stopped by Sample Nurse */
export function changeWords(change: RegimenChange, author?: string): string {
    const what = t(`changes.kind.${changeKind(change)}`);
    return author ? t('changes.by', { what, author }) : what;
}

/** Side effects · A cough at night */
export function reasonWords({ reasonCode, reason }: Reason): string {
    const isNamed = reasonCode && reasonCode !== 'other';
    return formatFacts(isNamed && t(`reason.${reasonCode}`), reason);
}

export function gapWords(gap: Gap, zone: string, now: Date): string {
    return t('ask.gap.message', {
        earlier: capitalised(formatWhen(gap.earlier.dueAt, zone, now)),
        later: formatWhen(gap.later.dueAt, zone, now),
        gap: formatDuration(gap.minutes * MINUTE),
        usual: formatDuration(gap.usualMinutes * MINUTE),
    });
}

export interface Difference {
    aspect: string;
    before: string;
    after: string;
}

type Words = (regimen: Regimen, today: string) => string | false | null;

const ASPECTS = {
    dosing: ({ dosing }) => capitalised(strengthAndDosingWords(dosing)),
    form: ({ dosing }) => formWords(dosing.form),
    firstDay: ({ dosing: { repeat } }) => 'firstDay' in repeat && formatDate(repeat.firstDay),
    steps: ({ steps }, today) => stepsWords(steps, today),
    instructions: ({ instructions }) => instructions,
    startDate: ({ startDate }) => formatDate(startDate),
    endDate: ({ endDate }) => endDate && formatDate(endDate),
    pause: ({ pause }, today) => pause && pauseWords(pause, today),
    zone: ({ zone }) => zoneWords(zone),
} satisfies Record<string, Words>;

/** The name before the first of these changes, beside the name after the last. */
export function nameDifferences(changes: RegimenChange[]): Difference[] {
    const [first, ...rest] = changes.flatMap(({ renamed }) => renamed ?? []);
    if (!first) return [];
    const { after } = rest.at(-1) ?? first;
    return [{ aspect: t('changes.aspect.name'), before: first.before, after }];
}

export function differencesBetween(before: Regimen, after: Regimen, today: string): Difference[] {
    return (Object.keys(ASPECTS) as (keyof typeof ASPECTS)[])
        .map((aspect) => ({
            aspect: t(`changes.aspect.${aspect}`),
            before: ASPECTS[aspect](before, today) || t('changes.none'),
            after: ASPECTS[aspect](after, today) || t('changes.none'),
        }))
        .filter((difference) => difference.before !== difference.after);
}
