import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import type { Recommendation } from 'domain/medicines/records';
import { Banner, Column } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';

import { UpdateRow } from './UpdateRow';

interface Props {
    plan: MedicinePlan;
    recommendation: Recommendation;
}

export function AdviceToCheck({ plan, recommendation }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const authorName = useAuthorName();
    const { authorId, text, updatedAt } = recommendation;
    return (
        <Column gap="sm">
            <UpdateRow
                plan={plan}
                summary={t('check.advised', { name: authorName(authorId) })}
                at={updatedAt}
            />
            <Banner icon="chatbubble-outline" message={text} />
        </Column>
    );
}
