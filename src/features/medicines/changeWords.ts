import { changeKind } from 'domain/medicines/changes';
import type { Gap } from 'domain/medicines/gaps';
import { pausesOf } from 'domain/medicines/pauses';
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

/** It was: 1 tablet of 5 mg at 08:00, every day */
export function deletedWords({ dosing }: Regimen): string {
    return t('deleted.was', { schedule: strengthAndDosingWords(dosing) });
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

const ASPECTS = {
    dosing: ({ dosing }) => capitalised(strengthAndDosingWords(dosing)),
    form: ({ dosing }) => formWords(dosing.form),
    firstDay: ({ dosing: { repeat } }) => 'firstDay' in repeat && formatDate(repeat.firstDay),
    steps: ({ steps }) => stepsWords(steps),
    instructions: ({ instructions }) => instructions,
    startDate: ({ startDate }) => formatDate(startDate),
    endDate: ({ endDate }) => endDate && formatDate(endDate),
    pause: (regimen) =>
        pausesOf(regimen)
            .map((pause) => pauseWords(pause))
            .join('\n'),
    zone: ({ zone }) => zoneWords(zone),
} satisfies Record<string, (regimen: Regimen) => string | false | null>;

/** Each part of a regimen in words. Dates are in full, so that they read the same on any day. */
export function regimenFacts(regimen: Regimen): { label: string; value: string }[] {
    return (Object.keys(ASPECTS) as (keyof typeof ASPECTS)[]).map((aspect) => ({
        label: t(`changes.aspect.${aspect}`),
        value: ASPECTS[aspect](regimen) || '',
    }));
}

function difference(aspect: string, before = '', after = ''): Difference[] {
    const none = t('changes.none');
    return before === after ? [] : [{ aspect, before: before || none, after: after || none }];
}

/** The name and purpose before the first of these changes, beside those after the last. */
export function detailDifferences(changes: RegimenChange[]): Difference[] {
    return (['renamed', 'purpose'] as const).flatMap((detail) => {
        const edits = changes.flatMap((change) => change[detail] ?? []);
        return difference(t(`changes.aspect.${detail}`), edits[0]?.before, edits.at(-1)?.after);
    });
}

export function differencesBetween(before: Regimen, after: Regimen): Difference[] {
    const former = regimenFacts(before);
    return regimenFacts(after).flatMap(({ label, value }, index) =>
        difference(label, former[index]?.value, value),
    );
}

/** What one change's author altered. */
export function differencesIn(change: RegimenChange): Difference[] {
    const { replaces, regimen } = change;
    return [...detailDifferences([change]), ...differencesBetween(replaces ?? regimen, regimen)];
}
