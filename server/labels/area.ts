import type { ServerArea } from 'server/area';

export const labelsArea: ServerArea = {};
