import { put } from 'domain/records/writes';
import { planWrites } from 'domain/training/plan';
import { planFields } from 'domain/training/planFields';
import { trainingSection } from 'src/components/folder/summary/trainingSection';
import { readSummary } from 'src/features/folder/readSummary';
import { openStore } from 'src/store/store';
import { openSqlite } from 'test/support/store';

import { readComparison } from '../useProgress';

const zone = 'Europe/Madrid';
const patientId = crypto.randomUUID();
let records, asNurse;

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-01T06:00:00Z') });
    const sqlite = openSqlite();
    const openAs = async (owner) => (await openStore(sqlite, owner, Date.now)).folder(patientId);
    records = await openAs({ id: patientId, role: 'patient' });
    asNurse = await openAs({ id: crypto.randomUUID(), role: 'professional' });
});

function train(date, minutes, fields = {}) {
    const phaseSeconds = { warmUp: 0, main: minutes * 60, coolDown: 0 };
    const session = { startedAt: `${date}T09:00:00.000Z`, activity: 'walk', phaseSeconds };
    return records.save(put('training-sessions', crypto.randomUUID(), { ...session, ...fields }));
}

async function plan(weekdays, main) {
    const fields = planFields.parse({ weekdays, phaseMinutes: { warmUp: 3, main, coolDown: 3 } });
    const tasks = await records.list('tasks');
    await asNurse.save(...planWrites(fields, { patientId, zone, now: new Date(), tasks }));
}

test('someone who has gone over to cycling is told about their cycling', async () => {
    for (let day = 10; day < 25; day += 1) {
        await train(`2027-01-${day}`, 60);
        await train(`2027-02-${day}`, day, { activity: 'cycle' });
    }
    expect((await readComparison(records)).minutes).toEqual({
        first: 11,
        latest: 23,
        direction: 'up',
    });
});

test('the PDF holds each week against the plan of its time, with every session and walk result', async () => {
    await plan([1, 3], 4);
    jest.setSystemTime(new Date('2027-03-08T06:00:00Z'));
    await plan([1, 3, 5], 34);
    await train('2027-03-03', 9, {
        plannedMinutes: 10,
        avgBpm: 95,
        maxBpm: 102,
        measuredSeconds: 20,
        mainInZonePct: 100,
        effort: 8,
        symptoms: ['dizzy'],
        episodes: [{ kind: 'very-fast', from: 30, to: 209, seconds: 180, bpm: 228 }],
        note: '<i>Windy',
    });
    await asNurse.save(
        put('walk-tests', crypto.randomUUID(), { date: '2027-01-05', metres: 340 }),
        put('walk-tests', crypto.randomUUID(), { date: '2027-03-02', metres: 385 }),
    );

    const folder = { records, zone, profile: { timeZone: zone, birthYear: 1957 } };
    const summary = await readSummary(
        folder,
        { first: '2027-03-01', last: '2027-03-14' },
        new Date(),
    );
    const text = trainingSection(summary).markup.replace(/(\s*<[^>]+>\s*)+/g, '|');
    for (const words of [
        'Week of 1 Mar 2027|1 of 2 sessions · 9 of 20 minutes|8|',
        'Week of 8 Mar 2027|0 of 3 sessions · 0 of 120 minutes',
        '385 m · 45 m further than the first',
        'Walk, 9 of 10 min|Average 95 bpm · Highest 228|&#60;i&#62;Windy',
        '100% · Heart rate for 20 seconds of 9 minutes|8 of 10|Dizzy or faint',
        'Very fast heart rate for 3 minutes, up to 228',
    ]) {
        expect(text).toContain(words);
    }
});
