import { DAY, HOUR } from 'domain/time/units';
import { findEpisodes } from 'domain/training/episodes';
import { startTestServer } from 'test/support/server';

import { linkedPatient } from './linkedPatient';

jest.mock('domain/training/episodes', () => {
    const actual = jest.requireActual('domain/training/episodes');
    return { ...actual, findEpisodes: jest.fn(actual.findEpisodes) };
});

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(() => server.clock.set('2027-03-01T07:00:00+01:00'));

const later = (ms) => server.clock.set(server.clock.now().getTime() + ms);
const steady = (bpm) => Array.from({ length: 24 }, (_, step) => ({ t: 5 * step, bpm }));

async function patientWithPlan(plan = { zoneLow: 75, zoneHigh: 105, weekdays: [1, 4] }) {
    const linked = await linkedPatient(server);
    await linked.save('training-plans', plan, linked.nurse);
    const train = (fields) =>
        linked.save('training-sessions', { startedAt: server.clock.now(), ...fields });
    return { ...linked, train };
}

test("a plain client's session is judged by the plan's zone, and deleting it leaves an urgent alert", async () => {
    const linked = await patientWithPlan();
    await linked.train({ samples: steady(124) });
    const fast = await linked.train({ samples: steady(125) });
    const slow = await linked.train({ samples: steady(34) });
    expect(await linked.alerts()).toMatchObject([
        { kind: 'training-episode', severity: 'urgent', episode: 'slow', bpm: 34, seconds: 120 },
        { kind: 'training-episode', severity: 'warning', episode: 'fast', recordId: fast.id },
    ]);

    for (const { id } of [fast, slow]) {
        await linked.patient.api.delete(`${linked.folder}/training-sessions/${id}`);
    }
    expect(await linked.alerts()).toMatchObject([{ episode: 'slow', retracted: 'deleted' }]);
});

test("a plain client's edit does not erase the episodes that the app stored", async () => {
    const linked = await patientWithPlan();
    const episodes = [{ kind: 'very-fast', from: 30, to: 209, seconds: 180, bpm: 228 }];
    const { id } = await linked.train({ episodes });
    later(HOUR);
    expect(await linked.train({ id, avgBpm: 102 })).toMatchObject({ episodes });
    expect(await linked.alerts()).toMatchObject([
        { severity: 'urgent', bpm: 228, retracted: null },
    ]);
});

test('seven days of a plan without exercise are one notice, which ends with the next', async () => {
    const linked = await patientWithPlan();
    const withoutDays = await patientWithPlan({ weekdays: [] });
    later(6 * DAY);
    expect(await linked.alerts()).toEqual([]);
    later(DAY);
    const [notice] = await linked.alerts();
    expect(notice).toMatchObject({ kind: 'training-idle', severity: 'notice', days: 7 });
    later(3 * DAY);
    expect(await linked.alerts()).toMatchObject([{ id: notice.id, days: 10 }]);
    expect(await withoutDays.alerts()).toEqual([]);

    await linked.measure('exercise', { minutes: 20, type: 'walking' });
    expect(await linked.alerts()).toEqual([]);
});

test.each([
    [127, []],
    [128, [{ kind: 'training-own-zone', severity: 'notice', limit: 127 }]],
])('a patient of 70 types a zone up to %i', async (hrZoneHigh, alerts) => {
    const linked = await linkedPatient(server, { birthYear: 1957, hrZoneLow: 90, hrZoneHigh });
    expect(await linked.alerts()).toMatchObject(alerts);
});

test('a rate-slowing medicine that starts, changes or stops under a set zone asks for a review', async () => {
    const dosing = {
        strength: '5 mg',
        form: 'tablet',
        dosePerIntake: '1 tablet',
        times: ['20:00'],
    };
    const prescribe = ({ save, nurse }, fields) => {
        later(HOUR);
        return save('medicines', { ...dosing, startDate: '2027-03-01', ...fields }, nurse);
    };
    const estimated = await patientWithPlan({ weekdays: [1] });
    await prescribe(estimated, { name: 'Bisoprolol' });
    expect(await estimated.alerts()).toEqual([]);

    const linked = await patientWithPlan();
    await prescribe(linked, { name: 'Atorvastatin' });
    let medicine = { name: 'Bisoprolol' };
    for (const [move, change] of [
        ['started', {}],
        ['changed', { strength: '10 mg' }],
        ['stopped', { active: false }],
    ]) {
        medicine = await prescribe(linked, { ...medicine, ...change });
        const alerts = await linked.alerts();
        expect(alerts).toMatchObject([
            { kind: 'training-zone-review', medicine: 'Bisoprolol', move, high: 105 },
        ]);
        await linked.review(alerts);
    }
});

test('a medicine that was planned ahead asks for the review on its day, and once', async () => {
    const linked = await patientWithPlan({ zoneLow: 75, zoneHigh: 105 });
    const course = { startDate: '2027-03-03', endDate: '2027-03-05', times: ['20:00'] };
    const medicine = {
        name: 'Bisoprolol',
        strength: '5 mg',
        form: 'tablet',
        dosePerIntake: '1 tablet',
    };
    await linked.save('medicines', { ...medicine, ...course }, linked.nurse);

    const seen = [];
    for (let day = 1; day <= 7; day += 1) {
        const alerts = (await linked.alerts()).filter(
            ({ kind }) => kind === 'training-zone-review',
        );
        seen.push(...alerts.map(({ move }) => `${day} March: ${move}`));
        if (alerts.length) await linked.review(alerts);
        later(DAY);
    }
    expect(seen).toEqual(['3 March: started', '6 March: stopped']);
});

test('a session is searched as it arrives, and not again when it is replaced or deleted', async () => {
    const linked = await patientWithPlan();
    const { id } = await linked.train({ samples: steady(125) });
    later(HOUR);
    jest.mocked(findEpisodes).mockClear();
    await linked.train({ id, samples: steady(100) });
    expect(await linked.alerts()).toEqual([]);
    await linked.patient.api.delete(`${linked.folder}/training-sessions/${id}`);
    expect(findEpisodes).toHaveBeenCalledTimes(1);
});
