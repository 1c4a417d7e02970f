import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { space } from 'designs/space';
import { typeScale } from 'designs/type';
import type { DosingValues } from 'domain/medicines/editor/dosingValues';
import {
    Column,
    Grid,
    IconButton,
    Inline,
    NumberField,
    TimeField,
    useTextScale,
} from 'src/components/ui';
import { unitWords } from 'src/features/medicines/doseWords';

interface Props {
    index: number;
    /** Given when each time has an amount of its own. */
    unit?: string;
    onRemove: () => void;
}

export function TimeRow({ index, unit, onRemove }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const number = index + 1;
    const belowLabel = typeScale.label.line * useTextScale() + space.sm;
    return (
        <Inline gap="xs" align="flex-start">
            <Column grow>
                <Grid minWidth={135} gap="sm">
                    <TimeField
                        control={control}
                        name={`times.${index}.time`}
                        label={t('editor.time', { number })}
                    />
                    {unit !== undefined && (
                        <NumberField
                            control={control}
                            name={`times.${index}.amount`}
                            label={t('editor.amountAt', { number, unit: unitWords(unit) })}
                        />
                    )}
                </Grid>
            </Column>
            <Column style={{ marginTop: belowLabel }}>
                <IconButton
                    icon="close"
                    label={t('editor.removeTime', { number })}
                    onPress={onRemove}
                />
            </Column>
        </Inline>
    );
}
