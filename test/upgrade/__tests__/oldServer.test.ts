import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { WebSocket, WebSocketServer } from 'ws';

import { createAccessTokens } from 'src/api/accessTokens';
import { createApi } from 'src/api/client';
import { openSocket } from 'src/api/socket';
import { postSync } from 'src/api/sync';

Object.assign(globalThis, { WebSocket });

/** Gives the answers that the server of 1.0.0 gives to today's app. */
const server = createServer((_, response) => {
    const message = 'Invalid input: expected boolean, received object';
    response.writeHead(422).end(JSON.stringify({ field: 'asStored', message }));
});
new WebSocketServer({ server }).on('connection', (socket) =>
    socket.once('message', () => socket.send('{"type":"ready"}')),
);

const tokens = createAccessTokens(async () => 'token');
const serverUrl = () => `http://127.0.0.1:${server.address().port}`;
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

test('a sync tells that the server is still on 1.0.0', async () => {
    const api = createApi({ serverUrl: serverUrl(), credentials: { usesCookie: false } }, tokens);
    await expect(postSync(api, randomUUID(), {})).rejects.toMatchObject({
        outdated: 'server-outdated',
    });
});

test('so does the socket, which then sends nothing', async () => {
    const socket = openSocket(serverUrl(), tokens);
    expect(await new Promise(socket.onFrame)).toEqual({ type: 'format.refused', format: 1 });
    expect(socket.send({ type: 'ping' })).toBe(false);
    socket.close();
});
