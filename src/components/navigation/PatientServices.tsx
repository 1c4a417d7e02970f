import type { ReactNode } from 'react';

import { useCatalogue } from 'src/features/labels/useCatalogue';

import { HealthStoreCopier } from '../measurements/HealthStoreCopier';
import { Reminders } from '../reminders/Reminders';
import { TrainingProvider } from '../training/TrainingProvider';

import { OnceIdle } from './OnceIdle';
import { TabPrefetch } from './TabPrefetch';

interface Props {
    children: ReactNode;
}

/** What runs behind all of a patient's screens. */
export function PatientServices({ children }: Props): ReactNode {
    // Fetched now, so that search and interaction warnings work when the phone is next offline.
    useCatalogue();
    return (
        <Reminders>
            <HealthStoreCopier />
            <OnceIdle>
                <TabPrefetch />
            </OnceIdle>
            <TrainingProvider>{children}</TrainingProvider>
        </Reminders>
    );
}
