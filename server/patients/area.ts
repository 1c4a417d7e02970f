import type { ServerArea } from 'server/area';

export const patientsArea: ServerArea = {};
