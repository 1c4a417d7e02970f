import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveOut, undo } from 'domain/agenda/commands';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isAhead } from 'domain/agenda/status';
import { Button, useCommand, useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';

import { useSaveWithUndo } from './useSaveWithUndo';

interface Props {
    dose: Occurrence;
    now: Date;
    onRemoved: () => void;
}

/** A professional's way to hold back a single dose, as before a procedure. */
export function RemoveDoseButton({ dose, now, onRemoved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { records } = useFolder();
    const dialog = useDialog();
    const saveWithUndo = useSaveWithUndo();
    const { action, restore, done, ...question } = t('dose.remove', { returnObjects: true });
    const remove = useCommand(async () => {
        if (!(await dialog.confirm({ ...question, danger: true }))) return;
        await saveWithUndo([leaveOut(dose)], done);
        onRemoved();
    });
    const putBack = useCommand(() => records.save(undo(dose)));

    if (dose.status === 'removed')
        return <Button kind="secondary" label={restore} onPress={putBack.run} />;
    return isAhead(dose, now) && <Button kind="danger" label={action} onPress={remove.run} />;
}
