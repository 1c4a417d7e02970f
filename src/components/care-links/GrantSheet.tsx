import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveButton, Sheet } from 'src/components/ui';

import { CareCodeField } from './CareCodeField';
import { useGrantForm } from './useGrantForm';

interface Props {
    onClose: () => void;
}

export function GrantSheet({ onClose }: Props): ReactNode {
    const { t } = useTranslation(['care-links', 'common']);
    const form = useGrantForm(onClose);
    return (
        <Sheet
            title={t('add.open')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('common:continue')} />}
        >
            <CareCodeField form={form} />
        </Sheet>
    );
}
