export const careLinkRecords = {};
