import type { ServerArea } from 'server/area';

export const questionnairesArea: ServerArea = {};
