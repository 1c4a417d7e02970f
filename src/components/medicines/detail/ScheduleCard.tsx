import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAhead } from 'domain/agenda/status';
import { stopsOf } from 'domain/medicines/changes';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { daysInRound } from 'domain/medicines/repeat';
import { isActive } from 'domain/medicines/schedule';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { AsNeededLog } from 'src/components/agenda/AsNeededLog';
import { Card, Column, Inline, Text } from 'src/components/ui';
import { useLargeText } from 'src/components/ui/useWindow';
import { useFolder } from 'src/context/folder';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, reasonWords } from 'src/features/medicines/changeWords';
import { capitalised, dosingWords, stepsWords } from 'src/features/medicines/scheduleWords';
import { stateWords, zoneWords } from 'src/features/medicines/stateWords';
import { formatDate, formatDateTime } from 'src/locales/format';

import { Fact } from '../Fact';
import { MedicinePicture } from '../MedicinePicture';
import { STATE_LOOKS } from '../stateLooks';
import { MedicineActions } from './MedicineActions';
import { PauseList } from './PauseList';
import { WeekAhead } from './WeekAhead';

interface Props {
    plan: MedicinePlan;
    now: Date;
}

export function ScheduleCard({ plan, now }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const cramped = useLargeText();
    const authorName = useAuthorName();
    const { id, kind, reason } = plan.medicine;
    const today = localDate(now, zone);
    const regimen = currentRegimen(plan, now);
    const state = currentState(plan, now);
    const { dosing, steps, startDate, endDate } = regimen;
    const schedule = capitalised(dosingWords(dosing));
    const round = useOccurrences(
        addDays(today, -1),
        addDays(today, daysInRound(dosing.repeat)),
        id,
    );
    const next = round.data?.find((dose) => isAhead(dose, now));
    const dates = { start: formatDate(startDate), end: endDate && formatDate(endDate) };

    return (
        <Card tab={{ ...STATE_LOOKS[state], label: stateWords(plan, now) }}>
            <Inline gap="md">
                {!cramped && <MedicinePicture medicineId={id} kind={kind} form={dosing.form} />}
                <Column grow>
                    {isActive(state) && state !== 'paused' ? (
                        <Text variant="heading">{schedule}</Text>
                    ) : (
                        <Fact
                            label={t(isActive(state) ? 'detail.afterPause' : 'detail.lastSchedule')}
                            value={schedule}
                        />
                    )}
                </Column>
            </Inline>
            <AsNeededLog plan={plan} />
            {isActive(state) && 'amounts' in dosing.repeat && (
                <WeekAhead plan={plan} strength={dosing.strength} today={today} />
            )}
            {stopsOf(plan).map((stop) => (
                <Fact
                    key={stop.id}
                    label={changeWords(stop, authorName(stop.createdBy))}
                    value={reasonWords(stop)}
                />
            ))}
            {isActive(state) && <PauseList plan={plan} now={now} />}
            <Fact label={t('editor.instructions')} value={regimen.instructions} />
            <Fact label={t('detail.next')} value={next && formatDateTime(next.dueAt, zone, now)} />
            <Fact label={t('changes.aspect.steps')} value={stepsWords(steps, today)} />
            <Fact
                label={t('changes.aspect.zone')}
                value={regimen.zone !== zone && zoneWords(regimen.zone)}
            />
            <Fact label={t('editor.reasonHint')} value={reason} />
            <Fact
                label={t('detail.dates')}
                value={t(endDate ? 'detail.fromTo' : 'detail.from', dates)}
            />
            <MedicineActions plan={plan} now={now} />
        </Card>
    );
}
