import type { ReactNode } from 'react';

import { SignOutButton } from 'src/components/account/SignOutButton';
import { HelpButton } from 'src/components/help/HelpButton';
import { OnboardingScreen } from 'src/components/onboarding/OnboardingScreen';
import { ReloadOffer } from 'src/components/sync/ReloadOffer';
import { SyncLine } from 'src/components/sync/SyncLine';
import { WrongClockNotice } from 'src/components/sync/WrongClockNotice';
import { TrainingBar } from 'src/components/training/TrainingBar';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';
import { useSession } from 'src/context/account/AccountProvider';

import { OpenedFolder } from './OpenedFolder';
import { PatientServices } from './PatientServices';
import { Workspace } from './Workspace';

const extras = {
    notice: (
        <>
            <TrainingBar />
            <SyncLine />
            <WrongClockNotice />
            <ReloadOffer />
        </>
    ),
    helpButton: <HelpButton />,
};

export function PatientApp(): ReactNode {
    return (
        <OpenedFolder
            patientId={useSession().user.id}
            noProfile={<OnboardingScreen />}
            meanwhile={<SignOutButton kind="link" />}
        >
            <PatientServices>
                <ScreenExtrasContext value={extras}>
                    <Workspace />
                </ScreenExtrasContext>
            </PatientServices>
        </OpenedFolder>
    );
}
