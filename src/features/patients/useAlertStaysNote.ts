import { useTranslation } from 'react-i18next';

import type { Retraction } from 'domain/patients/alert';

import { useCareLinks } from '../care-links/useCareLinks';

/** What to tell a patient before they correct or delete a record, if it raised an urgent alert. */
export function useAlertStaysNote(): (isUrgent: boolean, how: Retraction) => string | undefined {
    const { t } = useTranslation('alerts');
    const hasCareTeam = useCareLinks().data?.some(({ status }) => status === 'active');
    return (isUrgent, how) => (isUrgent && hasCareTeam ? t(`stays.${how}`) : undefined);
}
