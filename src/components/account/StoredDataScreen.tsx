import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bullets, Card, goBack, Screen } from 'src/components/ui';
import { useAccountState } from 'src/context/account/AccountProvider';

const SECTIONS = ['what', 'who', 'where', 'howLong'] as const;

/** Also the public privacy page, to which Health Connect and the stores lead. */
export function StoredDataScreen(): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'privacy' });
    const state = useAccountState();
    const role = state.status === 'signed-in' ? state.session.user.role : 'patient';
    return (
        <Screen title={t('title')} onBack={() => goBack('/')}>
            {SECTIONS.map((section) => (
                <Card key={section} title={t(`${section}.title`)}>
                    <Bullets items={t(`${section}.${role}`, { returnObjects: true })} />
                </Card>
            ))}
        </Screen>
    );
}
