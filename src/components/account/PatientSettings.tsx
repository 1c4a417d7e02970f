import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TravelSheet } from 'src/components/agenda/TravelSheet';
import { Row, Section, Toggle, useCommand } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useSaveProfile } from 'src/features/account/useSaveProfile';
import { useAwayZone } from 'src/features/agenda/useTravel';
import { placeOf } from 'src/features/agenda/words';
import { useNow } from 'src/features/records/useNow';

export function PatientSettings(): ReactNode {
    const { t } = useTranslation(['account', 'reminders']);
    const { profile, zone } = useFolder();
    const saveProfile = useSaveProfile();
    const awayZone = useAwayZone(useNow());
    const [moving, setMoving] = useState(false);
    const nameMedicines = useCommand((remindersNameMedicines: boolean) =>
        saveProfile({ ...profile, remindersNameMedicines }),
    );

    return (
        <>
            <Section title={t('sections.you')}>
                <Row
                    icon="person-outline"
                    title={t('profile.title')}
                    detail={profile.displayName}
                    onPress={() => router.push('/account/profile')}
                />
                <Row
                    icon="earth-outline"
                    title={t('timeZone.title', { place: placeOf(zone) })}
                    detail={
                        awayZone
                            ? t('timeZone.away', { place: placeOf(awayZone) })
                            : t('timeZone.home')
                    }
                    onPress={awayZone ? () => setMoving(true) : undefined}
                />
                <Row
                    icon="people-outline"
                    {...t('careTeam', { returnObjects: true })}
                    onPress={() => router.push('/care-team')}
                />
            </Section>
            <Section title={t('sections.reminders')}>
                <Row
                    icon="notifications-outline"
                    title={t('permissions.title')}
                    detail={t('permissions.detail')}
                    onPress={() => router.push('/account/permissions')}
                />
                <Row
                    icon="help-circle-outline"
                    title={t('reminders:help.title')}
                    detail={t('reminders:help.detail')}
                    onPress={() => router.push('/account/reminders')}
                />
                <Toggle
                    {...t('nameMedicines', { returnObjects: true })}
                    value={profile.remindersNameMedicines}
                    onChange={nameMedicines.run}
                />
            </Section>
            {moving && awayZone && <TravelSheet zone={awayZone} onClose={() => setMoving(false)} />}
        </>
    );
}
