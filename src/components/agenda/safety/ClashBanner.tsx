import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { CallButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';

/** For a nitrate and an erection medicine that were taken too near each other. */
export function ClashBanner({ pair }: { pair: [Occurrence, Occurrence] }): ReactNode {
    const { t } = useTranslation('agenda');
    const words = t('clash', { returnObjects: true, name: pair[0].title, other: pair[1].title });
    return (
        <Banner tone="urgent" {...words}>
            <CallButton kind="pill" />
        </Banner>
    );
}
