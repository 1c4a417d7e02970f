import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { outcomeForm } from 'domain/agenda/outcomeForms';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen, needsLogger, statusAt } from 'domain/agenda/status';
import type { Task } from 'domain/agenda/task';
import { localDate } from 'domain/time/zone';
import { SnoozeButton } from 'src/components/reminders/SnoozeButton';
import {
    Button,
    Column,
    InputField,
    SaveButton,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { loggerPath } from 'src/features/agenda/paths';
import { useCompleteTask, useReopenOccurrence } from 'src/features/agenda/useOccurrenceWrites';
import { occurrenceTitle } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { SkipSheet } from './SkipSheet';

interface Props {
    /** Absent when a task was deleted after this occurrence was done. */
    task: Task | undefined;
    occurrence: Occurrence;
    now: Date;
    onDone: () => void;
}

export function TaskLogger({ task, occurrence, now, onDone }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const toast = useToast();
    const completeTask = useCompleteTask();
    const reopenOccurrence = useReopenOccurrence();
    const [skipping, setSkipping] = useState(false);
    const reopen = useCommand(() => reopenOccurrence(occurrence).then(onDone));
    const form = useSaveForm({
        schema: outcomeForm,
        defaultValues: { note: '' },
        onSave: async ({ note }) => {
            const undo = await completeTask(occurrence, note);
            toast(t('take.saved', { name: occurrenceTitle(occurrence) }), { undo });
            onDone();
        },
    });

    if (!task || !isOpen(occurrence)) {
        const label = t(occurrence.status === 'done' ? 'task.notDone' : 'skip.undo');
        return <Button kind="secondary" label={label} onPress={reopen.run} />;
    }

    const today = localDate(now, zone);
    const hasCome = occurrence.date <= today;
    const logs = needsLogger(occurrence) && occurrence.date === today;
    return (
        <>
            {hasCome && !logs && (
                <InputField
                    control={form.control}
                    name="note"
                    label={t('task.outcome')}
                    optional
                    multiline
                />
            )}
            <Column gap="sm">
                {logs && (
                    <Button
                        label={t(
                            task.type === 'training' ? 'task.log.training' : 'task.log.measurement',
                        )}
                        onPress={() => router.replace(loggerPath(task, occurrence.date))}
                    />
                )}
                {hasCome && (
                    <SaveButton
                        form={form}
                        kind={logs ? 'secondary' : 'primary'}
                        icon="checkmark"
                        label={t('take.markDone')}
                    />
                )}
                {statusAt(occurrence, now) === 'due' && (
                    <SnoozeButton occurrences={[occurrence]} onSnoozed={onDone} />
                )}
                <Button kind="link" label={t('skip.action')} onPress={() => setSkipping(true)} />
            </Column>
            {skipping && (
                <SkipSheet
                    occurrences={[occurrence]}
                    onClose={() => setSkipping(false)}
                    onSaved={onDone}
                />
            )}
        </>
    );
}
