import type { ReactNode } from 'react';

import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import { Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { MedicinePicture } from '../MedicinePicture';

interface Props {
    plan: MedicinePlan;
    /** What was done, and by whom. */
    summary: string;
    at: string;
}

/** Names the medicine that an update is about, and opens it. */
export function UpdateRow({ plan, summary, at }: Props): ReactNode {
    const { zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const { id, name, kind } = plan.medicine;
    const { strength, form } = currentRegimen(plan, now).dosing;
    return (
        <Row
            title={medicineTitle(name, strength)}
            detail={summary}
            leading={<MedicinePicture medicineId={id} kind={kind} form={form} />}
            onPress={() => router.push(`/medicines/${id}`)}
        >
            <Text variant="caption">{formatDateTime(at, zone, now)}</Text>
        </Row>
    );
}
