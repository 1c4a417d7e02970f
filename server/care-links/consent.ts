import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { careLinkError } from 'domain/care-links/errors';
import type { CareLink } from 'domain/care-links/records';
import { type UserRow, users } from 'server/account/tables';
import type { Queries } from 'server/db/database';
import { invalid, notFound } from 'server/http/refusal';
import { LIMITS } from 'server/limits';
import type { LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { saveLink } from './links';
import { closeInvitation } from './sentInvitations';

const NO_LONGER_OPEN = 'This request is no longer open.';

/** The lock makes a professional who is being disabled wait for this link, and then lose it. */
async function findWorking(database: Queries, which: SQL): Promise<UserRow | undefined> {
    const working = and(which, isNull(users.disabledAt));
    return (await database.select().from(users).where(working).for('share'))[0];
}

export async function holderOfCareCode(database: Queries, careCode: string): Promise<UserRow> {
    const professional = await findWorking(database, eq(users.careCode, careCode));
    if (professional) return professional;
    throw invalid('careCode', careLinkError('unknownCode'));
}

export async function grantAccess(folder: LockedFolder, professionalId: string): Promise<CareLink> {
    const professional = await findWorking(folder.database, eq(users.id, professionalId));
    if (!professional) throw notFound(NO_LONGER_OPEN);
    if (folder.careTeam.filter((id) => id !== professionalId).length >= LIMITS.careTeam) {
        throw invalid('careCode', careLinkError('teamFull'));
    }
    await closeInvitation(folder.database, professionalId, folder.patientId);
    const granted = { status: 'active', professionalName: professional.displayName } as const;
    return saveLink(folder, professionalId, granted, folder.patientId);
}

async function linkWithId(folder: LockedFolder, linkId: string): Promise<CareLink> {
    const [link] = await readRecords(folder, 'care-links', { ids: [linkId] });
    if (!link) throw notFound('This person is not in your care team.');
    return link;
}

export async function acceptLink(folder: LockedFolder, linkId: string): Promise<CareLink> {
    const { status, professionalId } = await linkWithId(folder, linkId);
    if (status === 'revoked') throw notFound(NO_LONGER_OPEN);
    return grantAccess(folder, professionalId);
}

export async function revokeLink(folder: LockedFolder, linkId: string): Promise<void> {
    const { professionalId } = await linkWithId(folder, linkId);
    await saveLink(folder, professionalId, { status: 'revoked' }, folder.patientId);
}
