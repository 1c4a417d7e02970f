import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CareLink } from 'domain/care-links/records';
import { localDate } from 'domain/time/zone';
import { Button, Row, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useLinkChanges } from 'src/features/care-links/useLinkChanges';
import { formatDate } from 'src/locales/format';

interface Props {
    link: CareLink;
}

export function MemberRow({ link }: Props): ReactNode {
    const { t } = useTranslation('care-links');
    const dialog = useDialog();
    const toast = useToast();
    const links = useLinkChanges();
    const name = link.professionalName;
    const date = formatDate(
        localDate(link.grantedAt ?? link.createdAt, useFolder().zone),
        'medium',
    );

    const revoke = useCommand(async () => {
        const question = t('revoke', { name, returnObjects: true });
        if (!(await dialog.confirm({ ...question, danger: true }))) return;
        await links.revoke(link);
        toast(t('revoked', { name }));
    });

    return (
        <Row icon="person-outline" title={name} detail={t('since', { date })}>
            <Button
                kind="link"
                compact
                label={t('remove')}
                aria-label={t('removeOne', { name })}
                busy={revoke.busy}
                onPress={revoke.run}
            />
        </Row>
    );
}
