import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Recommendation, recommendationFields } from 'domain/medicines/records';
import { put, remove } from 'domain/records/writes';
import {
    Button,
    InputField,
    SaveButton,
    Sheet,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';

const schema = recommendationFields.pick({ text: true });

interface Props extends Pick<Recommendation, 'id' | 'medicineId' | 'text'> {
    onClose: () => void;
}

export function RecommendationSheet({ id, medicineId, text, onClose }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { records, viewer } = useFolder();
    const toast = useToast();
    const save = (words: { text: string }): Promise<void> =>
        records.save(put('recommendations', id, { ...words, medicineId, authorId: viewer.id }));
    const form = useSaveForm({
        schema,
        defaultValues: { text },
        onSave: (words) => save(words).then(onClose),
    });
    const withdraw = useCommand(async () => {
        await records.save(remove('recommendations', id));
        toast(t('advice.deleted'), { undo: () => save({ text }) });
        onClose();
    });

    return (
        <Sheet
            title={t(text ? 'advice.edit' : 'advice.add')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('common:save')} />}
        >
            <InputField
                autoFocus
                multiline
                control={form.control}
                name="text"
                label={t('advice.label')}
                hint={t('advice.hint')}
            />
            {text ? (
                <Button kind="danger" label={t('common:delete')} onPress={withdraw.run} />
            ) : null}
        </Sheet>
    );
}
