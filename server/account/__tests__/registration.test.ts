import { randomUUID } from 'node:crypto';

import { EMAIL_UNVERIFIED } from 'domain/account/user';
import { createInvite } from 'server/account/invites';
import { ATTEMPTS, LIFETIMES } from 'server/limits';
import { apiOf, newPatient } from 'test/support/accounts';
import { mailedCode } from 'test/support/inbox';
import { startTestServer } from 'test/support/server';

const password = 'a walk by the river';
let server, guest, email;

beforeAll(async () => {
    server = await startTestServer();
    guest = apiOf(server);
});
afterAll(() => server.stop());
beforeEach(() => (email = `${randomUUID()}@example.org`));

const register = (fields) =>
    guest.post('auth/register', { email, password, role: 'patient', ...fields });
const verify = (fields) =>
    guest.post('auth/verify', { email, password, code: mailedCode(server, email), ...fields });
const wait = (duration) => server.clock.set(server.clock.now().getTime() + duration);
const refusalOn = (field) => ({ status: 422, data: { field, message: expect.any(String) } });

test('a patient registers, verifies and signs in, however the address and code are typed', async () => {
    expect((await register({ email: ` ${email.toUpperCase()} ` })).status).toBe(202);
    expect(await guest.post('auth/sign-in', { email, password })).toMatchObject({
        status: 403,
        data: { code: EMAIL_UNVERIFIED },
    });

    const code = mailedCode(server, email);
    expect(server.mails.at(-1).text).toContain(
        `${server.url}/verify?email=${encodeURIComponent(email)}&code=${code}`,
    );
    const { data } = await verify({ code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(data).toMatchObject({
        user: { email, role: 'patient' },
        clinic: { emergencyNumber: '112', phone: '020 7946 0123' },
    });
    expect((await apiOf(server, data.accessToken).get('me')).data).toEqual(data.user);
    expect((await guest.post('auth/sign-in', { email, password })).status).toBe(200);
    expect(await verify()).toMatchObject(refusalOn('code'));
});

test.each([
    ['email', { email: 'not an address' }],
    ['password', { password: 'short' }],
    ['role', { role: 'admin' }],
    ['inviteCode', { role: 'professional' }],
    ['inviteCode', { role: 'professional', inviteCode: 'AAAA-BBBB' }],
])('a wrong %s is refused on its field', async (field, fields) => {
    expect(await register(fields)).toMatchObject(refusalOn(field));
});

test('a code expires, and another can be asked for', async () => {
    await register();
    wait(LIFETIMES.mailedCode);
    expect(await verify()).toMatchObject(refusalOn('code'));

    await guest.post('auth/resend', { email });
    expect((await verify()).status).toBe(200);
});

test('a stranger who registers the same address neither gets it nor blocks its owner', async () => {
    await register();
    await register({ password: 'the stranger’s password' });
    expect(await verify()).toMatchObject(refusalOn('password'));

    await guest.post('auth/resend', { email });
    expect((await verify()).status).toBe(200);
    const asStranger = await guest.post('auth/sign-in', {
        email,
        password: 'the stranger’s password',
    });
    expect(asStranger.status).toBe(401);
});

test('no reply tells whether an address has an account', async () => {
    async function repliesFor(email) {
        const replies = [];
        const body = { email, password, role: 'patient', code: '000000' };
        for (const route of [
            'sign-in',
            'resend',
            'forgot-password',
            'reset-password',
            'register',
            'verify',
            'sign-in',
        ]) {
            const { status, data } = await guest.post(`auth/${route}`, body);
            replies.push({
                status,
                data,
                mails: server.mails.filter(({ to }) => to === email).length,
            });
        }
        return replies;
    }
    const patient = await newPatient(server);

    expect(await repliesFor(patient.email)).toEqual(await repliesFor(email));
    expect(mailedCode(server, patient.email)).toBeUndefined();
});

test('guessing at a code stops working, also when the guesses come all at once', async () => {
    await register();
    const code = mailedCode(server, email) === '000000' ? '000001' : '000000';
    const guesses = await Promise.all(Array.from({ length: 25 }, () => verify({ code })));

    expect(guesses.filter(({ status }) => status === 422)).toHaveLength(
        ATTEMPTS.mailedCode.perAccount,
    );
    expect((await verify()).status).toBe(429);
});

test('an address cannot be flooded with mail', async () => {
    await Promise.all(Array.from({ length: 15 }, () => guest.post('auth/resend', { email })));
    expect(server.mails.filter(({ to }) => to === email)).toHaveLength(ATTEMPTS.mail.perAccount);
});

test('an invite makes one professional, and no more', async () => {
    const { code } = await createInvite(server);
    const professional = {
        role: 'professional',
        inviteCode: code.toLowerCase(),
        displayName: 'Sample Nurse',
    };
    const rival = `rival-${email}`;
    await register(professional);
    await register({ ...professional, email: rival });

    expect((await verify()).data.user).toMatchObject({
        displayName: 'Sample Nurse',
        careCode: expect.stringMatching(/^\w{4}-\w{4}$/),
    });
    expect(await verify({ email: rival, code: mailedCode(server, rival) })).toMatchObject(
        refusalOn('inviteCode'),
    );
});

test('an invite expires', async () => {
    const { code } = await createInvite(server);
    wait(LIFETIMES.invite);
    expect(await register({ role: 'professional', inviteCode: code })).toMatchObject(
        refusalOn('inviteCode'),
    );
});

test('resetting the password finishes a registration that was never verified', async () => {
    await register();
    wait(LIFETIMES.mailedCode);
    await guest.post('auth/forgot-password', { email });
    expect(server.mails.at(-1).text).toContain('/reset-password?');

    const reset = (code) =>
        guest.post('auth/reset-password', { email, code, password: 'another long one' });
    const code = mailedCode(server, email);
    expect(await reset(code === '000000' ? '000001' : '000000')).toMatchObject(refusalOn('code'));
    expect((await reset(code)).data.user).toMatchObject({ email, role: 'patient' });
    expect(await reset(code)).toMatchObject(refusalOn('code'));
    expect((await guest.post('auth/sign-in', { email, password })).status).toBe(401);
});
