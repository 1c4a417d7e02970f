import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Allergy } from 'domain/allergies/allergies';
import { allergyForm } from 'domain/allergies/allergyForm';
import { ALLERGY_KINDS } from 'domain/allergies/records';
import {
    Button,
    InputField,
    RadioField,
    SaveButton,
    Sheet,
    useCommand,
    useDialog,
    useSaveForm,
} from 'src/components/ui';
import { useAllergyChanges } from 'src/features/allergies/useAllergies';

interface Props {
    /** The one to edit. Without it, one is added. */
    allergy?: Allergy;
    listed: Allergy[];
    onClose: () => void;
}

export function AllergySheet({ allergy, listed, onClose }: Props): ReactNode {
    const { t } = useTranslation(['allergies', 'common']);
    const dialog = useDialog();
    const changes = useAllergyChanges();
    const { substance = '', kind = 'allergy', reaction = '' } = allergy ?? {};
    const [schema] = useState(() => allergyForm(listed.filter(({ id }) => id !== allergy?.id)));
    const form = useSaveForm({
        schema,
        defaultValues: { substance, kind, reaction },
        onSave: (fields) => changes.save(fields, allergy?.id).then(onClose),
    });
    const remove = useCommand(async (removed: Allergy) => {
        const question = t('remove', { returnObjects: true, substance });
        if (await dialog.confirm({ ...question, danger: true }))
            await changes.remove(removed).then(onClose);
    });

    const { control } = form;
    return (
        <Sheet
            title={t(allergy ? 'form.edit' : 'form.add')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('common:save')} />}
        >
            <InputField
                autoFocus={!allergy}
                autoCorrect={false}
                control={control}
                name="substance"
                label={t('form.substance')}
                hint={t('form.substanceHint')}
            />
            <InputField optional control={control} name="reaction" label={t('form.reaction')} />
            <RadioField
                control={control}
                name="kind"
                label={t('form.kind')}
                options={ALLERGY_KINDS.map((value) => ({
                    value,
                    label: t(`kind.${value}`),
                    detail: t(`form.kindDetail.${value}`),
                }))}
            />
            {allergy && (
                <Button
                    kind="danger"
                    label={t('form.remove')}
                    onPress={() => remove.run(allergy)}
                />
            )}
        </Sheet>
    );
}
