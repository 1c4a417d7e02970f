import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import { expiryOf, isOfFormerPack, nextPack, supplyOutlook } from 'domain/medicines/supply';
import { Banner, Button, Card, Grid, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { amountWords } from 'src/features/medicines/doseWords';
import { expiryWords, refillWords } from 'src/features/medicines/stateWords';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useToday } from 'src/features/records/useToday';
import { formatDate } from 'src/locales/format';

import { SupplySheet, type SupplyTask } from './SupplySheet';

interface Props {
    plan: MedicinePlan;
    now: Date;
}

export function SupplyCard({ plan, now }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const isPatient = useFolder().viewer.role === 'patient';
    const supplies = useSupplies().data;
    const today = useToday();
    const [task, setTask] = useState<SupplyTask>();
    const counted = supplies?.get(plan.medicine.id);
    if (!supplies || !(counted || isPatient)) return null;

    const regimen = currentRegimen(plan, now);
    const { unit } = regimen.dosing;
    const step = counted && nextPack(regimen);
    const outlook = counted && supplyOutlook(plan, counted, now);
    const expiry = counted && expiryOf(counted.supply, today);
    return (
        <Card title={t('supply.title')}>
            {outlook ? (
                <Text variant="figure">
                    {t('supply.left', { amount: amountWords({ amount: outlook.left, unit }) })}
                </Text>
            ) : (
                <Text variant="caption">{t('supply.invitation')}</Text>
            )}
            {outlook?.refillDue && (
                <Banner
                    tone="warning"
                    icon="hourglass-outline"
                    title={refillWords(outlook)}
                    message={isPatient ? t('supply.refillAdvice') : undefined}
                />
            )}
            {outlook?.runsOut && !outlook.refillDue && (
                <Text>
                    {t('supply.lasts', {
                        count: outlook.runsOut.inDays,
                        date: formatDate(outlook.runsOut.refillOn, 'dayMonth'),
                    })}
                </Text>
            )}
            {expiry && !expiry.replaceDue && <Text>{expiryWords(expiry, today)}</Text>}
            {expiry?.replaceDue && (
                <Banner
                    tone="warning"
                    icon="calendar-outline"
                    title={expiryWords(expiry, today)}
                    message={isPatient ? t('supply.replaceAdvice') : undefined}
                    action={
                        isPatient
                            ? {
                                  label: t('supply.replace.title'),
                                  onPress: () => setTask('replace'),
                              }
                            : undefined
                    }
                />
            )}
            {counted && isOfFormerPack(plan, counted.supply, now) && (
                <Banner tone="warning" message={t('supply.formerPack')} />
            )}
            {step && (
                <Banner
                    message={t('supply.nextPack', { date: formatDate(step.from, 'dayMonth') })}
                />
            )}
            {isPatient && (
                <Grid minWidth={145} gap="sm">
                    {counted && (
                        <Button
                            kind="secondary"
                            label={t('supply.add.title')}
                            onPress={() => setTask('add')}
                        />
                    )}
                    <Button
                        kind="secondary"
                        label={t(counted ? 'supply.recount' : 'supply.count.title')}
                        onPress={() => setTask('count')}
                    />
                </Grid>
            )}
            {task && (
                <SupplySheet
                    {...{ task, unit, counted }}
                    medicineId={plan.medicine.id}
                    onClose={() => setTask(undefined)}
                />
            )}
        </Card>
    );
}
