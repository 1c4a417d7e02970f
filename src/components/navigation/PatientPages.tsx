import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientFrame } from 'src/components/patients/PatientFrame';

/** One patient's folder, as a professional opens it. */
export function PatientPages(): ReactNode {
    return (
        <Stack
            screenOptions={{ headerShown: false }}
            // Inside the stack, so that the address stays whole while the folder loads.
            layout={({ children }) => <PatientFrame>{children}</PatientFrame>}
        />
    );
}
