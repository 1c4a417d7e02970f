import type { ReactNode } from 'react';

import { goBack } from 'src/components/ui';
import { useLinkParams } from 'src/features/auth/useLinkParams';

import { VerifyStep } from './VerifyStep';

/** Where the link in the verification mail leads. */
export function VerifyScreen(): ReactNode {
    const params = useLinkParams();
    return <VerifyStep key={params.code} {...params} onBack={() => goBack('/sign-in')} />;
}
