import { randomUUID } from 'node:crypto';

import { confirm, leaveOut, undo } from 'domain/agenda/commands';
import { occurrenceFields } from 'domain/agenda/occurrence';
import { derivedId } from 'domain/records/derivedId';
import { put, remove } from 'domain/records/writes';
import { DAY, HOUR } from 'domain/time/units';
import { link } from 'test/support/accounts';
import { messageWrite } from 'test/support/messages';

/** Every write carries a mark of its own, by which the checks find it again. */
export const markOf = (record) =>
    record?.title ??
    record?.substance ??
    record?.medicines?.map(({ changes }) => `write ${changes}`).join() ??
    record?.note ??
    record?.values.note ??
    'deleted';

const FIELDS = {
    tasks: (title, startAt) => ({ type: 'other', title, startAt }),
    allergies: (substance) => ({ substance }),
    'medicine-reviews': (mark) => ({
        medicines: [{ id: randomUUID(), changes: Number(mark.split(' ')[1]) }],
    }),
    'walk-tests': (note) => ({ date: '2027-01-07', metres: 340, note }),
    measurements: (note, takenAt) => ({ kind: 'diet', values: { score: 3, note }, takenAt }),
};

/** Adds, edits or deletes a record. */
async function write(world, device, type) {
    const existing = world.pick([undefined, ...(await device.records().list(type))]);
    const id = existing?.id ?? randomUUID();
    const mark = existing && world.random() < 0.2 ? 'deleted' : `write ${world.writes.length}`;
    const fields = FIELDS[type](mark, device.now().toISOString());
    await device.records().save(mark === 'deleted' ? remove(type, id) : put(type, id, fields));
    world.writes.push({ type, id, mark, device, over: existing && markOf(existing) });
}

async function someOccurrence(world, device) {
    const id = derivedId(world.patientId, world.pick(['morning', 'noon', 'night']));
    const planned = { taskId: id, dueAt: '2027-01-07T08:00:00Z', status: 'scheduled' };
    return (
        (await device.records().get('occurrences', id)) ?? {
            id,
            ...occurrenceFields.parse(planned),
        }
    );
}

/** What people, clocks and networks do. Each takes the world and one of its devices. */
export const STEPS = {
    writeTask: (world, device) => write(world, device, 'tasks'),

    writeReading: (world) => write(world, world.pick(world.phones), 'measurements'),

    writeAllergy: (world, device) => write(world, device, 'allergies'),

    reviewMedicines: (world) => write(world, world.portal, 'medicine-reviews'),

    enterWalkTest: (world) => write(world, world.portal, 'walk-tests'),

    async actOnDose(world, device) {
        const dose = await someOccurrence(world, device);
        if (device === world.portal) return device.records().save(leaveOut(dose));

        const logEntry = dose.status === 'done' ? undo(dose) : confirm(dose, device.now());
        await device.records().save(logEntry);
        dose.confirmations.forEach((tap) => world.confirmed.delete(`${dose.id} ${tap}`));
        logEntry.fields.confirmations.forEach((tap) =>
            world.confirmed.set(`${dose.id} ${tap}`, dose.id),
        );
    },

    async sendMessages(world, device) {
        const people = [world.patientId, world.nurse.user.id];
        const [from, to] = device === world.portal ? people.reverse() : people;
        do {
            const message = messageWrite(
                world.patientId,
                from,
                to,
                `message ${world.messages.length}`,
            );
            await device.records().save(message);
            world.messages.push({ id: message.id, body: message.fields.body, device });
        } while (world.random() < 0.4);
    },

    async readMessages(_, device) {
        const readAt = device.now().toISOString();
        const unread = (await device.records().list('messages')).filter(
            (message) => message.recipientId === device.store.owner.id && !message.readAt,
        );
        await device
            .records()
            .save(...unread.map((each) => put('messages', each.id, { ...each, readAt })));
    },

    connect: (_, device) => device.goOnline(),

    connectBadly: (world, device) => device.goOnline(world.faults()),

    connectAllAtOnce: (world) =>
        Promise.all(world.devices.map((each) => each.goOnline(world.faults()))),

    restart: (_, device) => device.restart(),

    setClockWrong(world, device) {
        device.clockError = world.pick([0, HOUR, -HOUR, 400 * DAY, -400 * DAY]);
    },

    /** Two hours outlast an access token. */
    letTimePass({ server, pick }) {
        server.clock.set(server.clock.now().getTime() + pick([2 * HOUR, 2 * HOUR, 31 * DAY]));
    },

    async revokeOrGrant(world) {
        if (world.link && world.random() < 0.5) return;
        if (world.link) await world.patient.api.delete(`care-links/${world.link.id}`);
        world.link = world.link ? null : await link(world.patient, world.nurse);
    },
};
