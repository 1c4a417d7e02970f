import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';

import { type ClientFrame, CLOSE_OTHER_FORMAT, CLOSE_UNAUTHORISED } from 'domain/messages/frames';
import { RECORD_FORMAT } from 'domain/records/format';
import { MINUTE } from 'domain/time/units';
import { type Caller, findCaller } from 'server/account/caller';
import type { DataContext } from 'server/context';
import { LIMITS, PER_ACCOUNT } from 'server/limits';
import { answerFrame } from 'server/messages/answerFrame';

import type { Hub, Peer } from './hub';
import { readFrame } from './readFrame';

const CLOSE_TRY_AGAIN = 1013;

/** Looks after one socket until it closes. Its frames are handled one at a time, in order. */
export function handleConnection(
    socket: WebSocket,
    context: DataContext,
    hub: Hub,
    log: FastifyBaseLogger,
): void {
    let token: string | undefined;
    let turn = Promise.resolve();
    let framesThisMinute = 0;
    let answeredPing = true;

    const isOpen = (): boolean => socket.readyState === socket.OPEN;
    const closeUnauthorised = (): void => socket.close(CLOSE_UNAUTHORISED);

    async function checkToken(): Promise<Caller | undefined> {
        const caller = token ? await findCaller(context, token) : undefined;
        if (!caller) closeUnauthorised();
        return caller;
    }

    const peer: Peer = {
        checkToken,
        restart: () => socket.close(CLOSE_TRY_AGAIN),
        send: (frame) => {
            if (socket.bufferedAmount > LIMITS.unreadSocketBytes) socket.terminate();
            else socket.send(JSON.stringify(frame));
        },
    };

    async function authenticate(frame: ClientFrame | undefined): Promise<void> {
        clearTimeout(deadline);
        const auth = frame?.type === 'auth' ? frame : undefined;
        token = auth?.token;
        const caller = await checkToken();
        if (!caller || !isOpen()) return;
        if ((auth?.format ?? RECORD_FORMAT) !== RECORD_FORMAT) {
            peer.send({ type: 'format.refused', format: RECORD_FORMAT });
            return socket.close(CLOSE_OTHER_FORMAT);
        }
        if (hub.countOf(caller.id) >= PER_ACCOUNT.sockets) return peer.restart();
        socket.once('close', () => hub.leave(caller.id, peer));
        await hub.join(caller.id, peer);
        peer.send({ type: 'ready', format: auth?.format });
    }

    /** A frame that makes no sense is passed over: it may come from a newer app. */
    async function handle(frame: ClientFrame | undefined): Promise<void> {
        if (!token) return authenticate(frame);
        if (!frame || frame.type === 'auth') return;
        if (frame.type === 'ping') return peer.send({ type: 'pong' });
        const caller = await checkToken();
        const answer = caller && (await answerFrame(context, caller, frame));
        if (answer) peer.send(answer);
    }

    /** After a fault, the device reconnects and sends again what was not answered. */
    function inTurn(step: () => Promise<unknown>): void {
        // Reading stops meanwhile, so that frames cannot pile up in memory.
        socket.pause();
        const thisTurn: Promise<void> = turn
            .then(async () => void (isOpen() && (await step())))
            .catch((err: unknown) => {
                log.error({ err }, 'socket failed');
                peer.restart();
            })
            .finally(() => turn === thisTurn && socket.resume());
        turn = thisTurn;
    }

    const deadline = setTimeout(closeUnauthorised, LIMITS.timeToAuthenticate);
    const heartbeat = setInterval(() => {
        if (!answeredPing) return socket.terminate();
        answeredPing = false;
        framesThisMinute = 0;
        socket.ping();
        inTurn(checkToken);
    }, MINUTE);

    socket.on('pong', () => (answeredPing = true));
    socket.on('message', (data: Buffer) => {
        framesThisMinute += 1;
        if (framesThisMinute > LIMITS.framesPerMinute) peer.restart();
        else inTurn(() => handle(readFrame(data.toString())));
    });
    socket.once('close', () => {
        clearTimeout(deadline);
        clearInterval(heartbeat);
    });
}
