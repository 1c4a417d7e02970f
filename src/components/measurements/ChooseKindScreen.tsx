import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEASUREMENT_KINDS } from 'domain/measurements/readings';

import { Column, goBack, Row, Screen } from '../ui';
import { KIND_ICONS } from './kindIcons';

export function ChooseKindScreen(): ReactNode {
    const { t } = useTranslation('measurements');
    // They name the Agenda's task, which the reading will complete.
    const params = useLocalSearchParams();
    return (
        <Screen title={t('entry.choose')} onBack={() => goBack('/health')}>
            <Column gap="sm">
                {MEASUREMENT_KINDS.map((kind) => (
                    <Row
                        key={kind}
                        icon={KIND_ICONS[kind]}
                        title={t(`kinds.${kind}`)}
                        onPress={() =>
                            router.replace({
                                pathname: '/measurements/[kind]/new',
                                params: { ...params, kind },
                            })
                        }
                    />
                ))}
            </Column>
        </Screen>
    );
}
