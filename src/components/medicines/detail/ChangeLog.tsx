import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan, Period } from 'domain/medicines/plan';
import { localDate } from 'domain/time/zone';
import { Button, Card, Chip, Column, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import {
    changeWords,
    differencesBetween,
    nameDifferences,
} from 'src/features/medicines/changeWords';
import {
    capitalised,
    stepsWords,
    strengthAndDosingWords,
} from 'src/features/medicines/scheduleWords';
import { formatDateTime } from 'src/locales/format';

import { Differences } from '../Differences';

const SHOWN_AT_FIRST = 3;

function Entry({ period, now }: { period: Period; now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const authorName = useAuthorName();
    const today = localDate(now, zone);
    const { regimen, replaces, reason, from, createdBy } = period.change;
    return (
        <Card>
            <Column gap="none">
                <Text variant="strong">{changeWords(period.change, authorName(createdBy))}</Text>
                <Text variant="caption">{formatDateTime(from, zone, now)}</Text>
            </Column>
            {period.conflict && <Chip tone="warning" icon="shuffle" label={t('changes.crossed')} />}
            {reason ? <Text>{reason}</Text> : null}
            <Differences differences={nameDifferences([period.change])} />
            {replaces ? (
                <Differences differences={differencesBetween(replaces, regimen, today)} />
            ) : (
                <Column gap="xs">
                    <Text>{capitalised(strengthAndDosingWords(regimen.dosing))}</Text>
                    {regimen.steps.length > 0 && <Text>{stepsWords(regimen.steps, today)}</Text>}
                </Column>
            )}
        </Card>
    );
}

/** Who changed what and when, newest first. */
export function ChangeLog({ plan, now }: { plan: MedicinePlan; now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    if (!plan.periods.length) return null;
    return (
        <Section title={t('changes.title')}>
            {plan.periods
                .slice(-shown)
                .reverse()
                .map((period) => (
                    <Entry key={period.change.id} period={period} now={now} />
                ))}
            {plan.periods.length > shown && (
                <Button
                    kind="link"
                    label={t('changes.earlier')}
                    onPress={() => setShown(3 * shown)}
                />
            )}
        </Section>
    );
}
