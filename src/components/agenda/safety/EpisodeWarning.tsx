import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { concernAbout, stageOf } from 'domain/agenda/chestPain';
import type { DoseContext } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';

interface Props {
    use: Occurrence;
    context: DoseContext;
}

/** What makes this more than ordinary angina: a reason to call now or, once it has gone, today. */
export function EpisodeWarning({ use, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const concern = concernAbout(use, context);
    const stage = stageOf(use, context.now);
    if (!concern || stage === 'notGone') return null;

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
