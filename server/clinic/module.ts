import { z } from 'zod';

import { id } from 'domain/input/fields';
import type { ServerModule } from 'server/module';

import { afterRestore } from './afterRestore';

export const clinicModule: ServerModule = {
    routes(api, { database }) {
        api.get('/health', {
            config: { access: 'anyone' },
            schema: {
                summary: 'Succeeds when the database answers',
                response: { 200: z.object({ status: z.string() }) },
            },
            handler: async () => {
                await database.execute('SELECT 1');
                return { status: 'ok' };
            },
        });
    },

    commands(program, context) {
        program
            .command('after-restore')
            .description('make a restored backup safe to serve; run it before starting the server')
            .option('--deleted <id...>', 'accounts that the log shows as deleted since the backup')
            .action(async ({ deleted = [] }: { deleted?: string[] }) => {
                const wrong = deleted.find((each) => !id.safeParse(each).success);
                if (wrong) throw new Error(`${wrong} is not an account’s id. Nothing was changed.`);
                await afterRestore(context, deleted);
                console.log(
                    'Everyone is signed out and every care link is pending. Ask patients to sign in, ' +
                        'which sends back what the backup lacks, and to accept their care team again.',
                );
            });
    },
};
