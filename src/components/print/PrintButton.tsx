import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useCommand } from 'src/components/ui';
import { useDevice } from 'src/context/device';
import type { Documents, PreparedDocument } from 'src/services/documents/documents';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind'> {
    /** Absent while there is nothing to print yet. */
    prepare?: (documents: Documents) => PreparedDocument | Promise<PreparedDocument>;
}

/** Opens the browser's print dialog, or the phone's share sheet with a PDF. */
export function PrintButton({ prepare, kind }: Props): ReactNode {
    const { t } = useTranslation('folder');
    const { documents } = useDevice();
    const shareOrPrint = useCommand(async () => (await prepare?.(documents))?.shareOrPrint());
    return (
        <Button
            kind={kind}
            icon={documents.output === 'sharing' ? 'share-outline' : 'print-outline'}
            label={t(`summary.${documents.output}`)}
            disabled={!prepare}
            busy={shareOrPrint.busy}
            onPress={shareOrPrint.run}
        />
    );
}
