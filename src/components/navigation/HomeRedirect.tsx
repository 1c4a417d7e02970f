import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from 'src/context/account/AccountProvider';

import { addressOf, DESTINATIONS } from './destinations';

export function HomeRedirect(): ReactNode {
    return <Redirect href={addressOf(DESTINATIONS[useSession().user.role][0])} />;
}
