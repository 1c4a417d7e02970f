import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';

import type { Role } from 'domain/records/recordType';
import { Notices } from 'src/components/ui/Notices';
import { SessionProvider, useAccountState } from 'src/context/account/AccountProvider';

import { PatientApp } from './PatientApp';
import { ProfessionalApp } from './ProfessionalApp';
import { WaitPage } from './StopPage';

/** Waits for the stored sign-in. Without one it leads to signing in, and from there back here. */
export function SignedInOnly(): ReactNode {
    const state = useAccountState();
    const address = useUnstableGlobalHref();
    // The router forgets the address as the pages close, which is before it is needed.
    const [wanted, setWanted] = useState(address);
    if (state.status === 'signed-in' && wanted !== address) setWanted(address);

    if (state.status === 'signed-in') return <App role={state.session.user.role} />;
    if (state.status !== 'signed-out') return <WaitPage />;

    const returns = state.reason !== 'chosen' && state.reason !== 'deleted' && wanted !== '/';
    return <Redirect href={{ pathname: '/sign-in', params: returns ? { next: wanted } : {} }} />;
}

const App = memo(function App({ role }: { role: Role }): ReactNode {
    return (
        <SessionProvider>
            <Notices>{role === 'patient' ? <PatientApp /> : <ProfessionalApp />}</Notices>
        </SessionProvider>
    );
});
