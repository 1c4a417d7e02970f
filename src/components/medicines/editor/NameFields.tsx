import { type ReactNode, useDeferredValue, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import { packFrom } from 'domain/medicines/editor/packFrom';
import type { Saving } from 'domain/medicines/editor/saving';
import { unitsOf } from 'domain/medicines/forms';
import { MedicineNameField } from 'src/components/labels/MedicineNameField';
import { Banner, InputField, Segments } from 'src/components/ui';
import type { LabelChoice } from 'src/features/labels/useLabelChoices';

import { DraftWarnings } from './DraftWarnings';
import { useAnswer } from './useAnswer';

const KINDS = ['drug', 'otherTreatment'] as const;

interface Props {
    medicineId: string;
    mode: Saving['mode'];
}

/** What it is, and what it may clash with. */
export function NameFields({ medicineId, mode }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, formState, getValues } = useFormContext<MedicineValues>();
    const answer = useAnswer<MedicineValues>();
    const [kind, typed] = useWatch({ control, name: ['kind', 'name'] });
    const name = useDeferredValue(typed.trim());
    const isNew = mode === 'add';
    const isRenamed = !isNew && name !== formState.defaultValues?.name;
    // A tapped match replaces the name, and with it any strength or form that was typed.
    const searchText = useRef('');
    const picked = useRef('');

    function choose(choice: LabelChoice | null): void {
        if (!choice) searchText.current = getValues('name');
        const dropsPick = !searchText.current.includes(picked.current);
        const pack = packFrom(searchText.current, choice, { isNew, dropsPick });
        if (choice || dropsPick) picked.current = choice?.name ?? '';
        answer('labelSetId', choice?.labelSetId ?? null);
        if (pack.strength !== undefined) answer('strength', pack.strength);
        if (!pack.form) return;
        answer('form', pack.form);
        answer('unit', unitsOf(pack.form)[0]);
    }

    return (
        <>
            {isNew && (
                <Segments
                    label={t('editor.kind')}
                    options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
                    value={kind}
                    onChange={(chosen) => answer('kind', chosen)}
                />
            )}
            {kind === 'drug' ? (
                <MedicineNameField
                    control={control}
                    name="name"
                    autoFocus={isNew}
                    onChoose={choose}
                />
            ) : (
                <InputField
                    control={control}
                    name="name"
                    label={t('editor.treatmentName')}
                    hint={t('editor.treatmentHint')}
                    autoFocus={isNew}
                />
            )}
            {isRenamed && <Banner message={t(`editor.renamed.${kind}`)} />}
            {kind === 'drug' && (
                <DraftWarnings
                    medicineId={medicineId}
                    seriousOnly={mode === 'edit' && !isRenamed}
                />
            )}
        </>
    );
}
