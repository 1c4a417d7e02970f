import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Task, TASK_TYPES } from 'domain/agenda/task';
import { asTyped, blankTask, taskForm } from 'domain/agenda/taskForm';
import { MEASUREMENT_KINDS } from 'domain/measurements/readings';
import { localDate } from 'domain/time/zone';
import {
    DateField,
    Grid,
    InputField,
    Row,
    SaveButton,
    Screen,
    SelectField,
    Text,
    TimeField,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { useSaveTask } from 'src/features/agenda/useTaskWrites';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDate } from 'src/locales/format';

import { DeleteTaskButton } from './DeleteTaskButton';
import { TYPE_ICONS } from './looks';
import { RepeatFields } from './RepeatFields';
import { TaskZoneField } from './TaskZoneField';

interface Props {
    task: Task | null;
    /** The day of the Agenda from which it was opened. */
    date: string;
}

export function TaskEditor({ task, date }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone } = useFolder();
    const saveTask = useSaveTask();
    const router = useFolderRouter();
    const toast = useToast();
    const readingWords = useReadingWords();
    const occurrence = useOccurrences(date, date).data?.find(({ taskId }) => taskId === task?.id);
    const close = (): void => router.back('/agenda');

    const defaultValues = task ? asTyped(task, zone) : blankTask(date, zone);
    const form = useSaveForm({
        schema: taskForm(zone),
        defaultValues,
        onSave: async (fields) => {
            await saveTask(fields, task, occurrence);
            const start = formatDate(localDate(fields.startAt, zone), 'day');
            toast(task ? t('editor.saved') : t('editor.added', { start }));
            close();
        },
    });
    const { control, getValues, setValue } = form;
    const [type, kind] = useWatch({ control, name: ['type', 'measurementKind'] });

    // The kind of reading names the task, until someone types a title of their own.
    useEffect(() => {
        const suggestions = ['', ...MEASUREMENT_KINDS.map(readingWords.kind)];
        if (kind && suggestions.includes(getValues('title'))) {
            setValue('title', readingWords.kind(kind), { shouldValidate: true });
        }
    }, [getValues, kind, readingWords, setValue]);

    return (
        <Screen
            title={t(task ? 'task.edit' : 'editor.new')}
            onBack={close}
            footer={<SaveButton form={form} label={t('editor.save')} />}
        >
            {!task && (
                <Row
                    icon={TYPE_ICONS.dose}
                    title={t('editor.dose')}
                    detail={t('editor.doseDetail')}
                    onPress={() => router.replace('/medicines/new')}
                />
            )}
            <SelectField
                control={control}
                name="type"
                label={t('editor.type')}
                options={TASK_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            />
            {type === 'measurement' && (
                <SelectField
                    control={control}
                    name="measurementKind"
                    label={t('editor.measurementKind')}
                    options={MEASUREMENT_KINDS.map((value) => ({
                        value,
                        label: readingWords.kind(value),
                    }))}
                />
            )}
            <InputField control={control} name="title" label={t('editor.title')} />
            <Grid minWidth={150}>
                <DateField control={control} name="date" label={t('editor.date')} />
                <TimeField control={control} name="time" label={t('editor.time')} />
            </Grid>
            <TaskZoneField control={control} initial={defaultValues.zone} />
            <RepeatFields control={control} />
            <InputField
                control={control}
                name="notes"
                label={t('editor.notes')}
                optional
                multiline
            />
            {task?.repeatRule && <Text variant="caption">{t('editor.fromToday')}</Text>}
            {task && <DeleteTaskButton task={task} occurrence={occurrence} onDeleted={close} />}
        </Screen>
    );
}
