import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { localDate } from 'domain/time/zone';
import { Button, Inline, Text, useCommand, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useLatestReview, useMarkReviewed } from 'src/features/medicine-review/useMedicineReview';
import { formatDate } from 'src/locales/format';

/** Who reviewed the medicines last and when, and whether the list is still the one they saw. */
export function ReviewNote({ whenNever }: { whenNever?: string }): ReactNode {
    const { t } = useTranslation('medicine-review');
    const { zone } = useFolder();
    const nameOf = useAuthorName();
    const latest = useLatestReview();
    if (!latest)
        return latest === null && whenNever ? <Text variant="caption">{whenNever}</Text> : null;

    const { review, changed } = latest;
    const date = formatDate(localDate(review.createdAt, zone), 'medium');
    return (
        <Text variant="caption">
            {t('status.reviewed', { name: nameOf(review.createdBy), date })}
            {changed.size > 0 && `\n${t('status.changed', { count: changed.size })}`}
        </Text>
    );
}

/** The same for a professional, with the way to record a new review. */
export function ReviewBar(): ReactNode {
    const { t } = useTranslation('medicine-review');
    const toast = useToast();
    const markReviewed = useMarkReviewed();
    const mark = useCommand(async () => toast(t('status.marked'), { undo: await markReviewed() }));
    return (
        <Inline wrap gap="md" style={{ maxWidth: '100%' }}>
            <ReviewNote whenNever={t('status.never')} />
            <Button
                kind="pill"
                icon="checkmark-done"
                label={t('status.mark')}
                busy={mark.busy}
                onPress={mark.run}
            />
        </Inline>
    );
}
