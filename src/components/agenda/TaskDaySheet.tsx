import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { type Task, taskDayFields } from 'domain/agenda/task';
import { localTime } from 'domain/time/zone';
import {
    DateField,
    Grid,
    InputField,
    SaveButton,
    Sheet,
    Text,
    TimeField,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useSaveTaskDay } from 'src/features/agenda/useTaskWrites';
import { placeOf } from 'src/features/agenda/words';
import { formatDate } from 'src/locales/format';

interface Props {
    task: Task;
    occurrence: Occurrence;
    onClose: () => void;
    onSaved: () => void;
}

/** Changes one day of a repeating task. */
export function TaskDaySheet({ task, occurrence, onClose, onSaved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone } = useFolder();
    const toast = useToast();
    const saveTaskDay = useSaveTaskDay();
    const { title, date, dueAt } = occurrence;
    const form = useSaveForm({
        schema: taskDayFields,
        defaultValues: { title, date, time: localTime(dueAt, zone) },
        onSave: async (day) => {
            await saveTaskDay(task, occurrence, day);
            const moved = t('editor.moved', { date: formatDate(day.date, 'day') });
            toast(day.date === date ? t('editor.saved') : moved);
            onSaved();
        },
    });
    const { control } = form;

    return (
        <Sheet
            title={t('task.scope.sheet')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('editor.save')} />}
        >
            <InputField control={control} name="title" label={t('editor.title')} />
            <Grid minWidth={150}>
                <DateField control={control} name="date" label={t('editor.day')} />
                <TimeField control={control} name="time" label={t('editor.time')} />
            </Grid>
            <Text variant="caption">{t('clock.inZone', { place: placeOf(zone) })}</Text>
        </Sheet>
    );
}
