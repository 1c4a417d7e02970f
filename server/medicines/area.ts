import type { ServerArea } from 'server/area';

export const medicinesArea: ServerArea = {};
