export const measurementRecords = {};
