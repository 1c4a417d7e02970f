/** A pill box's compartments, each with the time at which it begins. */
export const COMPARTMENTS = [
    { name: 'earlyHours', from: '00:00' },
    { name: 'morning', from: '04:00' },
    { name: 'midday', from: '11:00' },
    { name: 'evening', from: '16:00' },
    { name: 'bedtime', from: '21:00' },
] as const;

/** Ingredients whose leaflets say to keep them in their own pack until they are taken. */
export const KEPT_IN_OWN_PACK = [
    'dabigatran',
    'nicorandil',
    'nitroglycerin',
    'prasugrel',
    'semaglutide',
    'telmisartan',
];
