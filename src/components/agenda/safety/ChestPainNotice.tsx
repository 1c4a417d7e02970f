import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFollowed, latestNitrateUse, stageOf } from 'domain/agenda/chestPain';
import type { Occurrence } from 'domain/agenda/occurrence';
import { NITRATE_WORKS_WITHIN } from 'domain/clinical/safety';
import { CallButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDuration } from 'src/locales/format';

interface Props {
    occurrences: Occurrence[];
    now: Date;
}

/** Keeps chest pain in sight on other screens, until the patient says that it has gone. */
export function ChestPainNotice({ occurrences, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const use = latestNitrateUse(occurrences);
    const stage = use && isFollowed(use, now) && stageOf(use, now);
    if (!stage || stage === 'gone') return null;

    if (stage === 'notGone') {
        return (
            <Banner tone="urgent" {...t('chestPain.notGone', { returnObjects: true })}>
                <CallButton kind="pill" />
            </Banner>
        );
    }
    const { action, ...words } = t('chestPain.notice', {
        returnObjects: true,
        span: formatDuration(NITRATE_WORKS_WITHIN),
    });
    const onPress = (): void => router.push(occurrencePath(use));
    return (
        <Banner
            tone="warning"
            icon="heart-outline"
            {...words}
            action={{ label: action, onPress }}
        />
    );
}
