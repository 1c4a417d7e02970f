import { type Message, professionalIn } from 'domain/messages/records';
import type { ServerModule } from 'server/module';
import { Refusal } from 'server/http/refusal';
import { publish } from 'server/live/events';

export const messagesModule: ServerModule = {
    beforeWrite({ careTeam, now }, { type, record, existing }) {
        if (type !== 'messages') return record;
        const message = record as Message;
        const time = now.toISOString();
        if (existing) return { ...message, readAt: message.readAt && time };
        if (!careTeam.includes(professionalIn(message))) {
            throw new Refusal(403, 'This person is no longer in your care team.');
        }
        const { createdAt, sentAt } = message;
        return { ...message, createdAt: sentAt < createdAt ? sentAt : createdAt, sentAt: time };
    },

    async afterWrite({ database, patientId, careTeam }, changes) {
        for (const { type, record, existing } of changes) {
            if (type !== 'messages' || record.deleted) continue;
            const professionalId = professionalIn(record as Message);
            await publish(database, {
                type: existing ? 'message.read' : 'message.new',
                patientId,
                messageId: record.id,
                to: [patientId, ...careTeam.filter((id) => id === professionalId)],
            });
        }
    },
};
