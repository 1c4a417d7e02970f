import type { ServerArea } from 'server/area';

export const agendaArea: ServerArea = {};
