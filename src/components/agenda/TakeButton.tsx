import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import { canConfirm, isEarly } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { Button, Column, IconButton, Inline, useCommand } from 'src/components/ui';
import { dosesPath } from 'src/features/agenda/paths';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    nearby: Occurrence[];
    now: Date;
}

/** Confirms a card's open doses in one tap. Missed ones are opened instead, for their advice. */
export function TakeButton({ doses, nearby, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const take = useCommand(useConfirm());
    const open = asGroup(doses.filter(isOpen));
    if (!open || !canConfirm(open[0], now) || isEarly(open[0], now)) return null;

    const [first] = open;
    const count = open.length;
    const status = statusAt(first, now);
    const showAll = (): void => router.push(dosesPath(open));
    if (status === 'missed') {
        return <Button kind="secondary" label={t('take.record')} onPress={showAll} />;
    }

    function label(): string {
        if (!isDrug(first)) return t('take.markDone');
        if (count < doses.length) return t('take.remaining', { count, name: first.title });
        return count > 2 ? t('take.all', { count }) : t(count === 2 ? 'take.both' : 'take.one');
    }

    return (
        <Inline gap="xs">
            <Column grow>
                <Button
                    kind={status === 'due' && isDrug(first) ? 'primary' : 'secondary'}
                    icon="checkmark"
                    label={label()}
                    busy={take.busy}
                    onPress={() => take.run(open, nearby)}
                />
            </Column>
            {count > 1 && (
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('take.options')}
                    onPress={showAll}
                />
            )}
        </Inline>
    );
}
