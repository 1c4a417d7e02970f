import { type ClientFrame, CLOSE_UNAUTHORISED, type ServerFrame } from 'domain/messages/frames';
import { FIRST_FORMAT, RECORD_FORMAT } from 'domain/records/format';
import { SECOND } from 'domain/time/units';
import { backoff } from 'src/utils/backoff';
import { createSignal, type Subscribe } from 'src/utils/signal';

import type { AccessTokens } from './accessTokens';

/** A connection that keeps coming back. Each time it does, listeners hear `ready`. */
export interface Socket {
    onFrame: Subscribe<ServerFrame>;
    /** False when there is no connection to send on. */
    send: (frame: ClientFrame) => boolean;
    /** Reconnects without waiting out the backoff, or checks that the connection still answers. */
    wake: () => void;
    close: () => void;
}

const PING_EVERY = 25 * SECOND;
/** A connection can die without closing, as when a phone changes networks. */
const ANSWER_WITHIN = 10 * SECOND;

export function openSocket(serverUrl: string, tokens: AccessTokens): Socket {
    const frames = createSignal<ServerFrame>();
    let phase: 'waiting' | 'connecting' | 'ready' | 'closed' = 'waiting';
    let connection: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;

    function after(delay: number, step: () => void): void {
        clearTimeout(timer);
        timer = setTimeout(step, delay);
    }

    function hangUp(): void {
        clearTimeout(timer);
        if (!connection) return;
        connection.onopen = connection.onmessage = connection.onclose = null;
        connection.close();
        connection = undefined;
    }

    function retry(): void {
        if (phase === 'closed') return;
        hangUp();
        phase = 'waiting';
        failures += 1;
        after(backoff(failures), connect);
    }

    function write(frame: ClientFrame): void {
        connection?.send(JSON.stringify(frame));
    }

    function ping(): void {
        write({ type: 'ping' });
        after(ANSWER_WITHIN, retry);
    }

    function handleFrame(frame: ServerFrame): void {
        // Release 1.0.0 lets any app in.
        if (frame.type === 'ready' && !frame.format) {
            frames.emit({ type: 'format.refused', format: FIRST_FORMAT });
            return retry();
        }
        if (frame.type === 'ready' || frame.type === 'pong') {
            phase = 'ready';
            failures = 0;
            after(PING_EVERY, ping);
        }
        frames.emit(frame);
    }

    function dial(token: string): void {
        if (phase === 'closed') return;
        connection = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/socket`);
        connection.onopen = () => write({ type: 'auth', token, format: RECORD_FORMAT });
        connection.onmessage = ({ data }) => handleFrame(JSON.parse(String(data)) as ServerFrame);
        // Every error is followed by a close.
        connection.onerror = () => undefined;
        connection.onclose = ({ code }) => {
            if (code === CLOSE_UNAUTHORISED) tokens.expire(token);
            retry();
        };
        after(ANSWER_WITHIN, retry);
    }

    function connect(): void {
        clearTimeout(timer);
        phase = 'connecting';
        tokens.current().then(dial).catch(retry);
    }

    connect();
    return {
        onFrame: frames.subscribe,
        send: (frame) => {
            if (phase === 'ready') write(frame);
            return phase === 'ready';
        },
        wake: () => {
            if (phase === 'ready') ping();
            else if (phase === 'waiting') connect();
        },
        close: () => {
            phase = 'closed';
            hangUp();
        },
    };
}
