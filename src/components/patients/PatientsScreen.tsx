import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { withName } from 'domain/patients/patientList';
import { AddPatientSheet } from 'src/components/care-links/AddPatientSheet';
import {
    Column,
    EmptyState,
    IconButton,
    Inline,
    Input,
    Loaded,
    Screen,
    useIsWide,
} from 'src/components/ui';
import { useLargeText } from 'src/components/ui/useWindow';
import { usePatients } from 'src/features/patients/usePatients';
import { useNow } from 'src/features/records/useNow';

import { PatientRow } from './PatientRow';
import { PatientTableHead, PatientTableRow, useTableFits } from './PatientTable';
import { PeopleList } from './PeopleList';

export function PatientsScreen(): ReactNode {
    const { t } = useTranslation('patients');
    const wide = useIsWide();
    const cramped = useLargeText() && !wide;
    const asTable = useTableFits();
    const Listed = asTable ? PatientTableRow : PatientRow;
    const now = useNow();
    const query = usePatients();
    const [search, setSearch] = useState('');
    const [adding, setAdding] = useState(false);

    const total = query.data?.length ?? 0;
    const count = query.data?.filter(({ alerts }) => alerts.length > 0).length;
    const tally = count ? t('attention', { count, total }) : t('calm', { count: total });
    const add = { icon: 'add', label: t('add'), onPress: () => setAdding(true) } as const;
    const addButton = <IconButton kind="primary" {...add} />;
    const searchBox = (
        <Input
            icon="search"
            label={t('search')}
            hideLabel
            placeholder={t(cramped ? 'searchBriefly' : 'search')}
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
                total > 0 &&
                !cramped && (
                    <>
                        {wide && searchBox}
                        {addButton}
                    </>
                )
            }
        >
            {!wide && total > 0 && (
                <Inline>
                    <Column grow>{searchBox}</Column>
                    {cramped && addButton}
                </Inline>
            )}
            <Loaded query={query}>
                {(patients) => (
                    <PeopleList
                        people={withName(patients, search)}
                        idOf={({ id }) => id}
                        head={asTable ? <PatientTableHead /> : undefined}
                        row={(patient) => <Listed patient={patient} now={now} />}
                        empty={empty}
                        onRefresh={() => query.refetch()}
                    />
                )}
            </Loaded>
            {adding && <AddPatientSheet onClose={() => setAdding(false)} />}
        </Screen>
    );
}
