import type { ReactNode } from 'react';

interface Props {
    children: ReactNode;
}

/** What runs behind all of a patient's screens. */
export function PatientServices({ children }: Props): ReactNode {
    return children;
}
