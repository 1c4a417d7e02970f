import { z } from 'zod';

import { id } from 'domain/input/fields';
import { QUESTIONNAIRES } from 'domain/questionnaires/catalogue';
import type { ServerModule } from 'server/module';

import { endUnreadRepeats } from './endUnreadRepeats';

const question = z.object({
    id: z.string(),
    text: z.string(),
    type: z.enum(['scale', 'choice', 'text']),
    options: z.array(z.string()).readonly().optional().describe('An answer is a position, from 0'),
});

const questionnaire = z.object({ id, title: z.string(), questions: z.array(question).readonly() });

export const questionnairesModule: ServerModule = {
    afterWrite: endUnreadRepeats,
    routes(api) {
        api.get('/questionnaires', {
            schema: {
                summary: 'The questionnaires that can be assigned',
                response: { 200: z.object({ questionnaires: z.array(questionnaire).readonly() }) },
            },
            handler: () => ({ questionnaires: QUESTIONNAIRES }),
        });
    },
};
