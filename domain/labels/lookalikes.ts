/**
 * Real names with no bundled label, each within a slip or two of another medicine that has one.
 * Someone who types felodipine must not be asked whether they meant amlodipine.
 */
export const LOOKALIKES = new Set(
    `ampicillin biotin canagliflozin clonazepam coaprovel cortef covera cycloserine dapoxetine
    diamox digitoxin econazole felodipine flurazepam fosinopril heparin keppra linagliptin
    lomotil mucinex niacin nimodipine nyquil oxazepam piriton pitavastatin prazepam proscar
    saxagliptin statin tenoxicam tioconazole xanax`.split(/\s+/),
);
