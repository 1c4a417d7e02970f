import { usePathname } from 'expo-router';
import { type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column } from 'src/components/ui';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';
import { useOverview } from 'src/features/patients/usePatients';

interface Props {
    children: ReactNode;
}

/** Has each page inside say so while the patient is still following an older plan. */
export function DeliveryNotice({ children }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const inherited = use(ScreenExtrasContext);
    // Above a conversation it would read as being about a message, and take the room of several.
    const inThread = usePathname().endsWith('/messages');
    const undelivered = useOverview().data?.changeUndelivered && !inThread;

    const extras = useMemo(() => {
        if (!undelivered) return inherited;
        const notice = (
            <>
                {inherited.notice}
                <Column role="status">
                    <Chip tone="warning" icon="phone-portrait-outline" label={t('undelivered')} />
                </Column>
            </>
        );
        return { ...inherited, notice };
    }, [inherited, t, undelivered]);
    return <ScreenExtrasContext value={extras}>{children}</ScreenExtrasContext>;
}
