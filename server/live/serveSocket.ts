import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import type { DataContext } from 'server/context';
import { LIMITS } from 'server/limits';

import { handleConnection } from './handleConnection';
import { createHub } from './hub';

/** A browser cannot put a token in a socket's headers, so it comes in the first frame. */
export async function serveSocket(app: FastifyInstance, context: DataContext): Promise<void> {
    const hub = createHub(context.database, app.log);
    await app.register(websocket, {
        options: { maxPayload: LIMITS.frameBytes },
        // The library has already closed the socket, with the code that says why.
        errorHandler: () => undefined,
        // A polite close would wait for phones that are no longer there.
        preClose: async () => {
            app.websocketServer.clients.forEach((socket) => socket.terminate());
            await hub.close();
        },
    });
    app.get('/api/socket', { websocket: true }, (socket, { log }) =>
        handleConnection(socket, context, hub, log),
    );
}
