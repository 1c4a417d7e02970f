import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { recordType, TYPE_NAMES } from 'domain/records/registry';
import { LIMITS } from 'server/limits';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { seedExamples } from 'test/support/examples';
import { startTestServer } from 'test/support/server';

import openapi from '../../../docs/openapi.json';

let server, patient, nurse, folder, example;

beforeAll(async () => {
    server = await startTestServer();
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    folder = `patients/${patient.user.id}`;
    example = await seedExamples(server, patient, nurse);
});
afterAll(() => server.stop());

const awkward = fc.constantFrom(
    ...[null, true, 0, -1, 0.5, 1e308, 2 ** 53, [], [[]], {}, { id: {} }],
    ...[
        '',
        ' ',
        'a\0b',
        '\ud800',
        '\\u0000',
        "'; DROP TABLE users; --",
        '%',
        'x'.repeat(3000),
        'constructor',
    ],
    ...[
        '9999-12-31',
        '1900-01-01',
        '2100-12-31',
        '2027-02-30',
        '0000-01-01T00:00:00.000Z',
        '9999-12-31T23:59:59Z',
    ],
    ...['1900-01-01T00:00:00+14:00', '1900-01-01T00:00:00Z', '2100-12-31T23:59:59-12:00'],
);

function pathsIn(value, path = []) {
    const members = value && typeof value === 'object' ? Object.entries(value) : [];
    const some = Array.isArray(value) ? members.slice(0, 1) : members;
    return some.flatMap(([key, member]) => [[...path, key], ...pathsIn(member, [...path, key])]);
}

function spoilt(record, choice, value) {
    const copy = JSON.parse(JSON.stringify(record));
    const paths = pathsIn(copy);
    const path = paths[choice % paths.length];
    path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
    return copy;
}

function expectNoFault({ status, data }) {
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(data.message).toMatch(/\w/);
}

const sendRaw = (url, body, type = 'application/json') =>
    patient.api.post(url, Buffer.from(body), { headers: { 'content-type': type } });

test('no awkward value in any field of any record is a fault', async () => {
    const property = fc.asyncProperty(
        fc.constantFrom(...TYPE_NAMES),
        fc.nat(),
        awkward,
        async (type, choice, value) => {
            const writer = recordType(type).writers.includes('patient') ? patient : nurse;
            const record = spoilt(example(type, writer), choice, value);
            const request = { since: Number.MAX_SAFE_INTEGER, changes: [{ type, record }] };
            expectNoFault(await writer.api.post(`${folder}/sync`, request));
            expectNoFault(await writer.api.put(`${folder}/${type}/${randomUUID()}`, record));
        },
    );
    await fc.assert(property, {
        seed: 1,
        numRuns: 300,
        endOnFailure: true,
    });

    for (const url of ['patients', 'inbox', ...TYPE_NAMES.map((type) => `${folder}/${type}`)]) {
        expect([url, (await nurse.api.get(url)).status]).toEqual([url, 200]);
    }
});

test('no awkward value in any route’s address, query or body is a fault', async () => {
    const operations = Object.entries(openapi.paths).flatMap(([path, methods]) =>
        Object.entries(methods).flatMap(([method, { parameters = [], requestBody }]) => {
            const fields = Object.keys(
                requestBody?.content['application/json'].schema.properties ?? {},
            );
            return [...parameters.map(({ name }) => name), ...fields].map((input) => ({
                path,
                method,
                input,
            }));
        }),
    );
    const property = fc.asyncProperty(
        fc.constantFrom(...operations),
        awkward,
        fc.constantFrom(...TYPE_NAMES),
        async ({ path, method, input }, value, type) => {
            const asText = encodeURIComponent(String(value).toWellFormed());
            const inPath = { patientId: patient.user.id, type, [input]: asText };
            const url = path.replace(/{(\w+)}/g, (_, name) => inPath[name] ?? randomUUID());
            const account = {
                email: `${randomUUID()}@example.org`,
                password: randomUUID(),
                role: 'patient',
                code: '123456',
            };
            const data = method === 'get' ? undefined : { ...account, since: 0, [input]: value };
            for (const { api } of [patient, nurse]) {
                expectNoFault(
                    await api.request({
                        method,
                        url: `${server.url}${url}?${input}=${asText}`,
                        data,
                    }),
                );
            }
        },
    );
    await fc.assert(property, {
        seed: 1,
        numRuns: 200,
        endOnFailure: true,
    });
});

test('a NUL in a note is dropped, and the rest of the note is kept', async () => {
    const change = weightChange(patient, 0, {
        kind: 'diet',
        values: { score: 3, note: 'Soup\0 \\u0000' },
    });
    const { changes } = await syncAs(patient, patient, {
        since: Number.MAX_SAFE_INTEGER,
        changes: [change],
    });
    expect(changes[0].record.values.note).toBe('Soup \\u0000');
});

test.each([
    ['broken JSON', 400, '{"since":'],
    ['a poisoned prototype', 400, '{"since":0,"__proto__":{}}'],
    ['nothing', 422, ''],
    [
        'too many changes',
        422,
        JSON.stringify({
            since: 0,
            changes: Array(LIMITS.changesPerSync + 1).fill({ type: 'tasks', record: { id: '' } }),
        }),
    ],
    ['deep nesting', 413, `{"since":0,"changes":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
    ['a million values', 413, `{"since":0,"changes":[${'0,'.repeat(1_000_000)}0]}`],
])('a sync of %s is refused with %i and a message', async (_, status, body) => {
    expect(await sendRaw(`${folder}/sync`, body)).toMatchObject({
        status,
        data: { message: expect.any(String) },
    });
});

test('a body that is too large, or is not JSON, is refused in plain words', async () => {
    expect(await sendRaw('auth/sign-in', ' '.repeat(LIMITS.requestBytes + 1))).toMatchObject({
        status: 413,
        data: { message: 'This is too large to send.' },
    });
    expect(await sendRaw('auth/sign-in', '<a/>', 'text/xml')).toMatchObject({
        status: 415,
        data: { message: 'Send the request as JSON.' },
    });
});
