import type {
    InboxThread,
    ListedPatient,
    PatientOverview,
    ReviewRequest,
} from 'domain/patients/patientList';

import type { Api } from './client';

export async function getPatients(api: Api, only?: string[]): Promise<ListedPatient[]> {
    const params = { only: only?.join() };
    return (await api.get<{ patients: ListedPatient[] }>('patients', { params })).data.patients;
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
