import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from 'domain/agenda/day';
import { takenAtForm } from 'domain/agenda/outcomeForms';
import type { Occurrence } from 'domain/agenda/occurrence';
import { addDays } from 'domain/time/calendar';
import { localDate, localTime } from 'domain/time/zone';
import { RadioField, SaveButton, Sheet, TimeField, useSaveForm } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAwayZone } from 'src/features/agenda/useTravel';
import { placeOf } from 'src/features/agenda/words';
import { useNow } from 'src/features/records/useNow';
import { formatRelativeDay } from 'src/locales/format';

import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    nearby: Occurrence[];
    onClose: () => void;
    onSaved: () => void;
}

export function TakenAtSheet({ doses, nearby, onClose, onSaved }: Props): ReactNode {
    const { t } = useTranslation(['agenda', 'common']);
    const { zone } = useFolder();
    const confirm = useConfirm();
    const now = useNow();
    const isAway = useAwayZone(now) !== null;

    const today = localDate(now, zone);
    const [{ doneAt, dueAt }] = doses;
    const likeliest = new Date(Math.min(Date.parse(doneAt ?? dueAt), now.getTime()));
    const form = useSaveForm({
        schema: takenAtForm(zone, () => new Date()),
        defaultValues: { date: localDate(likeliest, zone), time: localTime(likeliest, zone) },
        guardLeaving: false,
        onSave: async (takenAt) => (await confirm(doses, nearby, takenAt)) && onSaved(),
    });

    return (
        <Sheet
            title={t('takenAt.title')}
            onClose={onClose}
            footer={<SaveButton form={form} label={t('common:save')} />}
        >
            <RadioField
                control={form.control}
                name="date"
                label={t('takenAt.day')}
                compact
                options={[today, addDays(today, -1)].map((value) => ({
                    value,
                    label: formatRelativeDay(value, today),
                }))}
            />
            <TimeField
                control={form.control}
                name="time"
                label={t('takenAt.time')}
                hint={isAway ? t('clock.inZone', { place: placeOf(zone) }) : undefined}
            />
        </Sheet>
    );
}
