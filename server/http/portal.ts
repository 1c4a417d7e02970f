import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from './refusal';

/** The build puts a digest of a file's content in its name. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

const NOT_A_SCREEN = /^\/(api|_expo|assets)([/?]|$)/;

/** Serves the built portal, if there is one. The address of any screen gets the app's one page. */
export async function servePortal(app: FastifyInstance, root: string | undefined): Promise<void> {
    if (root) {
        await app.register(files, {
            root,
            preCompressed: true,
            cacheControl: false,
            setHeaders: (response, path) => {
                const forGood = 'public, max-age=31536000, immutable';
                response.setHeader(
                    'cache-control',
                    NAMED_BY_CONTENT.test(path) ? forGood : 'no-cache',
                );
            },
        });
    }
    app.setNotFoundHandler(({ method, url }, reply) => {
        if (!root || !['GET', 'HEAD'].includes(method) || NOT_A_SCREEN.test(url)) throw notFound();
        return reply.sendFile('index.html');
    });
}
