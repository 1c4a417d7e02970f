import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from 'src/components/ui';
import { useSentInvitations } from 'src/features/care-links/useInvitations';
import { useNow } from 'src/features/records/useNow';
import { formatAgo } from 'src/locales/format';

export function SentInvitations(): ReactNode {
    const { t } = useTranslation('care-links', { keyPrefix: 'invite' });
    const invitations = useSentInvitations().data;
    const now = useNow();
    if (!invitations?.length) return null;
    return (
        <Section title={t('waiting')}>
            {invitations.map(({ email, sentAt }) => (
                <Row
                    key={email}
                    title={email}
                    detail={t('sentAgo', { ago: formatAgo(sentAt, now) })}
                />
            ))}
        </Section>
    );
}
