import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPatients } from 'src/api/patients';
import { useSession } from 'src/context/account/AccountProvider';

/** For a professional. It is asked of the server, since their device keeps no patient's name. */
export function usePatientName(patientId: string): string | undefined {
    const { t } = useTranslation('sync');
    const { api, user } = useSession();
    const { data } = useQuery({
        queryKey: ['patient-name', patientId],
        queryFn: () => getPatients(api, [patientId]),
        enabled: user.role === 'professional',
        gcTime: 0,
    });
    return data && (data[0]?.displayName ?? t('refused.formerPatient'));
}
