import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { comingDoseTimes } from 'domain/agenda/comingDoseTimes';
import { moveToZone } from 'domain/medicines/zoneMove';
import { localDate } from 'domain/time/zone';
import { Button, Loaded, Radios, Sheet, Toggle, useCommand, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrencesAround } from 'src/features/agenda/useOccurrences';
import { useDeclinedZone, useMoveToZone } from 'src/features/agenda/useTravel';
import { formatWhen, placeOf } from 'src/features/agenda/words';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useNow } from 'src/features/records/useNow';
import { formatList } from 'src/locales/format';

import { TravelGaps } from './TravelGaps';

interface Props {
    /** The zone that the plan could move to. */
    zone: string;
    onClose: () => void;
}

export function TravelSheet({ zone: target, onClose }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone: home } = useFolder();
    const move = useMoveToZone();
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
        await move(plans, target, leavesOut);
        toast(t('travel.moved', { place: placeOf(target) }));
        onClose();
    });

    function nextDoses(followed: string): string | undefined {
        const times = comingDoseTimes(plans ?? [], occurrences.data ?? [], followed, now);
        const moments = formatList(times.map((time) => formatWhen(time, target, now)));
        return times.length
            ? t('travel.next', { count: times.length, moments, place: placeOf(target) })
            : undefined;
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
                            { value: 'keep', label: labels.keep, detail: nextDoses(home) },
                            { value: 'move', label: labels.move, detail: nextDoses(target) },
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
