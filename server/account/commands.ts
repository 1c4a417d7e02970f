import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { emailAddress } from 'domain/account/requests';
import type { DataContext } from 'server/context';

import { disableProfessional } from './closing';
import { closeInvite, createInvite, openInvites } from './invites';
import { type UserRow, users } from './tables';
import { findUser } from './users';

const dayOf = (instant: Date): string => instant.toISOString().slice(0, 10);

export function accountCommands(program: Command, context: DataContext): void {
    const { database, clock } = context;

    async function professionalAt(email: string): Promise<UserRow> {
        const user = await findUser(database, emailAddress.safeParse(email).data ?? '');
        if (user?.role === 'professional') return user;
        throw new Error(`No professional has the address ${email}.`);
    }

    program
        .command('invite')
        .description('print a code with which one professional can register')
        .argument('[note...]', 'whom it is for')
        .action(async (note: string[]) => {
            const { id, code, expiresAt } = await createInvite(context, note.join(' '));
            console.log(
                `Invite ${id} works once, and expires on ${dayOf(expiresAt)}. Its code is:`,
            );
            console.log(code);
        });

    const invites = program.command('invites').description('list or withdraw unused invites');
    invites
        .command('list', { isDefault: true })
        .description('list the invites that can still be used')
        .action(async () => {
            const lines = (await openInvites(context)).map(({ id, expiresAt, note }) =>
                `${id}  expires ${dayOf(expiresAt)}  ${note}`.trim(),
            );
            console.log(lines.join('\n') || 'There are no open invites.');
        });
    invites
        .command('withdraw')
        .description('make an invite unusable')
        .argument('<id>', 'as the list shows it')
        .action(async (id: string) => {
            if (!(await closeInvite(database, id.toLowerCase(), clock.now()))) {
                throw new Error(`No open invite has the id ${id}. "invites list" shows them.`);
            }
            console.log(`Invite ${id} is withdrawn.`);
        });

    program
        .command('disable')
        .description('end the sign-ins and care links of a professional who has left')
        .argument('<email>')
        .action(async (email: string) => {
            const user = await professionalAt(email);
            await disableProfessional(context, user.id);
            console.log(`${user.displayName} can no longer sign in or see any patient.`);
        });

    program
        .command('enable')
        .description('let a disabled professional sign in again')
        .argument('<email>')
        .action(async (email: string) => {
            const { id, displayName } = await professionalAt(email);
            await database.update(users).set({ disabledAt: null }).where(eq(users.id, id));
            console.log(`${displayName} can sign in. Each patient has to grant access again.`);
        });
}
