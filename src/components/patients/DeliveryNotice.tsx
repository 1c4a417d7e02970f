import { usePathname } from 'expo-router';
import { type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Delivery } from 'domain/delivery/delivery';
import { localDate } from 'domain/time/zone';
import { DialButton } from 'src/components/help/CallButton';
import { Banner, Chip, Column } from 'src/components/ui';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';
import { useFolder } from 'src/context/folder';
import { useDelivery } from 'src/features/delivery/useDelivery';
import { useToday } from 'src/features/records/useToday';
import { formatDate, formatTime } from 'src/locales/format';

interface Props {
    children: ReactNode;
}

/** Has each page inside say so while the patient is still following an older plan. */
export function DeliveryNotice({ children }: Props): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'delivery' });
    const inherited = use(ScreenExtrasContext);
    // Above a conversation it would read as being about a message, and take the room of several.
    const inThread = usePathname().endsWith('/messages');
    const delivery = useDelivery().data;

    const extras = useMemo(() => {
        const { undelivered, appOutdated, affectedDose } = delivery ?? {};
        if (inThread || !(undelivered || appOutdated)) return inherited;
        const notice = (
            <>
                {inherited.notice}
                {undelivered && (
                    <Column role="status">
                        <Chip
                            tone="warning"
                            icon="phone-portrait-outline"
                            label={t('undelivered')}
                        />
                    </Column>
                )}
            </>
        );
        const banner = (
            <>
                {inherited.banner}
                {affectedDose && <PhoneThePatient {...affectedDose} />}
                {appOutdated && (
                    <Banner tone="warning" {...t('outdated', { returnObjects: true })} />
                )}
            </>
        );
        return { ...inherited, notice, banner };
    }, [delivery, inherited, inThread, t]);
    return <ScreenExtrasContext value={extras}>{children}</ScreenExtrasContext>;
}

function PhoneThePatient({ name, dueAt }: NonNullable<Delivery['affectedDose']>): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'delivery' });
    const { profile, zone } = useFolder();
    const date = localDate(dueAt, zone);
    const day = date === useToday() ? t('today') : t('onDate', { date: formatDate(date, 'day') });
    return (
        <Banner
            tone="warning"
            icon="call-outline"
            title={t('phone')}
            message={t('affects', { name, day, time: formatTime(dueAt, zone) })}
        >
            {profile.phone ? <DialButton kind="pill" number={profile.phone} /> : null}
        </Banner>
    );
}
