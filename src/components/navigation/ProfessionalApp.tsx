import type { ReactNode } from 'react';

import { SyncLine } from 'src/components/sync/SyncLine';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';

import { Workspace } from './Workspace';

const extras = { notice: <SyncLine /> };

export function ProfessionalApp(): ReactNode {
    return (
        <ScreenExtrasContext value={extras}>
            <Workspace />
        </ScreenExtrasContext>
    );
}
