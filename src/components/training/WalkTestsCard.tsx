import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalkTest } from 'domain/training/records';
import {
    Button,
    Card,
    DateField,
    InputField,
    NumberField,
    Row,
    SaveButton,
    Sheet,
    Text,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useToday } from 'src/features/records/useToday';
import { walkTestChange } from 'src/features/training/progressWords';
import { walkTestForm } from 'src/features/training/sessionForms';
import {
    useDeleteWalkTest,
    useSaveWalkTest,
    useWalkTests,
} from 'src/features/training/useWalkTests';
import { formatDate, formatFacts } from 'src/locales/format';

function WalkTestSheet({ test, onClose }: { test?: WalkTest; onClose: () => void }): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'walkTest' });
    const today = useToday();
    const toast = useToast();
    const save = useSaveWalkTest();
    const deleteWalkTest = useDeleteWalkTest();
    const form = useSaveForm({
        schema: walkTestForm(today),
        defaultValues: {
            date: test?.date ?? today,
            metres: String(test?.metres ?? ''),
            note: test?.note ?? '',
        },
        onSave: (fields) => save(fields, test?.id).then(onClose),
    });
    const { control } = form;
    const remove = useCommand(async (existing: WalkTest) => {
        await deleteWalkTest(existing.id);
        toast(t('deleted'), { undo: () => save(existing, existing.id) });
        onClose();
    });

    return (
        <Sheet
            title={t('title')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('save')} />}
        >
            <NumberField
                control={control}
                name="metres"
                label={t('distance')}
                unit={t('unit')}
                whole
            />
            <DateField control={control} name="date" label={t('date')} max={today} />
            <InputField
                control={control}
                name="note"
                label={t('note')}
                hint={t('noteHint')}
                optional
            />
            {test && (
                <Button
                    kind="link"
                    compact
                    icon="trash-outline"
                    label={t('delete')}
                    onPress={() => remove.run(test)}
                />
            )}
        </Sheet>
    );
}

/** A professional enters these, so a patient sees the card only once there is one. */
export function WalkTestsCard(): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'walkTest' });
    const mayEdit = useFolder().viewer.role === 'professional';
    const tests = useWalkTests().data;
    const [editing, setEditing] = useState<{ test?: WalkTest }>();
    if (!tests || (!tests.length && !mayEdit)) return null;

    return (
        <Card title={t('title')}>
            {!tests.length && <Text variant="caption">{t('none')}</Text>}
            {[...tests].reverse().map((test) => (
                <Row
                    key={test.id}
                    icon="footsteps-outline"
                    title={t('metres', { metres: test.metres })}
                    detail={formatFacts(
                        formatDate(test.date, 'medium'),
                        walkTestChange(test, tests),
                        test.note,
                    )}
                    onPress={mayEdit ? () => setEditing({ test }) : undefined}
                />
            ))}
            {mayEdit && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('add')}
                    onPress={() => setEditing({})}
                />
            )}
            {editing && <WalkTestSheet {...editing} onClose={() => setEditing(undefined)} />}
        </Card>
    );
}
