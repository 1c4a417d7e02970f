import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isInForce } from 'domain/medicines/changes';
import { currentState, type MedicinePlan, type Period } from 'domain/medicines/plan';
import type { RegimenChange } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';
import { Button, Chip, Grid, useCommand } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { useOverrideQuestion } from '../useOverrideQuestion';
import { ChangeVersion } from './ChangeVersion';

interface Props {
    plan: MedicinePlan;
    period: Period;
}

/** Two changes that crossed, side by side. One whose schedule gave way can be put in force. */
export function CrossedVersions({ plan, period }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const now = useNow();
    const mayOverride = useOverrideQuestion();
    const versions = [period.crossedWith ?? [], period.change].flat();
    const standing = versions.filter(({ id }) => id !== period.setAside);
    const setAside = versions.find(({ id }) => id === period.setAside);
    // Through the editor, so that it is read back and meets the same questions as any change.
    const restore = useCommand(async ({ id }: RegimenChange) => {
        if (!(await mayOverride(...standing))) return;
        router.push(`/medicines/${plan.medicine.id}/edit?version=${id}`);
    });
    const isUndecided =
        setAside !== undefined &&
        isActive(currentState(plan, now)) &&
        standing.some((change) => isInForce(change, plan, now));

    return (
        <Grid minWidth={250} gap="sm">
            {standing.map((change) => (
                <ChangeVersion
                    key={change.id}
                    change={change}
                    badge={
                        isUndecided && (
                            <Chip tone="success" icon="checkmark" label={t('check.inForce')} />
                        )
                    }
                />
            ))}
            {setAside && (
                <ChangeVersion
                    change={setAside}
                    badge={<Chip icon="close" label={t('check.setAside')} />}
                >
                    {isUndecided && (
                        <Button
                            kind="secondary"
                            label={t('check.restore')}
                            onPress={() => restore.run(setAside)}
                        />
                    )}
                </ChangeVersion>
            )}
        </Grid>
    );
}
