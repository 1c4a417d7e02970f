import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { distinct } from 'domain/labels/words';
import { addedSince, type Filling, progressOf } from 'domain/pill-box/filling';
import { Row } from 'src/components/ui';
import { useFilling } from 'src/features/pill-box/useFilling';
import { usePillBox } from 'src/features/pill-box/usePillBox';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatList } from 'src/locales/format';

function Outdated({ filling }: { filling: Filling }): ReactNode {
    const { t } = useTranslation('pill-box');
    const router = useFolderRouter();
    const week = usePillBox(filling.first, useNow()).data;
    const outdated = week
        ? [...progressOf(filling, week).outdated, ...addedSince(filling, week)]
        : [];
    if (!outdated.length) return null;
    return (
        <Row
            icon="grid-outline"
            tone="warning"
            title={t('notice.title')}
            detail={t('notice.detail', {
                names: formatList(distinct(outdated.map(({ name }) => name))),
            })}
            onPress={() => router.push('/medicines/pill-box')}
        />
    );
}

/** Someone who takes their doses from a box would go on with the old ones, unless they are told. */
export function PillBoxNotice(): ReactNode {
    const [{ data: filling }] = useFilling();
    return filling?.ticked.length ? <Outdated filling={filling} /> : null;
}
