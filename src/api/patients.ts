import {
    type InboxThread,
    type ListedPatient,
    MOST_NAMED,
    type PatientOverview,
    type ReviewRequest,
    withRenewed,
} from 'domain/patients/patientList';

import type { Api } from './client';

export async function getPatients(api: Api, only?: string[]): Promise<ListedPatient[]> {
    const params = { only: only?.join() };
    return (await api.get<{ patients: ListedPatient[] }>('patients', { params })).data.patients;
}

/** The list with these patients read again. */
export async function renewPatients(
    api: Api,
    list: ListedPatient[],
    ids: string[],
): Promise<ListedPatient[]> {
    if (ids.length > MOST_NAMED) return getPatients(api);
    return withRenewed(list, ids, await getPatients(api, ids));
}

export async function getOverview(api: Api, patientId: string): Promise<PatientOverview> {
    return (await api.get<PatientOverview>(`patients/${patientId}/overview`)).data;
}

export async function postReview(
    api: Api,
    patientId: string,
    review: ReviewRequest,
): Promise<void> {
    await api.post(`patients/${patientId}/reviews`, review);
}

export async function getInbox(api: Api): Promise<InboxThread[]> {
    return (await api.get<{ threads: InboxThread[] }>('inbox')).data.threads;
}
