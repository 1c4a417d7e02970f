import type { ReactNode } from 'react';

import { IdleSignOut } from 'src/components/patients/IdleSignOut';
import { ReloadOffer } from 'src/components/sync/ReloadOffer';
import { SyncLine } from 'src/components/sync/SyncLine';
import { ScreenExtrasContext } from 'src/components/ui/screenExtras';
import { useCatalogue } from 'src/features/labels/useCatalogue';

import { Workspace } from './Workspace';

const extras = {
    notice: (
        <>
            <SyncLine />
            <ReloadOffer />
        </>
    ),
};

export function ProfessionalApp(): ReactNode {
    // Fetched now, so that medicines are still checked if the connection drops.
    useCatalogue();
    return (
        <IdleSignOut>
            <ScreenExtrasContext value={extras}>
                <Workspace />
            </ScreenExtrasContext>
        </IdleSignOut>
    );
}
