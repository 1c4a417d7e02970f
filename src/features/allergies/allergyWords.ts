import type { Allergy, AllergyConflict, AllergyList } from 'domain/allergies/allergies';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'allergies');

const commaList = (parts: (string | false)[]): string =>
    parts.filter(Boolean).join(i18n.t('list.comma'));

function withReaction({ substance, kind, reaction }: Allergy): string {
    const detail = commaList([kind === 'intolerance' && t('intolerance'), reaction]);
    return detail ? t('withDetail', { substance, detail }) : substance;
}

function summary({ status, allergies }: AllergyList, words: (allergy: Allergy) => string): string {
    return t('summary', {
        list: status === 'some' ? commaList(allergies.map(words)) : t(`status.${status}`),
    });
}

/** Allergies: Penicillin, Codeine; Allergies: none known; Allergies: not recorded */
export function allergySummary(list: AllergyList): string {
    return summary(list, ({ substance }) => substance);
}

/** Allergies: Penicillin (Rash), Codeine (intolerance, Sickness) */
export function allergiesInFull(list: AllergyList): string {
    return summary(list, withReaction);
}

/** Allergy: Penicillin */
export function conflictTitle({ allergy: { kind, substance } }: AllergyConflict): string {
    return t(`conflict.${kind}`, { substance });
}
