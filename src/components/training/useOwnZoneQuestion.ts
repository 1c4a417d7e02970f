import { useTranslation } from 'react-i18next';

import type { Profile } from 'domain/account/records';
import { isOwnZoneHigh } from 'domain/safety/trainingPlan';
import { useDialog } from 'src/components/ui';

type OwnZone = Pick<Profile, 'birthYear' | 'hrZoneLow' | 'hrZoneHigh'>;

type Ask = <Typed extends OwnZone>(
    typed: Typed,
    today: string,
    stored?: Partial<OwnZone>,
) => Promise<Typed | null>;

/**
 * Asks who gave the patient a zone that is high for their age. It resolves to the profile to save,
 * or to `null` when they go back to change it.
 */
export function useOwnZoneQuestion(): Ask {
    const { t } = useTranslation('training', { keyPrefix: 'ownZone' });
    const dialog = useDialog();
    return async (typed, today, stored) => {
        if (typed.hrZoneHigh === stored?.hrZoneHigh || !isOwnZoneHigh(typed, today)) return typed;
        const withoutZone = { ...typed, hrZoneLow: null, hrZoneHigh: null };
        const chosen = await dialog.choose<typeof typed>({
            title: t('title'),
            message: t('message', { high: typed.hrZoneHigh }),
            choices: [
                { value: typed, label: t('careTeam'), kind: 'secondary' },
                { value: withoutZone, label: t('nobody'), kind: 'secondary' },
            ],
            cancel: t('change'),
        });
        return chosen ?? null;
    };
}
