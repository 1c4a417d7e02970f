import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import fastify, { type FastifyInstance, LogController } from 'fastify';

import { MODULES } from './modules';
import type { ServerParts } from './context';
import { serveApi } from './http/api';
import { serveAppLinks } from './http/appLinks';
import { setBrowserRules } from './http/browserRules';
import { answerError } from './http/errors';
import { loggerOptions, logRequest } from './http/logging';
import { servePortal } from './http/portal';
import { scheduleJobs } from './jobs';
import { LIMITS } from './limits';
import { serveSocket } from './live/serveSocket';

/** A server on a migrated database, ready to `listen`. Closing it leaves the database open. */
export function buildServer(parts: ServerParts): FastifyInstance {
    const { settings } = parts;
    const context = { ...parts, modules: MODULES };
    const app = fastify({
        logger: loggerOptions(settings.logLevel),
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: settings.trustProxy,
        bodyLimit: LIMITS.requestBytes,
        requestTimeout: LIMITS.requestTime,
        frameworkErrors: answerError,
    });
    app.setErrorHandler(answerError);
    app.addHook('onResponse', logRequest);
    scheduleJobs(app, context, MODULES);

    void app.register(async (site) => {
        await setBrowserRules(site, settings);
        await site.register(compress, {
            globalDecompression: false,
            encodings: ['br', 'gzip'],
            // Records repeat themselves so much that the quickest levels get most of the gain.
            brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
            zlibOptions: { level: constants.Z_BEST_SPEED },
        });
        await serveSocket(site, context);
        await site.register((api) => serveApi(api, context, MODULES), { prefix: '/api' });
        serveAppLinks(site, settings);
        await servePortal(site, settings.portalDirectory);
    });
    return app;
}
