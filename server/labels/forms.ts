export const FORMS = [
    'tablet',
    'capsule',
    'injection',
    'spray',
    'inhaler',
    'patch',
    'cream',
    'gel',
    'drops',
    'gum',
    'lozenge',
    'suppository',
    'liquid',
    'powder',
] as const;

export type Form = (typeof FORMS)[number];
