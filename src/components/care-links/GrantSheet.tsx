import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { careCodeRequest } from 'domain/care-links/requests';
import { InputField, SaveButton, Sheet, useSaveForm } from 'src/components/ui';
import { useLinkChanges } from 'src/features/care-links/useLinkChanges';

import { useConsent } from './useConsent';

interface Props {
    onClose: () => void;
}

export function GrantSheet({ onClose }: Props): ReactNode {
    const { t } = useTranslation(['care-links', 'common']);
    const links = useLinkChanges();
    const withConsent = useConsent();
    const form = useSaveForm({
        schema: careCodeRequest,
        defaultValues: { careCode: '' },
        onSave: async ({ careCode }) => {
            const name = await links.nameOf(careCode);
            const granted = await withConsent(name, () => links.grant(careCode));
            if (granted) onClose();
            return granted;
        },
    });

    return (
        <Sheet
            title={t('add.open')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('common:continue')} />}
        >
            <InputField
                control={form.control}
                name="careCode"
                label={t('add.code')}
                hint={t('add.hint')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
}
