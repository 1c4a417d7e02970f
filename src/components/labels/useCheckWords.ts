import { useTranslation } from 'react-i18next';

import type { Clash, MedicineCheck } from 'domain/labels/checkMedicines';
import type { Finding } from 'domain/labels/interactions';
import { formatList } from 'src/locales/format';

interface CheckWords {
    otherName: (clash: Clash) => string;
    reason: (finding: Finding) => string;
    /** What was and was not understood of a name. */
    gap: (check: MedicineCheck) => string;
}

export function useCheckWords(): CheckWords {
    const { t } = useTranslation('labels');
    return {
        otherName: ({ other: { name, isOver } }) => (isOver ? t('justEnded', { name }) : name),
        reason: ({ reason, quotedFrom: title }) => (title ? t('quote', { title, reason }) : reason),
        gap: ({ understood, partlyCheckedAs, unknownWords, couldBe }) => {
            if (couldBe.length) return t('gap.couldBe', { names: formatList(couldBe) });
            if (understood === 'none') return t('gap.none');
            return t('gap.part', {
                names: formatList(partlyCheckedAs),
                words: formatList(unknownWords.map((word) => t('gap.word', { word }))),
            });
        },
    };
}
