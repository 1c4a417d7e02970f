export const medicineRecords = {};
