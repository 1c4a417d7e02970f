import { CLOSE_UNAUTHORISED } from 'domain/messages/frames';
import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';
import { runScript } from 'test/support/serverProcess';
import { connect } from 'test/support/socket';

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const admin = (...words) =>
    runScript('server/admin/main.ts', words, { DATABASE_URL: server.databaseUrl });

test('an invite’s code is the last line, and works until the invite is withdrawn', async () => {
    const inviteCode = (await admin('invite', 'ward', '4')).output.split('\n').at(-1);
    const account = {
        email: 'nurse@example.org',
        password: 'a long password',
        role: 'professional',
    };
    const register = () => apiOf(server).post('auth/register', { ...account, inviteCode });
    expect((await register()).status).toBe(202);

    const { output: listed } = await admin('invites');
    expect(listed).toMatch(/^\w{6} {2}expires [\d-]+ {2}ward 4$/);
    await admin('invites', 'withdraw', listed.slice(0, 6));
    expect((await register()).status).toBe(422);
});

test('disabling a professional ends their sign-ins and links, and enabling restores no link', async () => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    const { email, password, refreshToken } = nurse;
    const links = `patients/${patient.user.id}/care-links`;
    await link(patient, nurse);
    const socket = await connect(server, nurse);

    await admin('disable', email.toUpperCase());
    expect(await socket.closed).toBe(CLOSE_UNAUTHORISED);
    expect((await apiOf(server).post('auth/refresh', { refreshToken })).status).toBe(401);
    expect((await apiOf(server).post('auth/sign-in', { email, password })).status).toBe(403);
    expect((await patient.api.get(links)).data.records).toMatchObject([{ status: 'revoked' }]);
    await expect(link(patient, nurse)).rejects.toThrow('Nobody has this code');

    await admin('enable', email);
    expect([(await nurse.api.get('me')).status, (await nurse.api.get(links)).status]).toEqual([
        200, 403,
    ]);
});

test('a command that cannot be carried out says why in one line', async () => {
    expect(await admin('disable', 'nobody@example.org')).toEqual({
        failed: true,
        output: 'No professional has the address nobody@example.org.',
    });
});
