import type { ServerArea } from 'server/area';

export const measurementsArea: ServerArea = {
    types: {
        measurements: {
            get: (_, records) => records.map((record) => ({ ...record, synced: true })),
        },
    },
};
