import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import { canConfirm, isEarly } from 'domain/agenda/doseChecks';
import { cautionFor, type DoseContext, mustKeepFrom } from 'domain/agenda/doseSafety';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { Button, Column, IconButton, Inline, useCommand } from 'src/components/ui';
import { dosesPath } from 'src/features/agenda/paths';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useConfirm } from './useConfirm';

/** A confirmation can have to wait behind a sync, and must not look ignored meanwhile. */
const SPINNER_DELAY = 400;

interface Props {
    doses: Group;
    context: DoseContext;
}

/** Confirms a card's open doses in one tap. Those with advice to read first are opened instead. */
export function TakeButton({ doses, context }: Props): ReactNode {
    const { now } = context;
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const take = useCommand(useConfirm(), SPINNER_DELAY);
    const open = asGroup(doses.filter(isOpen));
    if (!open || !canConfirm(open[0], now) || isEarly(open[0], now)) return null;

    const status = statusAt(open[0], now);
    const plain = asGroup(open.filter((dose) => !cautionFor(dose, context)));
    const showAll = (): void => router.push(dosesPath(open));
    if (status === 'missed' || !plain) {
        const words = t(status === 'missed' ? 'take.record' : 'take.checkFirst');
        return <Button kind="secondary" label={words} onPress={showAll} />;
    }

    const [first] = plain;
    const count = plain.length;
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
                    onPress={() => take.run(plain, mustKeepFrom(plain, context))}
                />
            </Column>
            {open.length > 1 && (
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('take.options')}
                    onPress={showAll}
                />
            )}
        </Inline>
    );
}
