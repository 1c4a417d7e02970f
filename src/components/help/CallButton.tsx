import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useDialog } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

interface Props {
    /** `pill` stands out on an urgent banner's red. */
    kind?: 'urgent' | 'pill';
}

/** Shows the number as well as dialling it, since a tablet or a computer may not make calls. */
export function CallButton({ kind = 'urgent' }: Props): ReactNode {
    const { t } = useTranslation(['help', 'common']);
    const dialog = useDialog();
    const number = useSession().clinic.emergencyNumber;
    const label = t('call', { number });

    function call(): void {
        openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
            dialog.tell({ title: label, message: t('cannotCall'), cancel: t('common:ok') }),
        );
    }
    return <Button kind={kind} icon="call" label={label} onPress={call} />;
}
