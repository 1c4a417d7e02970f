import type { FastifyInstance } from 'fastify';

import { MINUTE } from 'domain/time/units';

import type { ServerContext } from './context';
import type { ServerModule } from './module';

declare module 'fastify' {
    interface FastifyInstance {
        /** Runs every module's job once, in order, after any run that is under way. */
        runJobs: () => Promise<void>;
    }
}

/** Each job keeps its own pace, so that a long one holds up no mail that is due. */
export function scheduleJobs(
    app: FastifyInstance,
    context: ServerContext,
    modules: ServerModule[],
): void {
    const running = new Map<ServerModule, Promise<unknown>>();
    let timer: NodeJS.Timeout | undefined;

    function start(module: ServerModule): void {
        if (!module.job || running.has(module)) return;
        const run = module
            .job(context)
            .catch((err: unknown) => app.log.error({ err }, 'job failed'))
            .finally(() => running.delete(module));
        running.set(module, run);
    }

    app.decorate('runJobs', async () => {
        for (const module of modules) {
            await running.get(module);
            start(module);
            await running.get(module);
        }
    });
    app.addHook('onListen', () => {
        modules.forEach(start);
        timer = setInterval(() => modules.forEach(start), MINUTE);
    });
    app.addHook('onClose', async () => {
        clearInterval(timer);
        await Promise.all(running.values());
    });
}
