import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { isAhead } from 'domain/agenda/status';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useRemoveOccurrence, useReopenOccurrence } from 'src/features/agenda/useOccurrenceWrites';

interface Props {
    dose: Occurrence;
    now: Date;
    onRemoved: () => void;
}

/** A professional's way to hold back a single dose, as before a procedure. */
export function RemoveDoseButton({ dose, now, onRemoved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const dialog = useDialog();
    const toast = useToast();
    const removeOccurrence = useRemoveOccurrence();
    const reopen = useReopenOccurrence();
    const { action, restore, done, ...question } = t('dose.remove', { returnObjects: true });
    const remove = useCommand(async () => {
        if (!(await dialog.confirm({ ...question, danger: true }))) return;
        toast(done, { undo: await removeOccurrence(dose) });
        onRemoved();
    });
    const putBack = useCommand(() => reopen(dose));

    if (dose.status === 'removed')
        return <Button kind="secondary" label={restore} onPress={putBack.run} />;
    return isAhead(dose, now) && <Button kind="danger" label={action} onPress={remove.run} />;
}
