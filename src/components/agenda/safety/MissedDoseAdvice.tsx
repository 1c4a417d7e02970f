import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPartOf } from 'domain/agenda/doseChecks';
import { adviceFor, type DoseContext, planFor } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { currentRegimen } from 'domain/medicines/plan';
import { Banner, Column, Text } from 'src/components/ui';
import { adviceWords } from 'src/features/agenda/safetyWords';
import { useClock } from 'src/features/agenda/useTravel';
import { strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { formatList } from 'src/locales/format';

interface Props {
    doses: Occurrence[];
    context: DoseContext;
}

/** For doses that were missed or skipped: whether they are still the right ones, and what to do. */
export function MissedDoseAdvice({ doses, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const clock = useClock(context.now);
    const advised = doses.filter((dose) => adviceFor(dose, context));
    if (!advised.length) return null;

    const changes = advised.map((dose) => {
        const plan = planFor(dose, context);
        const dosing = plan && currentRegimen(plan, context.now).dosing;
        if (!dosing || isPartOf(dose, dosing)) return null;
        const facts = { name: dose.title, dosing: strengthAndDosingWords(dosing) };
        const words = t('missed.changed', { ...facts, returnObjects: true });
        return <Banner key={dose.id} tone="warning" icon="swap-horizontal" {...words} />;
    });

    const namesByAdvice = new Map<string, string[]>();
    for (const dose of advised) {
        const advice = adviceWords(dose, context, clock);
        namesByAdvice.set(advice, [...(namesByAdvice.get(advice) ?? []), dose.title]);
    }
    const mayDouble = advised.some((dose) => adviceFor(dose, context) === 'take-with-next');
    return (
        <>
            {changes}
            <Banner title={t(mayDouble ? 'missed.title' : 'missed.neverTwo')}>
                <Column gap="sm">
                    {[...namesByAdvice].map(([advice, names]) => (
                        <Column key={advice} gap="none">
                            {doses.length > 1 && (
                                <Text variant="label" color="ink">
                                    {formatList(names)}
                                </Text>
                            )}
                            <Text variant="caption" color="ink">
                                {advice}
                            </Text>
                        </Column>
                    ))}
                </Column>
            </Banner>
        </>
    );
}
