import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outdated } from 'domain/records/format';
import { Banner } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useUpdateAdvice } from 'src/features/sync/useUpdateAdvice';

export function OutdatedBanner({ outdated }: { outdated: Outdated }): ReactNode {
    const { t } = useTranslation('sync');
    const { message: how, action } = useUpdateAdvice(outdated);
    const message = t(`update.meanwhile.${useSession().user.role}`, { how });
    return <Banner tone="warning" message={message} action={action} />;
}
