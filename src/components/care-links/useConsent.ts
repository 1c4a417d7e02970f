import { useTranslation } from 'react-i18next';

import { useDialog, useToast } from 'src/components/ui';

/** Runs `grant` only once the patient has seen whom it lets in, and to what. Says if it ran. */
export function useConsent(): (name: string, grant: () => Promise<void>) => Promise<boolean> {
    const { t } = useTranslation('care-links');
    const dialog = useDialog();
    const toast = useToast();
    return async (name, grant) => {
        if (!(await dialog.confirm(t('consent', { name, returnObjects: true })))) return false;
        await grant();
        toast(t('granted', { name }));
        return true;
    };
}
