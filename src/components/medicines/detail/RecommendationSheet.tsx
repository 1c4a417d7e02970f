import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Recommendation, recommendationFields } from 'domain/medicines/records';
import {
    Button,
    InputField,
    SaveButton,
    Sheet,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useRecommendationWrites } from 'src/features/medicines/useRecommendations';

const schema = recommendationFields.pick({ text: true });

interface Props extends Pick<Recommendation, 'id' | 'medicineId' | 'text'> {
    onClose: () => void;
}

export function RecommendationSheet({ id, medicineId, text, onClose }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const toast = useToast();
    const write = useRecommendationWrites(id, medicineId);
    const form = useSaveForm({
        schema,
        defaultValues: { text },
        onSave: (words) => write.save(words.text).then(onClose),
    });
    const withdraw = useCommand(async () => {
        await write.withdraw();
        toast(t('advice.deleted'), { undo: () => write.save(text) });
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
