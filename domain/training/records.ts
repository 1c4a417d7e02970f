export const trainingRecords = {};
