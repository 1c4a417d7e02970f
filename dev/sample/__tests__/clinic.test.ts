import { apiOf, bodyOf } from 'test/support/accounts';
import { at, MADRID } from 'test/support/agenda';
import { startTestServer } from 'test/support/server';

import { loadSampleClinic, NURSE, SAMPLE_PASSWORD, takeSampleDoses } from '../clinic';

let server;

beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.stop());

async function alertsByLetter() {
    const signIn = await apiOf(server).post('auth/sign-in', {
        ...NURSE,
        password: SAMPLE_PASSWORD,
    });
    const { patients } = bodyOf(await apiOf(server, bodyOf(signIn).accessToken).get('patients'));
    return Object.fromEntries(
        patients.map(({ displayName, alerts }) => [
            displayName.at(-1),
            alerts.map(({ severity, kind }) => `${severity} ${kind}`),
        ]),
    );
}

test.each(['00:10', '10:30', '20:20'])(
    'the clinic loaded at %s has its alerts, then and days later',
    async (time) => {
        server.clock.set(at(time));
        await loadSampleClinic(server, MADRID);
        for (const daysOn of [0, 3]) {
            server.clock.set(at(time, daysOn));
            await takeSampleDoses(server);
            expect(await alertsByLetter()).toEqual({
                A: daysOn ? expect.anything() : ['notice unread-messages'],
                B: ['urgent urgent-reading'],
                C: ['warning missed-doses'],
                D: ['warning medicine-added'],
                E: [],
                F: [],
                G: ['urgent missed-doses'],
                H: ['urgent nitrate-used'],
                I: ['warning high-reading'],
            });
        }
    },
    120_000,
);
