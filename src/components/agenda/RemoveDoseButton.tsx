import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveOut } from 'domain/agenda/acts';
import type { Occurrence } from 'domain/agenda/occurrence';
import { Button, useCommand, useDialog } from 'src/components/ui';

import { useUndoableActs } from './useUndoableActs';

interface Props {
    dose: Occurrence;
    onRemoved: () => void;
}

/** A professional's way to hold back a single dose, as before a procedure. */
export function RemoveDoseButton({ dose, onRemoved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const dialog = useDialog();
    const saveActs = useUndoableActs();
    const { action, title, message, done } = t('dose.remove', { returnObjects: true });
    const remove = useCommand(async () => {
        if (!(await dialog.confirm({ title, message, confirm: action, danger: true }))) return;
        await saveActs([leaveOut(dose)], done);
        onRemoved();
    });
    return <Button kind="danger" label={action} onPress={remove.run} />;
}
