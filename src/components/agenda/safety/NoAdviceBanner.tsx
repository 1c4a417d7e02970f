import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NITRATE_WORKS_WITHIN } from 'domain/clinical/safety';
import { CallButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { useLacksCatalogue } from 'src/features/labels/useCatalogue';
import { formatDuration } from 'src/locales/format';

/** Without the label catalogue no medicine is recognised, so this gives the advice that can't wait. */
export function NoAdviceBanner({ about }: { about: 'doses' | 'chestPain' }): ReactNode {
    const { t } = useTranslation('agenda');
    if (!useLacksCatalogue()) return null;
    return (
        <Banner
            tone="warning"
            title={t('noAdvice.title')}
            message={t(`noAdvice.${about}`, { span: formatDuration(NITRATE_WORKS_WITHIN) })}
        >
            {about === 'chestPain' && <CallButton kind="pill" />}
        </Banner>
    );
}
