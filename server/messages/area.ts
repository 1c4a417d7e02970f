import { type Message, professionalIn } from 'domain/messages/records';
import type { ServerArea } from 'server/area';
import { Refusal } from 'server/http/refusal';
import { publish } from 'server/live/events';

export const messagesArea: ServerArea = {
    types: {
        messages: {
            accept({ careTeam, now }, message: Message, held) {
                const time = now.toISOString();
                if (held) return { ...message, readAt: message.readAt && time };
                if (!careTeam.includes(professionalIn(message))) {
                    throw new Refusal(403, 'This person is no longer in your care team.');
                }
                const { createdAt, sentAt } = message;
                return {
                    ...message,
                    createdAt: sentAt < createdAt ? sentAt : createdAt,
                    sentAt: time,
                };
            },
        },
    },

    async afterWrite({ database, patientId, careTeam }, changes) {
        for (const { type, record, held } of changes) {
            if (type !== 'messages' || record.deleted) continue;
            const professionalId = professionalIn(record as Message);
            await publish(database, {
                type: held ? 'message.read' : 'message.new',
                patientId,
                messageId: record.id,
                to: [patientId, ...careTeam.filter((id) => id === professionalId)],
            });
        }
    },
};
