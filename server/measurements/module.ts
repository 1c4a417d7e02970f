import type { ServerModule } from 'server/module';

export const measurementsModule: ServerModule = {
    types: {
        measurements: {
            get: (_, records) => records.map((record) => ({ ...record, synced: true })),
        },
    },
};
