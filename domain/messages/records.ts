export const messageRecords = {};
