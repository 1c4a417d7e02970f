import { seededRandom } from 'dev/seededRandom';
import { TYPE_NAMES } from 'domain/records/registry';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';

import { markOf, STEPS } from '../steps';
import { unreliableDevice } from '../unreliableDevice';

const [FIRST, LAST] = (process.env.SEEDS ?? '1-12').split('-').map(Number);
const SEEDS = Array.from({ length: LAST - FIRST + 1 }, (_, index) => FIRST + index);

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function newWorld(seed) {
    server.clock.set('2027-01-07T09:00:00Z');
    const random = seededRandom(seed);
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    const patientId = patient.user.id;
    const devices = await Promise.all(
        [patient, patient, nurse].map((account) => unreliableDevice(server, account, patientId)),
    );
    return {
        ...{ server, patient, nurse, patientId, devices, random },
        phones: devices.slice(0, 2),
        portal: devices[2],
        link: await link(patient, nurse),
        writes: [],
        messages: [],
        confirmed: new Map(),
        pick: (choices) => choices[Math.floor(random() * choices.length)],
        faults:
            (chance = seededRandom(random())) =>
            () =>
                chance() < 0.2,
    };
}

/** Brings everyone online, and gives up the writes that each device shows as refused. */
async function syncEveryone(world) {
    const everyoneOnline = async () => {
        for (const device of world.devices) await device.goOnline();
    };
    await everyoneOnline();
    const refused = [];
    for (const device of world.devices) {
        for (const unsent of await device.store.outbox.refused()) {
            expect(unsent.refusal).toMatch(/access|care team/);
            refused.push({ id: unsent.record.id, device });
            await device.store.outbox.discard(unsent);
        }
    }
    world.link ??= await link(world.patient, world.nurse);
    await everyoneOnline();
    return (write) => refused.some(({ id, device }) => id === write.id && device === write.device);
}

it.each(SEEDS)(
    'keeps or visibly refuses every write, and ends with equal copies: seed %d',
    async (seed) => {
        const world = await newWorld(seed);
        for (let count = 0; count < 60; count += 1) {
            await world.pick(Object.values(STEPS))(world, world.pick(world.devices));
        }
        const wasRefused = await syncEveryone(world);
        const newPhone = await unreliableDevice(server, world.patient, world.patientId);
        await newPhone.goOnline();
        const onServer = newPhone.records();

        for (const device of world.devices) {
            expect(await device.store.outbox.count()).toEqual({ waiting: 0, refused: 0 });
            expect(await device.records().entries(TYPE_NAMES)).toEqual(
                await onServer.entries(TYPE_NAMES),
            );
        }

        // A record ends as one of its writes, and never as one that a later writer had seen.
        for (const { type, id } of world.writes.filter((write) => !wasRefused(write))) {
            const rivals = world.writes.filter((write) => write.id === id);
            const replaced = rivals.filter((write) => !wasRefused(write)).map(({ over }) => over);
            const standing = rivals
                .map(({ mark }) => mark)
                .filter((mark) => !replaced.includes(mark));
            expect(standing).toContain(markOf(await onServer.get(type, id)));
        }

        for (const id of world.confirmed.values()) {
            expect(await onServer.get('occurrences', id)).toMatchObject({ status: 'done' });
        }

        const thread = (await onServer.list('messages')).map(({ body }) => body);
        for (const device of world.devices) {
            const written = world.messages.filter((message) => message.device === device);
            expect(
                thread.filter((body) => written.some((message) => message.body === body)),
            ).toEqual(
                written
                    .filter((each) => !wasRefused(each) || thread.includes(each.body))
                    .map(({ body }) => body),
            );
        }
    },
);
