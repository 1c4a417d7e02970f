import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TypedTask } from 'domain/agenda/taskForm';
import type { FieldsOf } from 'domain/records/registry';
import { RadioField, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { placeOf } from 'src/features/agenda/words';
import { useTaskZones } from 'src/features/agenda/useTaskZones';

interface Props {
    control: Control<TypedTask, unknown, FieldsOf<'tasks'>>;
    /** The zone that the form began with. */
    initial: string;
}

/** Says whose clock a task's time is on. A traveller chooses it for a single task. */
export function TaskZoneField({ control, initial }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone } = useFolder();
    const zones = useTaskZones(initial);
    const isSingle = useWatch({ control, name: 'repeat' }) === 'none';

    if (!isSingle || zones.length === 1) {
        const place = placeOf(isSingle ? initial : zone);
        return <Text variant="caption">{t('clock.inZone', { place })}</Text>;
    }
    return (
        <RadioField
            control={control}
            name="zone"
            label={t('clock.whose')}
            compact
            options={zones.map((value) => ({
                value,
                label: t('clock.zone', { place: placeOf(value) }),
            }))}
        />
    );
}
