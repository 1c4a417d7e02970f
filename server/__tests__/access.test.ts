import { randomUUID } from 'node:crypto';

import { TYPE_NAMES } from 'domain/records/registry';
import { buildServer } from 'server/buildServer';
import { publish } from 'server/live/events';
import { clientFrame } from 'server/live/readFrame';
import { link, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { seedExamples } from 'test/support/examples';
import { startTestServer } from 'test/support/server';
import { connect, dial } from 'test/support/socket';

import { EVENTS, FOLDER, FRAMES, RECORD_TYPES, ROUTES } from './accessTable';
import { gatherEveryone } from './everyone';

let server, people, who, owner, folder, example;

beforeAll(async () => {
    server = await startTestServer();
    ({ people, who } = await gatherEveryone(server));
    owner = people.owner;
    folder = `patients/${owner.user.id}`;
    example = await seedExamples(server, owner, people.linked);
});
afterAll(() => server.stop());

const put = (person, type, record) => person.api.put(`${folder}/${type}/${record.id}`, record);

async function syncs(person, type, record) {
    const changes = [{ type, record, restored: true }];
    const { data } = await person.api.post(`${folder}/sync`, {
        since: Number.MAX_SAFE_INTEGER,
        changes,
    });
    return data.rejected?.length === 0;
}

test('every route, record type and frame has a row', async () => {
    const app = buildServer(server);
    const routes = [];
    app.addHook('onRoute', ({ method, url }) => {
        if (!['HEAD', 'OPTIONS'].includes(method))
            routes.push(`${method} ${url.replace('/api/', '')}`);
    });
    await app.ready();
    await app.close();

    expect(new Set(Object.keys(ROUTES))).toEqual(new Set(routes));
    expect(new Set(Object.keys(RECORD_TYPES))).toEqual(new Set(TYPE_NAMES));
    expect(Object.keys(FRAMES)).toEqual(clientFrame.options.map(({ shape }) => shape.type.value));
});

describe('routes', () => {
    let spare, params;
    beforeAll(async () => {
        spare = await newProfessional(server);
        const { id: linkId } = await link(owner, spare);
        const record = { patientId: owner.user.id, type: 'tasks', recordId: randomUUID() };
        params = { ...record, linkId, labelSetId: 'aspirin', name: 'none' };
    });

    test.each(Object.entries(ROUTES))('%s is open to %j', async (route, allowed) => {
        const [method, pattern] = route.split(' ');
        const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
        const url = path.startsWith('/') ? server.url + path : path;
        const data = method === 'GET' ? undefined : { refreshToken: spare.refreshToken };
        const denials = pattern.includes(':linkId') ? [401, 403, 404] : [401, 403];

        const getsIn = async ({ api }) =>
            !denials.includes((await api.request({ method, url, data })).status);
        expect(await who(getsIn)).toEqual(allowed);
    });

    test.each([
        ['patients', ['linked', 'second linked']],
        ['inbox', ['linked']],
    ])('GET %s mentions the owner only to %j', async (url, allowed) => {
        const sees = async ({ api }) =>
            JSON.stringify((await api.get(url)).data).includes(owner.user.id);
        expect(await who(sees)).toEqual(allowed);
    });
});

describe.each(Object.entries(RECORD_TYPES))('%s', (type, { write, remove = write }) => {
    test('are listed, written and deleted only by those in the table', async () => {
        const tombstone = (person) => ({ ...example(type, person), deleted: true });
        expect({
            list: await who(async ({ api }) => (await api.get(`${folder}/${type}`)).status === 200),
            put: await who(
                async (person) => (await put(person, type, example(type, person))).status === 200,
            ),
            sync: await who((person) => syncs(person, type, example(type, person))),
            remove: await who((person) => syncs(person, type, tombstone(person))),
        }).toEqual({ list: FOLDER, put: write, sync: write, remove });
    });

    if (!write.length) return;

    test.each(write)(
        'from %s take neither a false author nor another patient’s ids',
        async (name) => {
            const [writer, other] = [people[name], people['another patient']];
            const falseId = people.unlinked.user.id;
            const record = {
                ...example(type, writer),
                patientId: owner.user.id,
                createdBy: falseId,
                updatedBy: falseId,
            };
            expect(await syncs(writer, type, record)).toBe(true);
            expect(await syncs(writer, type, { ...record, patientId: other.user.id })).toBe(false);

            const theft = [record, { ...record, patientId: other.user.id, deleted: true }];
            const reply = await syncAs(other, other, {
                changes: theft.map((record) => ({ type, record })),
            });
            expect(
                reply.changes.filter((change) => change.record.patientId !== other.user.id),
            ).toEqual([]);

            const { changes } = await syncAs(owner, owner);
            const kept = changes.find(
                (change) => change.type === type && change.record.id === record.id,
            ).record;
            expect([kept.createdBy, kept.updatedBy, kept.deleted]).toEqual([
                writer.user.id,
                writer.user.id,
                undefined,
            ]);
        },
    );
});

test.each(['messages', 'recommendations'])(
    'only its author can write one of the %s',
    async (type) => {
        expect(await who((person) => syncs(person, type, example(type, people.linked)))).toEqual([
            'linked',
        ]);
    },
);

test('a thread is shown to its two people alone, by any route', async () => {
    const { data: message } = await put(owner, 'messages', {
        ...example('messages'),
        body: 'In confidence',
    });
    async function sees(person) {
        const record = { ...example('messages', person), id: message.id };
        const replies = await Promise.all([
            person.api.get('inbox'),
            person.api.get(`${folder}/messages`),
            person.api.post(`${folder}/sync`, {
                since: 0,
                changes: [{ type: 'messages', record }],
            }),
            put(person, 'messages', record),
        ]);
        return JSON.stringify(replies.map(({ data }) => data)).includes(message.body);
    }
    expect(await who(sees)).toEqual(['owner', 'linked']);
});

test.each(Object.entries(FRAMES))('the frame %s is acted on for %j', async (type, allowed) => {
    const { data: message } = await put(owner, 'messages', example('messages'));
    const answer = { auth: 'ready', ping: 'pong', 'message.send': 'message.new' }[type] ?? type;

    async function isActedOn(person) {
        const { id: clientId, recipientId, body, patientId } = example('messages', person);
        const socket = await dial(server);
        socket.send({ type: 'auth', token: person.accessToken });
        socket.send({ type, clientId, recipientId, body, patientId, messageId: message.id });
        const reply = await Promise.race([socket.next(answer, 'message.refused'), socket.closed]);
        socket.close();
        return reply.type === answer;
    }
    expect(await who(isActedOn)).toEqual(allowed);
});

test('each event reaches only those in the table', async () => {
    const { nobody, ...signedIn } = people;
    const sockets = {};
    for (const [name, person] of Object.entries(signedIn))
        sockets[name] = await connect(server, person);
    const message = example('messages');
    const actions = {
        'the owner saves a reading': () =>
            syncAs(owner, owner, { changes: [weightChange(owner, 82)] }),
        'the owner writes to linked': () => put(owner, 'messages', message),
        'linked reads it': () =>
            put(people.linked, 'messages', { ...message, readAt: message.sentAt }),
        'the owner revokes linked': async () =>
            owner.api.delete(`care-links/${(await link(owner, people.linked)).id}`),
    };

    for (const [action, expected] of Object.entries(EVENTS)) {
        await actions[action]();
        // Events keep their order, so whoever has this one has had all that came before it.
        await publish(server.database, {
            type: 'pong',
            to: Object.values(signedIn).map(({ user }) => user.id),
        });
        const heard = {};
        for (const [name, socket] of Object.entries(sockets)) {
            await socket.next('pong');
            for (const { type } of socket.frames.splice(0)) (heard[type] ??= []).push(name);
        }
        expect({ action, heard }).toEqual({ action, heard: expected });
    }
});
