import { useTranslation } from 'react-i18next';

import { useFolder } from 'src/context/folder';

import { useCareLinks } from './useCareLinks';

/** Names whoever made a record, to follow "by": "you", the patient, or a professional. */
export function useAuthorName(): (userId: string) => string {
    const { t } = useTranslation('care-links');
    const { patientId, viewer, profile } = useFolder();
    const links = useCareLinks().data;
    return (userId) => {
        if (userId === viewer.id) return t('author.you');
        if (userId === patientId) return profile.displayName;
        const link = links?.find(({ professionalId }) => professionalId === userId);
        return link?.professionalName || t('author.careTeam');
    };
}
