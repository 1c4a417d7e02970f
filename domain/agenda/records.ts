export const agendaRecords = {};
