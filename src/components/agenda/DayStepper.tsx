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
    const stepBy = (days: number) => ({
        onPress: () => onChange(addDays(date, days)),
        // Today has the arrows in another place, so a second tap would land on something else.
        repeatable: ![date, addDays(date, days)].includes(today),
    });
    return (
        <Inline justify="space-between">
            <IconButton icon="chevron-back" label={t('days.previous')} {...stepBy(-1)} />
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
            <IconButton icon="chevron-forward" label={t('days.next')} {...stepBy(1)} />
        </Inline>
    );
}
