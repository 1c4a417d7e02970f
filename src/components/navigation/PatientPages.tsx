import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientFrame } from 'src/components/patients/PatientFrame';

/** One patient's folder, as a professional opens it. */
export function PatientPages(): ReactNode {
    return (
        <PatientFrame>
            <Stack screenOptions={{ headerShown: false }} />
        </PatientFrame>
    );
}
