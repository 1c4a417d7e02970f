import type { FastifyInstance } from 'fastify';

import { MINUTE } from 'domain/time/units';

import type { DataContext } from './context';

declare module 'fastify' {
    interface FastifyInstance {
        /** Runs every module's job once, after any run that is under way. */
        runJobs: () => Promise<void>;
    }
}

const EVERY = 15 * MINUTE;

export function scheduleJobs(app: FastifyInstance, context: DataContext): void {
    let running = Promise.resolve();
    let timer: NodeJS.Timeout | undefined;

    async function runEach(): Promise<void> {
        for (const module of context.modules) {
            await module
                .job?.(context)
                .catch((err: unknown) => app.log.error({ err }, 'job failed'));
        }
    }

    app.decorate('runJobs', () => (running = running.then(runEach)));
    app.addHook('onListen', () => {
        void app.runJobs();
        timer = setInterval(() => void app.runJobs(), EVERY);
    });
    app.addHook('onClose', async () => {
        clearInterval(timer);
        await running;
    });
}
