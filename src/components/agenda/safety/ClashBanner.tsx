import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DoseContext, recentClash } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { CallButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';

interface Props {
    doses: Occurrence[];
    context: DoseContext;
}

/** Shows once one of these doses has brought a nitrate and an erection medicine together. */
export function ClashBanner({ doses, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const pair = recentClash(doses, context);
    if (!pair) return null;
    const words = t('clash', { returnObjects: true, name: pair[0].title, other: pair[1].title });
    return (
        <Banner tone="urgent" {...words}>
            <CallButton kind="pill" />
        </Banner>
    );
}
