import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { ServerFrame } from 'domain/messages/frames';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export type TestSocket = Awaited<ReturnType<typeof dial>>;

/** A socket that has not said who it is. */
export async function dial({ url }: { url: string }) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/api/socket`);
    /** What has arrived, and has not been taken by `next`. */
    const frames: ServerFrame[] = [];
    socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString()) as ServerFrame));
    const closed = new Promise<number>((resolve) => socket.once('close', resolve));
    await once(socket, 'open');

    const send = (frame: object | string): void =>
        socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

    /** Takes the oldest frame of one of these types, waiting for it if need be. */
    async function next<Type extends ServerFrame['type']>(
        ...types: Type[]
    ): Promise<FrameOf<Type>> {
        const signal = AbortSignal.timeout(15_000);
        for (;;) {
            const place = frames.findIndex(({ type }) => types.includes(type as Type));
            if (place >= 0) return frames.splice(place, 1)[0] as FrameOf<Type>;
            await once(socket, 'message', { signal });
        }
    }
    return { frames, closed, send, next, close: () => socket.close() };
}

export async function connect(server: { url: string }, { accessToken }: { accessToken: string }) {
    const socket = await dial(server);
    socket.send({ type: 'auth', token: accessToken });
    await socket.next('ready');
    return socket;
}
