import { CLOSE_UNAUTHORISED } from 'domain/messages/frames';
import { LIFETIMES, LIMITS } from 'server/limits';
import { newPatient } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';
import { connect, dial } from 'test/support/socket';

let server, patient;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));

test.each([
    { type: 'auth', token: 'wrong' },
    { type: 'auth', token: '' },
    { type: 'ping' },
    'not JSON',
])('a socket that starts with %j is closed as unauthorised', async (frame) => {
    const socket = await dial(server);
    socket.send(frame);
    expect([await socket.closed, socket.frames]).toEqual([CLOSE_UNAUTHORISED, []]);
});

test('frames sent right behind the token wait for it, and senseless ones are passed over', async () => {
    const socket = await dial(server);
    const frames = [
        { type: 'auth', token: patient.accessToken },
        'null',
        '{',
        { type: 'dance' },
        { type: 'ping' },
    ];
    frames.forEach(socket.send);
    await socket.next('pong');
    expect(socket.frames).toEqual([{ type: 'ready' }]);
});

test('a socket whose token has expired can no longer send', async () => {
    const socket = await connect(server, patient);
    server.clock.set(server.clock.now().getTime() + LIFETIMES.accessToken);
    socket.send({
        type: 'message.send',
        clientId: 'late',
        recipientId: patient.user.id,
        body: 'Hello',
    });
    expect(await socket.closed).toBe(CLOSE_UNAUTHORISED);
});

test('a frame that is too large, or a flood of them, closes the socket', async () => {
    const [large, flood] = [await connect(server, patient), await connect(server, patient)];
    large.send('x'.repeat(LIMITS.frameBytes + 1));
    for (let sent = 0; sent < LIMITS.framesPerMinute; sent += 1) flood.send({ type: 'ping' });
    expect([await large.closed, await flood.closed]).toEqual([1009, 1013]);
});
