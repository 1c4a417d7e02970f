import type { SentInvitation } from 'domain/care-links/requests';
import type { FolderReadsPage } from 'domain/folder-reads/folderRead';

import type { Api } from './client';

export async function lookUpCareCode(api: Api, careCode: string): Promise<string> {
    const reply = await api.post<{ displayName: string }>('care-links/look-up', { careCode });
    return reply.data.displayName;
}

export async function grantLink(api: Api, careCode: string): Promise<void> {
    await api.post('care-links', { careCode });
}

export async function acceptLink(api: Api, linkId: string): Promise<void> {
    await api.post(`care-links/${linkId}/accept`);
}

/** Also declines an invitation. */
export async function revokeLink(api: Api, linkId: string): Promise<void> {
    await api.delete(`care-links/${linkId}`);
}

export async function invitePatient(api: Api, email: string): Promise<void> {
    await api.post('care-links/invitations', { email });
}

export async function getSentInvitations(api: Api): Promise<SentInvitation[]> {
    return (await api.get<{ invitations: SentInvitation[] }>('care-links/invitations')).data
        .invitations;
}

export async function getFolderReads(
    api: Api,
    patientId: string,
    before?: string,
): Promise<FolderReadsPage> {
    return (
        await api.get<FolderReadsPage>(`patients/${patientId}/folder-reads`, { params: { before } })
    ).data;
}
