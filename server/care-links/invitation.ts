import type { User } from 'domain/account/user';
import { findUser } from 'server/account/users';
import type { ServerContext } from 'server/context';
import type { Mail } from 'server/mailer';
import { withFolder } from 'server/records/folder';

import { findLink, saveLink } from './links';
import { recordInvitation } from './sentInvitations';

/** It carries the care code, so that it also serves someone who has yet to register. */
function invitationMail(to: string, { displayName, careCode }: User, publicUrl: string): Mail {
    const paragraphs = [
        `${displayName} asks to join your care team in Mendbeat.`,
        'If you agree, they can see your records, set up your plan and send you messages. You can end this at any time.',
        `To agree, sign in or create an account, in the app or at ${publicUrl}`,
        `Then open Folder and go to your care team. Accept the request there, or type this code: ${careCode}`,
        'If you do not know this person, ignore this e-mail. They see nothing unless you agree.',
    ];
    return { to, subject: 'A request to join your care team', text: paragraphs.join('\n\n') };
}

async function addPendingLink(
    context: ServerContext,
    { id, displayName }: User,
    email: string,
): Promise<void> {
    const patient = await findUser(context.database, email);
    if (patient?.role !== 'patient') return;
    await withFolder(context, patient.id, async (folder) => {
        if ((await findLink(folder, id))?.status === 'active') return;
        await saveLink(folder, id, { status: 'pending', professionalName: displayName }, id);
    });
}

/** The link is written while the mail goes, so not even the time tells whether there is a patient. */
export async function invitePatient(
    context: ServerContext,
    professional: User,
    email: string,
): Promise<void> {
    await Promise.all([
        context.mailer.send(invitationMail(email, professional, context.settings.publicUrl)),
        addPendingLink(context, professional, email),
    ]);
    await recordInvitation(context, professional.id, email);
}
