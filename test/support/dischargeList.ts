/** Seven medicines, worded in as many ways. Two of the lines leave something to be asked. */
export const DISCHARGE_LINES = [
    'Ticagrelor 90 mg 1 tablet twice a day',
    'Bisoprolol 2,5 mg 1-0-0',
    'atorvastatin 80mg one nocte',
    'amoxicillin 500 mg 1 cap po tid x 7 days',
    'GTN spray 1-2 puffs prn',
    'Aspirin 75mg OD with food',
    'Ramipril 2.5 mg 0-0-1',
];
