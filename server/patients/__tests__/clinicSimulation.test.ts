import { randomUUID } from 'node:crypto';

import { sampleChange } from 'dev/sample/samplePatient';
import { seededRandom } from 'dev/seededRandom';
import { skip } from 'domain/agenda/commands';
import { revise } from 'domain/medicines/revise';
import { PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { put } from 'domain/records/writes';
import { issueTokens } from 'server/account/signIns';
import { createUser } from 'server/account/users';
import { grantAccess } from 'server/care-links/consent';
import { withFolder } from 'server/records/folder';
import { storeChanges } from 'server/records/storeRows';
import { apiOf, bodyOf, newProfessional } from 'test/support/accounts';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';
import { startTestServer } from 'test/support/server';

import { dosesFor, made, MEDICINES, reading, send, taking, use, WHEN_NEEDED } from './recovery';

const [PATIENTS, DAYS, FORGOTTEN] = [150, 84, 0.05];

/** The days on which every phone syncs and the nurse works through her list. For all 84: EVERY_DAY=1 */
const ROUNDS = process.env.EVERY_DAY ? [...Array(DAYS).keys()] : [26, 27, 54, 55, 82, 83];

const DOSES = dosesFor(DAYS);
const { aspirin, ticagrelor, nitroglycerin } = MEDICINES;
const SILDENAFIL = prescribe('Sildenafil', WHEN_NEEDED);
const ASSIGNMENT = put('assignments', randomUUID(), {
    questionnaireId: PHQ_9.id,
    dueDate: day(DAYS),
});

const lab = (test, value, unit) => (count) => [
    reading(at('12:00', count), 'lab', { test, value, unit }),
];
const editing = (changes) => (count) => [
    made(at('21:00', count), revise(ticagrelor.plan, changes, at('21:00', count)).write),
];

function lowMood(count) {
    const answers = Object.fromEntries(
        PHQ_9.questions.map(({ id }) => [id, id === 'phq9' ? 0 : 3]),
    );
    const sheet = {
        questionnaireId: PHQ_9.id,
        answers,
        completedAt: at('12:00', count).toISOString(),
    };
    return [made(sheet.completedAt, put('answers', ASSIGNMENT.id, sheet))];
}

const DANGERS = [
    [
        'missed-doses',
        'urgent',
        (count) => [made(at('20:00', count), skip(ticagrelor.dosesOn(day(count))[1], 'ran-out'))],
    ],
    [
        'nitrate-used',
        'urgent',
        (count) => ['15:00', '15:05', '15:10'].map((time) => use(at(time, count), nitroglycerin)),
    ],
    [
        'nitrate-clash',
        'urgent',
        (count) => [use(at('19:00', count), SILDENAFIL), use(at('21:00', count), nitroglycerin)],
    ],
    ['medicine-changed', 'urgent', editing({ dosing: tablets('90 mg', ['08:00', '20:00'], 0.5) })],
    ['medicine-changed', 'urgent', editing({ endDate: day(DAYS) })],
    [
        'urgent-reading',
        'urgent',
        (count) => [reading(at('12:00', count), 'bp', { systolic: 78, diastolic: 48, pulse: 128 })],
    ],
    ['urgent-reading', 'urgent', lab('Potassium', 6.8, 'mmol/L')],
    ['urgent-reading', 'urgent', lab('INR', 9, '')],
    [
        'weight-gain',
        'warning',
        (count, usual) => [reading(at('12:00', count), 'weight', { kg: usual.kg + 6 })],
    ],
    ['questionnaire-answered', 'warning', lowMood],
].map(([kind, severity, plant], place) => ({ kind, severity, plant, count: 9 + 7 * place }));

/** Twelve weeks of doses and of morning readings that scatter around the patient's usual figures. */
function recovery(seed, danger) {
    const random = seededRandom(seed);
    const near = (mean, deviation) =>
        Math.round(
            mean +
                deviation *
                    Math.sqrt(-2 * Math.log(1 - random())) *
                    Math.cos(2 * Math.PI * random()),
        );
    const usual = {
        kg: near(82, 10),
        systolic: near(125, 5),
        diastolic: near(75, 4),
        pulse: near(68, 3),
    };
    const readings = [...Array(DAYS).keys()].flatMap((count) => [
        reading(at('07:00', count), 'weight', { kg: near(10 * usual.kg, 4) / 10 }),
        reading(at('07:30', count), 'bp', {
            systolic: near(usual.systolic, 8),
            diastolic: near(usual.diastolic, 5),
            pulse: near(usual.pulse, 5),
        }),
    ]);

    const planted = danger?.plant(danger.count, usual) ?? [];
    const taken = new Set(
        DOSES.filter(
            ({ id }) => random() >= FORGOTTEN && !planted.some(({ write }) => write.id === id),
        ),
    );
    const secondsInARow = [aspirin, ticagrelor].flatMap(({ id }) =>
        DOSES.filter(({ taskId }) => taskId === id).filter(
            (dose, place, own) => place > 0 && !taken.has(dose) && !taken.has(own[place - 1]),
        ),
    );
    return {
        danger,
        unsent: [...readings, ...[...taken].map(taking), ...planted],
        hasMissedTwoBy: (count) => secondsInARow.some(({ date }) => date <= day(count)),
    };
}

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function aFewAtATime(items, work) {
    const results = [];
    while (results.length < items.length) {
        results.push(
            ...(await Promise.all(items.slice(results.length, results.length + 5).map(work))),
        );
    }
    return results;
}

/** Without a password, since hashing 150 of them would take longer than all the rest. */
async function enrol(nurse) {
    const now = server.clock.now();
    const person = {
        role: 'patient',
        email: `${randomUUID()}@example.org`,
        displayName: '',
        passwordHash: '',
    };
    const user = await createUser(server.database, person, now);
    const profile = put('profiles', user.id, {
        birthYear: 1955,
        eventDate: day(-3),
        timeZone: MADRID,
    });
    const prescribed = [...Object.values(MEDICINES), SILDENAFIL].flatMap(({ writes }) => writes);
    await withFolder(server, user.id, async (folder) => {
        await grantAccess(folder, nurse.user.id);
        await storeChanges(folder, [
            sampleChange(folder, profile, now),
            ...[...prescribed, ASSIGNMENT].map((write) =>
                sampleChange(folder, write, now, nurse.user.id),
            ),
        ]);
    });
    return user;
}

async function sync(person) {
    const { user } = person;
    const now = server.clock.now();
    const due = person.unsent.filter(({ time }) => time <= now);
    person.unsent = person.unsent.filter(({ time }) => time > now);
    const api = apiOf(server, (await issueTokens(server, user)).accessToken);
    await send({ patient: { user, api } }, due);
}

test('in a clinic of 150, each planted danger is raised at once, and ordinary recoveries stay quiet', async () => {
    server.clock.set(at('00:00'));
    const nurse = await newProfessional(server);
    const people = await aFewAtATime([...Array(PATIENTS).keys()], async (place) => ({
        user: await enrol(nurse),
        ...recovery(place + 1, DANGERS[place]),
    }));
    const alertsOf = async ({ user }) =>
        bodyOf(await nurse.api.get(`patients/${user.id}/overview`)).alerts;
    async function reviewWarnings(person) {
        const alerts = (await alertsOf(person)).filter(({ severity }) => severity === 'warning');
        bodyOf(await nurse.api.post(`patients/${person.user.id}/reviews`, { alerts }));
    }
    const ordinary = people.filter(({ danger }) => !danger);
    const sharesWarned = [];

    for (let count = 0; count < DAYS; count += 1) {
        server.clock.set(at('23:00', count));
        const person = people.find(({ danger }) => danger?.count === count);
        if (person) {
            const { kind, severity } = person.danger;
            await sync(person);
            const ofToday = (await alertsOf(person)).filter(
                (alert) => alert.at >= at('00:00', count).toISOString(),
            );
            expect(ofToday).toContainEqual(expect.objectContaining({ kind, severity }));
        }
        if (!ROUNDS.includes(count)) continue;

        await aFewAtATime(people, sync);
        const { patients } = bodyOf(await nurse.api.get('patients'));
        const waiting = ({ user }) => patients.find(({ id }) => id === user.id).waiting;
        expect(ordinary.map((one) => waiting(one).urgent > 0)).toEqual(
            ordinary.map((one) => one.hasMissedTwoBy(count)),
        );

        const warned = ordinary.filter((one) => waiting(one).warning > 0);
        if (ROUNDS.includes(count - 1)) sharesWarned.push(warned.length / ordinary.length);
        if (ROUNDS.includes(count + 1)) await aFewAtATime(warned, reviewWarnings);
    }

    const typical = sharesWarned.sort()[Math.floor(sharesWarned.length / 2)];
    expect(typical).toBeGreaterThan(0);
    expect(typical).toBeLessThanOrEqual(1 / 5);
}, 900_000);
