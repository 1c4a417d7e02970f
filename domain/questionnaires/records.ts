export const questionnaireRecords = {};
