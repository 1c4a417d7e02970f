import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import type { Saving } from 'domain/medicines/editor/saving';
import { InputField, Row } from 'src/components/ui';

import { DateFields } from './DateFields';
import { NameFields } from './NameFields';
import { StepsField } from './StepsField';
import { StrengthFields } from './StrengthFields';
import { TimesFields } from './TimesFields';
import { InstructionsField } from './InstructionsField';

interface Props {
    medicineId: string;
    mode: Saving['mode'];
    today: string;
}

/** Every field of a medicine, for a form that holds `MedicineValues`. */
export function MedicineFields({ medicineId, mode, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, getValues } = useFormContext<MedicineValues>();
    const [kind, labelSetId] = useWatch({ control, name: ['kind', 'labelSetId'] });
    const [unfolded, setUnfolded] = useState(
        () => getValues('steps').length > 0 || getValues('instructions') !== '',
    );
    return (
        <>
            <NameFields medicineId={medicineId} mode={mode} />
            {kind === 'drug' ? <StrengthFields labelSetId={labelSetId} /> : <InstructionsField />}
            <TimesFields />
            <DateFields isUnderWay={mode === 'edit'} today={today} />
            <InputField
                optional
                control={control}
                name="reason"
                label={t('editor.reason')}
                hint={t('editor.reasonHint')}
            />
            {unfolded ? (
                <>
                    {kind === 'drug' && <InstructionsField />}
                    <StepsField today={today} />
                </>
            ) : (
                <Row
                    title={t('editor.more')}
                    detail={t(`editor.moreDetail.${kind}`)}
                    onPress={() => setUnfolded(true)}
                />
            )}
        </>
    );
}
