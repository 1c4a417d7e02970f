import { memo, type ReactNode } from 'react';

import type { ListedPatient } from 'domain/patients/patientList';
import { Chip, Row } from 'src/components/ui';

import { useListing } from './useListing';

interface Props {
    patient: ListedPatient;
    now: Date;
}

export const PatientRow = memo(function PatientRow({ patient, now }: Props): ReactNode {
    const { name, facts, chips, open } = useListing(patient, now);
    return (
        <Row
            title={name}
            detail={facts}
            trailing={
                chips.length > 0 && chips.map(({ id, ...chip }) => <Chip key={id} {...chip} />)
            }
            onPress={open}
        />
    );
});
