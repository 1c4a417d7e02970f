import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChestPainConcern, ChestPainStage } from 'domain/agenda/chestPain';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';

interface Props {
    concern: ChestPainConcern;
    stage: ChestPainStage;
}

/** What makes this more than ordinary angina: a reason to call now or, once it has gone, today. */
export function EpisodeWarning({ concern, stage }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    if (stage === 'notGone') return null;

    const { title, during, after } = t(`chestPain.concerns.${concern}`, { returnObjects: true });
    if (stage !== 'gone') {
        return (
            <Banner
                tone={concern === 'repeated' ? 'urgent' : 'warning'}
                title={title}
                message={during}
            />
        );
    }
    return (
        <Banner tone="warning" icon="call-outline" title={t('callToday.title')} message={after}>
            <CallClinicButton />
        </Banner>
    );
}
