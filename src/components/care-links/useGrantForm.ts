import { careCodeRequest } from 'domain/care-links/requests';
import { type SaveForm, useSaveForm } from 'src/components/ui';
import { useLinkChanges } from 'src/features/care-links/useLinkChanges';

import { useConsent } from './useConsent';

export type GrantForm = SaveForm<{ careCode: string }, { careCode: string }>;

/** Takes a care code, shows whose it is, and gives them access if the patient agrees. */
export function useGrantForm(onGranted: () => void): GrantForm {
    const links = useLinkChanges();
    const withConsent = useConsent();
    return useSaveForm({
        schema: careCodeRequest,
        defaultValues: { careCode: '' },
        onSave: async ({ careCode }) => {
            const name = await links.nameOf(careCode);
            const granted = await withConsent(name, () => links.grant(careCode));
            if (granted) onGranted();
            return granted;
        },
    });
}
