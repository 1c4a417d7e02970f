import { COOKIE_HEADER } from 'domain/account/user';
import { CLOSE_UNAUTHORISED } from 'domain/messages/frames';
import { DAY } from 'domain/time/units';
import { ATTEMPTS, LIFETIMES } from 'server/limits';
import { apiOf, newPatient } from 'test/support/accounts';
import { mailedCode } from 'test/support/inbox';
import { startTestServer } from 'test/support/server';
import { connect } from 'test/support/socket';

let server, guest, patient;

beforeAll(async () => {
    server = await startTestServer();
    guest = apiOf(server);
});
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));

const signIn = (password = patient.password, options) =>
    guest.post('auth/sign-in', { email: patient.email, password }, options);
const refresh = ({ refreshToken }) => guest.post('auth/refresh', { refreshToken });
const isSignedIn = async ({ accessToken }) =>
    (await apiOf(server, accessToken).get('me')).status === 200;
const wait = (duration) => server.clock.set(server.clock.now().getTime() + duration);

test('an access token expires and is renewed, until the sign-in has gone unused for too long', async () => {
    wait(LIFETIMES.accessToken);
    expect(await isSignedIn(patient)).toBe(false);
    const { data: renewed } = await refresh(patient);
    expect(await isSignedIn(renewed)).toBe(true);

    wait(LIFETIMES.refreshToken);
    const { status, data } = await refresh(renewed);
    expect([status, data]).toEqual([401, { message: 'Please sign in again.' }]);
});

test('a refresh token outlives a lost reply, and ends once its successor is used', async () => {
    const { data: lost } = await refresh(patient);
    wait(30 * DAY);
    const { data: arrived } = await refresh(patient);
    const { data: overtaken } = await refresh(patient);

    expect((await refresh(arrived)).status).toBe(200);
    for (const old of [patient, lost, overtaken]) expect((await refresh(old)).status).toBe(401);
});

test('a browser gets its refresh token only as a cookie, which works only with the header', async () => {
    const headers = { [COOKIE_HEADER]: '1' };
    const signedIn = await signIn(patient.password, { headers });
    const [setCookie] = signedIn.headers['set-cookie'];
    expect(signedIn.data.refreshToken).toBeUndefined();
    expect(setCookie).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);

    const cookie = setCookie.split(';')[0];
    expect((await guest.post('auth/refresh', {}, { headers: { cookie } })).status).toBe(401);
    expect((await guest.post('auth/refresh', {}, { headers: { ...headers, cookie } })).status).toBe(
        200,
    );
});

test('signing out ends that device’s tokens and socket and no other’s, and always succeeds', async () => {
    const { data: tablet } = await signIn();
    const socket = await connect(server, patient);

    for (const refreshToken of [patient.refreshToken, patient.refreshToken, 7, undefined]) {
        expect((await guest.post('auth/sign-out', { refreshToken })).status).toBe(204);
    }
    expect(await socket.closed).toBe(CLOSE_UNAUTHORISED);
    expect((await refresh(patient)).status).toBe(401);
    expect([await isSignedIn(patient), await isSignedIn(tablet)]).toEqual([false, true]);
});

test('wrong passwords pause one account for a while, and right ones do not count', async () => {
    const { perAccount, within } = ATTEMPTS.password;
    for (let tries = 0; tries < perAccount; tries += 1) {
        expect((await signIn()).status).toBe(200);
        expect((await signIn('a wrong guess')).status).toBe(401);
    }
    expect(await signIn()).toMatchObject({
        status: 429,
        data: { message: expect.stringContaining('15 minutes') },
    });
    expect(await isSignedIn(await newPatient(server))).toBe(true);

    wait(within);
    expect((await signIn()).status).toBe(200);
});

test('a mailed code resets the password once, lifts a pause and signs other devices out', async () => {
    await Promise.all(Array.from({ length: 11 }, () => signIn('a wrong guess')));
    await guest.post('auth/forgot-password', { email: patient.email });
    const reset = {
        email: patient.email,
        code: mailedCode(server, patient.email),
        password: 'caf\u00e9 con leche',
    };

    const { data } = await guest.post('auth/reset-password', reset);
    expect([await isSignedIn(data), await isSignedIn(patient)]).toEqual([true, false]);
    expect((await guest.post('auth/reset-password', reset)).status).toBe(422);
    expect((await signIn()).status).toBe(401);
    expect((await signIn('cafe\u0301 con leche')).status).toBe(200);
});

test('changing the password needs the current one, and keeps only this device signed in', async () => {
    const { data: tablet } = await signIn();
    const change = (currentPassword) =>
        patient.api.post('me/password', { currentPassword, newPassword: 'a longer new one' });

    expect(await change('a wrong guess')).toMatchObject({
        status: 422,
        data: { field: 'currentPassword' },
    });
    expect((await change(patient.password)).status).toBe(204);
    expect([await isSignedIn(patient), await isSignedIn(tablet)]).toEqual([true, false]);
    expect((await signIn('a longer new one')).status).toBe(200);
});
