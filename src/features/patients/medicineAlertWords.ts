import type { MedicineFinding } from 'domain/patients/alert';
import type { AddedMedicineFinding } from 'domain/safety/addedMedicines';
import type { MedicineChangeFinding } from 'domain/safety/medicineChanges';
import type { MissedDosesFinding } from 'domain/safety/missedDoses';
import { isUrgentEpisode, type NitrateUseFinding } from 'domain/safety/nitrates';
import type { OtherAmountFinding } from 'domain/safety/otherAmounts';
import { MINUTE } from 'domain/time/units';
import { formatDuration, formatList } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { differencesBetween, reasonWords } from '../medicines/changeWords';
import { amountWords } from '../medicines/doseWords';
import { strengthAndDosingWords } from '../medicines/scheduleWords';
import { withReasons, type Wording } from './wording';

const t = i18n.getFixedT(null, 'alerts');

const timesWords = (times: number): string =>
    t(`times.${(['once', 'twice'] as const)[times - 1] ?? 'more'}`, { times });

const spanWords = (minutes: number): string => formatDuration(Math.max(1, minutes) * MINUTE);

function missedDoses({
    name,
    count,
    skipped,
    reasons,
    inARow,
    unsynced,
}: MissedDosesFinding): Wording {
    const what = skipped
        ? t(skipped < count ? 'doses.mixed' : 'doses.skipped', { name, times: timesWords(count) })
        : t(inARow && count > 1 ? 'doses.missedInARow' : 'doses.missed', { name, count });
    const why = reasons.map((reason) => reason !== 'other' && t(`doses.reason.${reason}`));
    return { label: withReasons(what, why), facts: [unsynced && t('doses.unsynced')] };
}

function otherAmount({ name, departure, times, latest }: OtherAmountFinding): Wording {
    const amount = latest && amountWords(latest);
    const planned =
        latest?.plannedAmount && amountWords({ ...latest, amount: latest.plannedAmount });
    return {
        label: t(`amount.${departure}`, { name, times: timesWords(times) }),
        facts: [amount && t(planned ? 'amount.insteadOf' : 'amount.latest', { amount, planned })],
    };
}

function nitrateUse(finding: NitrateUseFinding): Wording {
    const { name, uses, minutes, atRest, notGone, episodesInWeek: count } = finding;
    if (count > 1 && !isUrgentEpisode(finding)) {
        return { label: t('nitrate.frequent', { name, times: timesWords(count) }) };
    }
    const repeats = { name, times: timesWords(uses), span: spanWords(minutes) };
    const what = uses > 1 ? t('nitrate.repeated', repeats) : t('nitrate.used', { name });
    return {
        label: withReasons(what, [atRest && t('nitrate.atRest'), notGone && t('nitrate.notGone')]),
        facts: [count > 1 && t('nitrate.episodes', { count })],
    };
}

const listed = (
    key: 'allergies' | 'avoid' | 'clash' | 'unknownWords',
    names: string[],
): string | false => names.length > 0 && t(`medicine.${key}`, { names: formatList(names) });

function addition(finding: AddedMedicineFinding): Wording {
    const { name, clashesWith, avoidWith = [], allergies = [], understood = 'whole' } = finding;
    const { unknownWords = [], warnings = [] } = finding;
    return {
        label: withReasons(t('medicine.medicine-added', { name }), [
            allergies.length > 0 && t('medicine.allergy'),
            clashesWith.length > 0 && t('medicine.interaction'),
            ...warnings.map((kind) => t(`medicine.own.${kind}`)),
        ]),
        facts: [
            listed('allergies', allergies),
            listed('avoid', avoidWith),
            listed(
                'clash',
                clashesWith.filter((other) => !avoidWith.includes(other)),
            ),
            understood !== 'whole' && t(`medicine.understood.${understood}`),
            understood === 'part' && listed('unknownWords', unknownWords),
        ],
    };
}

function change(finding: MedicineChangeFinding): Wording {
    const { kind, how, name, newName, before, after, avoidWith = [], warnings = [] } = finding;
    const differences = before && after ? differencesBetween(before, after) : [];
    return {
        label: withReasons(t(`medicine.${how ?? kind}`, { name, newName }), [
            finding.lifted && t(`medicine.lifted.${finding.lifted}`),
            avoidWith.length > 0 && t('medicine.interaction'),
            ...warnings.map((warning) => t(`medicine.own.${warning}`)),
        ]),
        facts: [
            listed('avoid', avoidWith),
            reasonWords(finding),
            ...differences.map((difference) => t('medicine.difference', { ...difference })),
            before &&
                !differences.length &&
                !newName &&
                t('medicine.was', { dosing: strengthAndDosingWords(before.dosing) }),
            kind === 'medicine-conflict' && t('medicine.conflict'),
        ],
    };
}

export function medicineAlertWords(finding: MedicineFinding): Wording {
    switch (finding.kind) {
        case 'missed-doses':
            return missedDoses(finding);
        case 'other-amount':
            return otherAmount(finding);
        case 'nitrate-used':
            return nitrateUse(finding);
        case 'nitrate-clash': {
            const { first, second, minutesApart } = finding;
            const label = t('nitrate.clash', { first, second, span: spanWords(minutesApart) });
            return { label, facts: [t('nitrate.clashWhy')] };
        }
        case 'medicine-added':
            return addition(finding);
        default:
            return change(finding);
    }
}
