import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isDrug, statusAt } from 'domain/agenda/status';
import { moveToZone } from 'domain/medicines/zoneMove';
import { put } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';
import { Button, Loaded, Radios, Sheet, Toggle, useCommand, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrencesAround } from 'src/features/agenda/useOccurrences';
import { useDeclinedZone } from 'src/features/agenda/useTravel';
import { formatWhen, placeOf } from 'src/features/agenda/words';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useNow } from 'src/features/records/useNow';
import { formatList, formatTime } from 'src/locales/format';

import { TravelGaps } from './TravelGaps';

interface Props {
    /** The zone that the plan could move to. */
    zone: string;
    onClose: () => void;
}

export function TravelSheet({ zone: target, onClose }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { patientId, profile, records, zone: home } = useFolder();
    const toast = useToast();
    const now = useNow();
    const plans = useMedicinePlans().data;
    const occurrences = useOccurrencesAround(localDate(now, home));
    const { setDeclined } = useDeclinedZone();
    const [choice, setChoice] = useState<'keep' | 'move'>('keep');
    const [leavesOut, setLeavesOut] = useState(false);

    const gaps = useMemo(() => moveToZone(plans ?? [], target, now).gaps, [now, plans, target]);
    const crowded = gaps.flatMap(({ medicine: { name }, crowded: doses }) =>
        doses.map(({ dueAt }) =>
            t('travel.crowded', { name, when: formatWhen(dueAt, target, now) }),
        ),
    );
    const labels = {
        keep: t('travel.keep', { place: placeOf(home) }),
        move: t('travel.move', { place: placeOf(target) }),
    };

    const save = useCommand(async () => {
        if (choice === 'keep' || !plans) return setDeclined(target).then(onClose);
        const move = moveToZone(plans, target, new Date());
        await records.save(
            put('profiles', patientId, { ...profile, timeZone: target }),
            ...(leavesOut ? move.writesLeavingOut : move.writes),
        );
        toast(t('travel.moved', { place: placeOf(target) }));
        onClose();
    });

    function example(localIn: string): string | undefined {
        const next = occurrences.data?.find(
            (one) => isDrug(one) && statusAt(one, now) === 'scheduled',
        );
        if (!next) return undefined;
        const [time, local] = [formatTime(next.dueAt, home), formatTime(next.dueAt, localIn)];
        return t('travel.example', { time, local, place: placeOf(target) });
    }

    return (
        <Sheet
            title={t('travel.title')}
            onClose={onClose}
            footer={plans && <Button label={labels[choice]} busy={save.busy} onPress={save.run} />}
        >
            <Loaded query={occurrences}>
                {() => (
                    <Radios
                        label={t('travel.title')}
                        hideLabel
                        value={choice}
                        onChange={setChoice}
                        options={[
                            { value: 'keep', label: labels.keep, detail: example(target) },
                            { value: 'move', label: labels.move, detail: example(home) },
                        ]}
                    />
                )}
            </Loaded>
            <TravelGaps gaps={choice === 'move' ? gaps : []} />
            {choice === 'move' && crowded.length > 0 && (
                <Toggle
                    label={t('travel.leaveOut')}
                    hint={formatList(crowded)}
                    value={leavesOut}
                    onChange={setLeavesOut}
                />
            )}
        </Sheet>
    );
}
