import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CareLink } from 'domain/care-links/records';
import { Button, Card, Grid, Text, useCommand } from 'src/components/ui';
import { useCareLinks } from 'src/features/care-links/useCareLinks';
import { useLinkChanges } from 'src/features/care-links/useLinkChanges';

import { useConsent } from './useConsent';

/** A card for each professional who is waiting for the patient's answer. */
export function Invitations(): ReactNode {
    return useCareLinks()
        .data?.filter(({ status }) => status === 'pending')
        .map((link) => <Invitation key={link.id} link={link} />);
}

function Invitation({ link }: { link: CareLink }): ReactNode {
    const { t } = useTranslation('care-links', { keyPrefix: 'invitation' });
    const links = useLinkChanges();
    const withConsent = useConsent();
    const name = link.professionalName;
    const accept = useCommand(() => withConsent(name, () => links.accept(link)));
    const decline = useCommand(() => links.revoke(link));

    return (
        <Card tab={{ label: t('tab'), icon: 'person-add-outline' }} title={t('title', { name })}>
            <Text>{t('message')}</Text>
            <Grid minWidth={120}>
                <Button
                    kind="secondary"
                    label={t('decline')}
                    busy={decline.busy}
                    onPress={decline.run}
                />
                <Button
                    kind="secondary"
                    label={t('accept')}
                    busy={accept.busy}
                    onPress={accept.run}
                />
            </Grid>
        </Card>
    );
}
