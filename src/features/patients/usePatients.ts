import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ServerFrame } from 'domain/messages/frames';
import type { Alert } from 'domain/patients/alert';
import type { ListedPatient } from 'domain/patients/patientList';
import { getOverview, getPatients, postReview } from 'src/api/patients';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';

import { LIVE, useLiveQuery } from './useLiveQuery';

function patientIn(frame: ServerFrame): string | undefined {
    if ('message' in frame) return frame.message.patientId;
    return 'patientId' in frame ? frame.patientId : undefined;
}

const isAboutAPatient = (frame: ServerFrame): boolean => patientIn(frame) !== undefined;

export function usePatients(): UseQueryResult<ListedPatient[]> {
    const { api } = useSession();
    const patients = useLiveQuery({
        name: 'patients',
        read: () => getPatients(api),
        staleAfter: isAboutAPatient,
    });
    const { refetch } = patients;
    useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
    return patients;
}

/** The open folder's patient, with each of their alerts. */
export function useOverview(): UseQueryResult<ListedPatient> {
    const { api } = useSession();
    const { patientId } = useFolder();
    return useLiveQuery({
        name: `overview/${patientId}`,
        read: () => getOverview(api, patientId),
        staleAfter: useCallback((frame) => patientIn(frame) === patientId, [patientId]),
    });
}

/** Marks alerts of the open folder as reviewed by this professional, or takes that back. */
export function useReview(): (alerts: Alert[], reviewed: boolean) => Promise<void> {
    const { api, queries } = useSession();
    const { patientId } = useFolder();
    return async (alerts, reviewed) => {
        const seen = alerts.map(({ id, at }) => ({ id, at }));
        await postReview(api, patientId, { alerts: seen, reviewed });
        await queries.invalidateQueries({ queryKey: [LIVE] });
    };
}
