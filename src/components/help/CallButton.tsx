import { openURL } from 'expo-linking';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useDialog } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

interface Props {
    /** `pill` stands out on a banner. */
    kind?: ComponentProps<typeof Button>['kind'];
}

interface DialProps extends Props {
    number: string;
    label?: string;
}

/** In "+44 (0)20…" the bracketed zero is dialled only in place of the country's code. */
const dialled = (number: string): string =>
    number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** Shows the number as well as dialling it, since a tablet or a computer may not make calls. */
export function DialButton({ number, kind, ...props }: DialProps): ReactNode {
    const { t } = useTranslation(['help', 'common']);
    const dialog = useDialog();
    const label = props.label ?? t('call', { number });

    function call(): void {
        openURL(`tel:${dialled(number)}`).catch(() =>
            dialog.tell({ title: label, message: t('cannotCall'), cancel: t('common:ok') }),
        );
    }
    return <Button kind={kind} icon="call" label={label} onPress={call} />;
}

/** Calls the emergency number. */
export function CallButton({ kind = 'urgent' }: Props): ReactNode {
    return <DialButton kind={kind} number={useSession().clinic.emergencyNumber} />;
}

/** Calls the care team. It is absent when the clinic has given no number. */
export function CallClinicButton({ kind = 'pill' }: Props): ReactNode {
    const { t } = useTranslation('help');
    const number = useSession().clinic.phone;
    if (!number) return null;
    // The number stays in one piece when the label wraps.
    const label = t('callClinic', { number: number.replaceAll(' ', '\u00a0') });
    return <DialButton kind={kind} number={number} label={label} />;
}
