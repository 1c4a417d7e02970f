import type { ReactNode } from 'react';

import { IdleSignOut } from 'src/components/patients/IdleSignOut';
import { SyncLine } from 'src/components/sync/SyncLine';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';

import { Workspace } from './Workspace';

const extras = { notice: <SyncLine /> };

export function ProfessionalApp(): ReactNode {
    return (
        <IdleSignOut>
            <ScreenExtrasContext value={extras}>
                <Workspace />
            </ScreenExtrasContext>
        </IdleSignOut>
    );
}
