import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from 'domain/time/calendar';
import { Button, IconButton, Inline, Text } from 'src/components/ui';

interface Props {
    date: string;
    today: string;
    onChange: (date: string) => void;
}

export function DayStepper({ date, today, onChange }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    return (
        <Inline justify="space-between">
            <IconButton
                repeatable
                icon="chevron-back"
                label={t('days.previous')}
                onPress={() => onChange(addDays(date, -1))}
            />
            {date === today ? (
                <Text variant="caption">{t('days.other')}</Text>
            ) : (
                <Button
                    kind="link"
                    compact
                    label={t('days.today')}
                    onPress={() => onChange(today)}
                />
            )}
            <IconButton
                repeatable
                icon="chevron-forward"
                label={t('days.next')}
                onPress={() => onChange(addDays(date, 1))}
            />
        </Inline>
    );
}
