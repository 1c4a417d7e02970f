import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { requiredContext } from '../requiredContext';
import { useObservable } from '../useObservable';
import type { Account, AccountState } from './account';
import type { Session } from './session';

const [AccountContext, useAccount] = requiredContext<Account>('account');
const [SessionContext, useSession] = requiredContext<Session>('session');
export { AccountContext, useAccount, useSession };

export function useAccountState(): AccountState {
    return useObservable(useAccount().state);
}

interface Props {
    children: ReactNode;
}

/** Shows its children only while someone is signed in, so they can count on `useSession`. */
export function SessionProvider({ children }: Props): ReactNode {
    const state = useAccountState();
    if (state.status !== 'signed-in') return null;
    return (
        <SessionContext value={state.session}>
            <QueryClientProvider client={state.session.queries}>{children}</QueryClientProvider>
        </SessionContext>
    );
}
