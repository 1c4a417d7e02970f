import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingPlan } from 'domain/training/records';
import { Card, Row } from 'src/components/ui';
import { formatList, formatWeekday } from 'src/locales/format';

import { TargetRows } from './TargetRows';

interface Props {
    plan: TrainingPlan | null;
}

export function PlanCard({ plan }: Props): ReactNode {
    const { t } = useTranslation('training');
    const days = formatList(plan?.weekdays.map((day) => formatWeekday(day, 'short')) ?? []);
    return (
        <Card title={t('targets.plan')}>
            {plan && days ? (
                <Row
                    icon="calendar-outline"
                    title={t(`activity.${plan.activity}`)}
                    detail={t('targets.days', { days, time: plan.time })}
                />
            ) : (
                <Row icon="calendar-outline" title={t('targets.noDays')} />
            )}
            <TargetRows plan={plan} />
        </Card>
    );
}
