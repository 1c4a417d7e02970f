import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedPatient } from 'domain/patients/patientList';
import { DialButton } from 'src/components/help/CallButton';
import { Card, Column, Grid, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useCareLinks } from 'src/features/care-links/useCareLinks';
import { useNow } from 'src/features/records/useNow';
import {
    formatDate,
    formatDateTime,
    formatFacts,
    formatList,
    formatTime,
} from 'src/locales/format';

interface Props {
    patient: ListedPatient;
}

export function PatientFacts({ patient: { week, lastSyncAt } }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const { profile, zone } = useFolder();
    const now = useNow();
    const team = useCareLinks().data?.filter(({ status }) => status === 'active') ?? [];

    const event = formatFacts(formatDate(profile.eventDate, 'medium'), t('week', { week }));
    const synced = lastSyncAt ? formatDateTime(lastSyncAt, zone, now) : t('overview.never');
    const facts = [
        [t('overview.eventDate'), event],
        [t('overview.lastSync'), synced],
        [t('overview.localTime'), formatTime(now, zone)],
        [t('overview.careTeam'), formatList(team.map((link) => link.professionalName))],
    ];
    const phone = profile.phone ? (
        <DialButton kind="pill" number={profile.phone} />
    ) : (
        <Text variant="caption">{t('overview.noPhone')}</Text>
    );
    return (
        <Section title={t('overview.about')} aside={phone}>
            <Card>
                <Grid minWidth={140} gap="lg">
                    {facts.map(([label, value]) => (
                        <Column key={label} gap="none">
                            <Text variant="caption">{label}</Text>
                            <Text variant="strong">{value}</Text>
                        </Column>
                    ))}
                </Grid>
            </Card>
        </Section>
    );
}
