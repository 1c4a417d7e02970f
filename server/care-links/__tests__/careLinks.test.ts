import { buildServer } from 'server/buildServer';
import { ATTEMPTS } from 'server/limits';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';
import { connect } from 'test/support/socket';

let server, patient, nurse;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
});

const readLinks = ({ api }) => api.get(`patients/${patient.user.id}/care-links`);
const links = async () => (await readLinks(patient)).data.records;
const nurseHasAccess = async () => (await readLinks(nurse)).status === 200;
const lookUp = (careCode) => patient.api.post('care-links/look-up', { careCode });
const invite = (email) => nurse.api.post('care-links/invitations', { email });

test('a code shows a name and nothing else, however it is typed, and grants nothing by itself', async () => {
    const typed = ` ${nurse.user.careCode.toLowerCase().replace('-', ' ')} `;
    expect((await lookUp(typed)).data).toEqual({ displayName: 'Sample Nurse' });
    expect(await nurseHasAccess()).toBe(false);
});

test('a wrong code is refused on its field, and guessing is cut short', async () => {
    for (let tries = 0; tries < ATTEMPTS.careCode.perAccount; tries += 1) {
        expect(await lookUp('0000-0000')).toMatchObject({
            status: 422,
            data: { field: 'careCode' },
        });
    }
    expect((await lookUp(nurse.user.careCode)).status).toBe(429);
});

test('granting twice, revoking and granting again are all one link', async () => {
    const granted = await link(patient, nurse);
    expect(await link(patient, nurse)).toEqual(granted);
    await patient.api.delete(`care-links/${granted.id}`);
    await link(patient, nurse);

    expect(await links()).toMatchObject([
        { id: granted.id, status: 'active', grantedAt: expect.any(String) },
    ]);
    expect(await nurseHasAccess()).toBe(true);
});

test('revoking stops requests and events at once, and tells both sides', async () => {
    const { id } = await link(patient, nurse);
    const [phone, portal] = await Promise.all([connect(server, patient), connect(server, nurse)]);

    await patient.api.delete(`care-links/${id}`);
    expect(await nurseHasAccess()).toBe(false);
    await syncAs(patient, patient, { changes: [weightChange(patient, 82)] });
    await phone.next('folder.changed');
    await phone.next('folder.changed');
    portal.send({ type: 'ping' });
    await portal.next('pong');

    const revoked = {
        type: 'link.revoked',
        patientId: patient.user.id,
        professionalId: nurse.user.id,
    };
    expect(phone.frames).toEqual([revoked]);
    expect(portal.frames).toEqual([revoked]);
});

test.each([
    ['pull', []],
    ['write', [{ type: 'medicines', record: { id: 'any' } }]],
])('a sync that is still arriving when the link is revoked cannot %s', async (_, changes) => {
    const { id } = await link(patient, nurse);
    const app = buildServer(server);
    app.addHook('preHandler', async () => void (await patient.api.delete(`care-links/${id}`)));

    const reply = await app.inject({
        method: 'POST',
        url: `/api/patients/${patient.user.id}/sync`,
        headers: { authorization: `Bearer ${nurse.accessToken}` },
        body: { since: changes.length ? Number.MAX_SAFE_INTEGER : 0, changes },
    });
    await app.close();
    expect(reply.statusCode).toBe(403);
});

test('an invitation shows the professional nothing until it is accepted', async () => {
    const portal = await connect(server, nurse);
    const [known, unknown] = [await invite(patient.email), await invite('nobody@example.org')];
    expect([known.status, known.data]).toEqual([unknown.status, unknown.data]);
    expect(server.mails.at(-1).text).toContain(nurse.user.careCode);

    const [pending] = await links();
    expect(pending).toMatchObject({
        status: 'pending',
        professionalName: 'Sample Nurse',
        grantedAt: null,
    });
    expect([await nurseHasAccess(), portal.frames]).toEqual([false, []]);

    await patient.api.post(`care-links/${pending.id}/accept`);
    await invite(patient.email);
    expect(await nurseHasAccess()).toBe(true);
});

test('a declined invitation cannot be accepted', async () => {
    await invite(patient.email);
    const [{ id }] = await links();
    await patient.api.delete(`care-links/${id}`);

    expect((await patient.api.post(`care-links/${id}/accept`)).status).toBe(404);
    expect(await nurseHasAccess()).toBe(false);
});

test('a professional’s new name reaches their patients', async () => {
    await link(patient, nurse);
    await nurse.api.patch('me', { displayName: 'Sample Cardiologist' });
    expect(await links()).toMatchObject([
        { professionalName: 'Sample Cardiologist', status: 'active' },
    ]);
});
