import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { originOf } from 'domain/medicines/changes';
import { pausesOf } from 'domain/medicines/pauses';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { Pause } from 'domain/medicines/regimen';
import { Column, Row, Text, useCommand } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, reasonWords } from 'src/features/medicines/changeWords';
import { pauseWords } from 'src/features/medicines/stateWords';
import { useToday } from 'src/features/records/useToday';
import { formatFacts } from 'src/locales/format';

import { useOverrideQuestion } from '../useOverrideQuestion';
import { PauseSheet } from './PauseSheet';

/** The running and planned pauses. Each opens, to be changed or cancelled. */
export function PauseList({ plan, now }: { plan: MedicinePlan; now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const today = useToday();
    const authorName = useAuthorName();
    const mayOverride = useOverrideQuestion();
    const [opened, setOpened] = useState<Pause>();
    const open = useCommand(async (pause: Pause) => {
        if (await mayOverride(originOf(plan, pause))) setOpened(pause);
    });
    const pauses = pausesOf(currentRegimen(plan, now));

    function row(pause: Pause): ReactNode {
        const origin = originOf(plan, pause);
        return (
            <Row
                key={`${pause.from} ${pause.madeAt}`}
                title={pauseWords(pause, today)}
                detail={
                    origin &&
                    formatFacts(
                        changeWords(origin, authorName(origin.createdBy)),
                        reasonWords(origin),
                    )
                }
                onPress={() => open.run(pause)}
            />
        );
    }
    return (
        <>
            {pauses.length > 0 && (
                <Column gap="xs">
                    <Text variant="caption">{t('detail.pauses', { count: pauses.length })}</Text>
                    {pauses.map(row)}
                </Column>
            )}
            {opened && (
                <PauseSheet plan={plan} pause={opened} onClose={() => setOpened(undefined)} />
            )}
        </>
    );
}
