import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan, Period } from 'domain/medicines/plan';
import { Button, Card, Chip, Column, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, differencesIn, reasonWords } from 'src/features/medicines/changeWords';
import {
    capitalised,
    stepsWords,
    strengthAndDosingWords,
} from 'src/features/medicines/scheduleWords';
import { formatDateTime } from 'src/locales/format';

import { Differences } from '../Differences';
import { CrossedVersions } from '../updates/CrossedVersions';

const SHOWN_AT_FIRST = 3;

interface EntryProps {
    period: Period;
    /** It crossed another change, whose schedule stands. */
    isSetAside: boolean;
    now: Date;
}

function Entry({ period, isSetAside, now }: EntryProps): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const authorName = useAuthorName();
    const { regimen, replaces, from, createdBy } = period.change;
    const reason = reasonWords(period.change);
    return (
        <Card>
            <Column gap="none">
                <Text variant="strong">{changeWords(period.change, authorName(createdBy))}</Text>
                <Text variant="caption">{formatDateTime(from, zone, now)}</Text>
            </Column>
            {(isSetAside || period.conflict) && (
                <Chip
                    tone="warning"
                    icon="shuffle"
                    label={t(isSetAside ? 'changes.setAside' : 'changes.crossed')}
                />
            )}
            {reason ? <Text>{reason}</Text> : null}
            {replaces ? (
                <Differences differences={differencesIn(period.change)} />
            ) : (
                <Column gap="xs">
                    <Text>{capitalised(strengthAndDosingWords(regimen.dosing))}</Text>
                    {regimen.steps.length > 0 && <Text>{stepsWords(regimen.steps)}</Text>}
                </Column>
            )}
        </Card>
    );
}

/** Who changed what and when, newest first. */
export function ChangeLog({ plan, now }: { plan: MedicinePlan; now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    const latest = plan.periods.at(-1);
    if (!latest) return null;
    const setAside = new Set(plan.periods.map((period) => period.conflict && period.setAside));
    return (
        <Section title={t('changes.title')}>
            {latest.crossedWith && latest.setAside && (
                <Card title={t('check.crossed')}>
                    <CrossedVersions plan={plan} period={latest} />
                </Card>
            )}
            {plan.periods
                .slice(-shown)
                .reverse()
                .map((period) => (
                    <Entry
                        key={period.change.id}
                        period={period}
                        isSetAside={setAside.has(period.change.id)}
                        now={now}
                    />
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
