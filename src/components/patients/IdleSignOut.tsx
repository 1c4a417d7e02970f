import { type ReactNode, useEffect, useState } from 'react';

import { useAccount, useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';

interface Props {
    children: ReactNode;
}

/** Signs a professional out of a portal that was left alone, before it shows anything again. */
export function IdleSignOut({ children }: Props): ReactNode {
    const account = useAccount();
    const { idleWatch } = useDevice();
    const watch = useSession().user.role === 'professional' ? idleWatch : undefined;
    const [lapsedWhileClosed] = useState(() => watch?.hasLapsed());

    useEffect(() => {
        const stop = watch?.start(() => void account.leave('idle'));
        return () => {
            stop?.();
            if (account.state.current().status !== 'signed-in') watch?.forget();
        };
    }, [account, watch]);

    return lapsedWhileClosed ? null : children;
}
