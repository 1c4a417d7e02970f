import type { MedicineUse, Use } from 'domain/medicine-review/medicineReview';
import type { SupplyOutlook } from 'domain/medicines/supply';
import { amountWords } from 'src/features/medicines/doseWords';
import { refillWords } from 'src/features/medicines/stateWords';
import { formatPercent } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'medicine-review');

/** The main figure, then the rest: 92%, 13 of 14. A medicine may have been both regular and as needed. */
export function takenWords(
    { planned, asNeededUses }: Use,
    isAsNeeded: boolean,
): [string, ...string[]] {
    const share =
        planned.percent === null
            ? []
            : [formatPercent(planned.percent), t('taken', { ...planned })];
    const uses = isAsNeeded || asNeededUses ? [t('uses', { count: asNeededUses })] : [];
    const [figure = t('noneDue'), ...rest] = [...share, ...uses];
    return [figure, ...rest];
}

/** 3 skipped: ran out; 1 extra dose */
export function departureWords({ skips, extraDoses, otherAmounts }: MedicineUse): string[] {
    return [
        ...skips.map(({ reason, count }) =>
            t('skipped', { count, reason: t(`skipReason.${reason}`) }),
        ),
        ...(extraDoses ? [t('extra', { count: extraDoses })] : []),
        ...(otherAmounts ? [t('otherAmounts', { count: otherAmounts })] : []),
    ];
}

/** How long it lasts, then how much that is: 28 days, 56 tablets left */
export function supplyWords(outlook: SupplyOutlook, unit: string): [string, string] {
    const left = i18n.t('medicines:supply.left', {
        amount: amountWords({ amount: outlook.left, unit }),
    });
    if (outlook.refillDue) return [refillWords(outlook), outlook.left ? left : ''];
    return outlook.runsOut
        ? [i18n.t('time.days', { count: outlook.runsOut.inDays }), left]
        : [left, ''];
}
