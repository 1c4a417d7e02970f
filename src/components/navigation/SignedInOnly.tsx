import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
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
    const href = useUnstableGlobalHref();
    const onAPage = usePathname() !== '/';
    // While no page is open, the router's address is only `/`.
    const [wanted, setWanted] = useState(href);
    if (state.status === 'signed-in' && onAPage && href !== wanted) setWanted(href);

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
