const CLOT = ['antiplatelet', 'anticoagulant'];

/** The groups that the safety rules go by, each with the classes and ingredients that are in it. */
const MEMBERS = {
    clot: CLOT,
    heart: [
        ...CLOT,
        'antihypertensive',
        'nitrate',
        'antiarrhythmic',
        'cardiac-glycoside',
        'lipid-lowering',
        'sglt2-inhibitor',
        'other-heart-medicine',
    ],
    nitrate: ['nitrate'],
    shortActingNitrate: ['short-acting-nitrate'],
    erection: ['pde5-inhibitor'],
    rateSlowing: [
        'beta-blocker',
        'rate-slowing-calcium-blocker',
        'cardiac-glycoside',
        'ivabradine',
        'amiodarone',
        'dronedarone',
        'propafenone',
        'clonidine',
    ],
};

export type MedicineGroup = keyof typeof MEMBERS;

export function groupsOf(ingredientsAndClasses: string[]): MedicineGroup[] {
    // A headache powder holds aspirin, but to stop it puts no stent at risk.
    if (ingredientsAndClasses.includes('pain-strength-aspirin')) return [];
    return (Object.keys(MEMBERS) as MedicineGroup[]).filter((group) =>
        MEMBERS[group].some((member) => ingredientsAndClasses.includes(member)),
    );
}
