import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Group, groupStatus } from 'domain/agenda/day';
import { canConfirm, isEarly } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { Button, Card, Column, useCommand } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { dosesPath, occurrencePath } from 'src/features/agenda/paths';
import { doseDetail, statusLabel } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatFacts } from 'src/locales/format';

import { STATUS_LOOKS } from './looks';
import { OccurrenceRow } from './OccurrenceRow';
import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    nearby: Occurrence[];
    time: string;
    now: Date;
}

/** Doses that are due together, to confirm in one tap or to open one by one. */
export function DoseCard({ doses, nearby, time, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const take = useCommand(useConfirm());
    const status = groupStatus(doses, now);
    const [first, ...rest] = doses.filter(isOpen);

    function takeLabel(open: Group): string {
        if (!isDrug(open[0])) return t('take.markDone');
        if (open.length < doses.length) {
            return t('take.remaining', { count: open.length, name: open[0].title });
        }
        if (open.length > 2) return t('take.all', { count: open.length });
        return t(open.length === 2 ? 'take.both' : 'take.one');
    }

    function button(open: Group): ReactNode {
        if (!canConfirm(open[0], now) || isEarly(open[0], now)) return null;
        if (status === 'missed') {
            const onPress = (): void => router.push(dosesPath(open));
            return <Button kind="secondary" label={t('take.record')} onPress={onPress} />;
        }
        return (
            <Button
                kind={status === 'due' ? 'primary' : 'secondary'}
                icon="checkmark"
                label={takeLabel(open)}
                onPress={() => take.run(open, nearby)}
            />
        );
    }

    const label = formatFacts(time, statusLabel(status, isDrug(doses[0])));
    return (
        <Card tab={{ ...STATUS_LOOKS[status], label }}>
            <Column gap="sm">
                {doses.map((dose) => {
                    const own = statusAt(dose, now);
                    return (
                        <OccurrenceRow
                            key={dose.id}
                            occurrence={dose}
                            detail={doseDetail(dose)}
                            status={own === status ? undefined : own}
                            path={occurrencePath(dose)}
                        />
                    );
                })}
            </Column>
            {first && viewer.role === 'patient' && button([first, ...rest])}
        </Card>
    );
}
