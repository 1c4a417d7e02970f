import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { withName } from 'domain/patients/patientList';
import { AddPatientSheet } from 'src/components/care-links/AddPatientSheet';
import { EmptyState, IconButton, Input, Loaded, Screen, useIsWide } from 'src/components/ui';
import { usePatients } from 'src/features/patients/usePatients';
import { useNow } from 'src/features/records/useNow';

import { PatientRow } from './PatientRow';
import { PeopleList } from './PeopleList';

export function PatientsScreen(): ReactNode {
    const { t } = useTranslation('patients');
    const wide = useIsWide();
    const now = useNow();
    const query = usePatients();
    const [search, setSearch] = useState('');
    const [adding, setAdding] = useState(false);

    const total = query.data?.length ?? 0;
    const count = query.data?.filter(({ alerts }) => alerts.length > 0).length;
    const tally = count ? t('attention', { count, total }) : t('calm', { count: total });
    const add = { icon: 'add', label: t('add'), onPress: () => setAdding(true) } as const;
    const searchBox = total > 0 && (
        <Input
            icon="search"
            label={t('search')}
            hideLabel
            placeholder={t('search')}
            inputMode="search"
            autoComplete="off"
            autoCorrect={false}
            value={search}
            onChange={setSearch}
        />
    );
    const empty = total ? (
        <EmptyState icon="search-outline" {...t('noMatch', { returnObjects: true })} />
    ) : (
        <EmptyState icon="people-outline" {...t('empty', { returnObjects: true })} action={add} />
    );

    return (
        <Screen
            title={t('title')}
            subtitle={total ? tally : undefined}
            wide
            scroll={false}
            actions={
                total > 0 && (
                    <>
                        {wide && searchBox}
                        <IconButton kind="primary" {...add} />
                    </>
                )
            }
        >
            {!wide && searchBox}
            <Loaded query={query}>
                {(patients) => (
                    <PeopleList
                        people={withName(patients, search)}
                        idOf={({ id }) => id}
                        row={(patient) => <PatientRow patient={patient} now={now} />}
                        empty={empty}
                        onRefresh={() => query.refetch()}
                    />
                )}
            </Loaded>
            {adding && <AddPatientSheet onClose={() => setAdding(false)} />}
        </Screen>
    );
}
