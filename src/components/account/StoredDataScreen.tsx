import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bullets, Card, goBack, Screen } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

const SECTIONS = ['what', 'who', 'where', 'howLong'] as const;

export function StoredDataScreen(): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'privacy' });
    const { role } = useSession().user;
    return (
        <Screen title={t('title')} onBack={() => goBack('/account')}>
            {SECTIONS.map((section) => (
                <Card key={section} title={t(`${section}.title`)}>
                    <Bullets items={t(`${section}.${role}`, { returnObjects: true })} />
                </Card>
            ))}
        </Screen>
    );
}
