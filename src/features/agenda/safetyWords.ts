import { followingDose } from 'domain/agenda/doseChecks';
import {
    adviceFor,
    cautionFor,
    type Caution,
    type DoseContext,
    laterDoses,
} from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { i18n } from 'src/locales/i18n';

import { type Clock, formatWhen } from './words';

const t = i18n.getFixedT(null, 'agenda');

/** `note` is short enough for a row. */
export function cautionWords(
    dose: Occurrence,
    caution: Caution,
    now: Date,
    clock: Clock,
): Record<'note' | 'title' | 'message', string> {
    const { doneAt, dueAt, timeZone, title: other } = caution.other;
    return t(`caution.${caution.kind}`, {
        returnObjects: true,
        name: dose.title,
        other,
        when: formatWhen(doneAt ?? dueAt, timeZone, now, clock),
        until: 'until' in caution && formatWhen(caution.until, dose.timeZone, now, clock),
    });
}

export function cautionNote(
    dose: Occurrence,
    context: DoseContext,
    clock: Clock,
): string | undefined {
    const caution = cautionFor(dose, context);
    return caution && cautionWords(dose, caution, context.now, clock).note;
}

/** Leave this dose out. The next is due today at 20:00. */
export function adviceWords(dose: Occurrence, context: DoseContext, clock: Clock): string {
    const { now } = context;
    const advice = t(`missed.advice.${adviceFor(dose, context) ?? 'ask'}`);
    const following = followingDose(dose, laterDoses(dose, context), now);
    if (!following) return advice;
    const when = formatWhen(following.doneAt ?? following.dueAt, following.timeZone, now, clock);
    return t(following.doneAt ? 'missed.nextTaken' : 'missed.next', { advice, when });
}
