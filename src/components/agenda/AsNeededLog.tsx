import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordUse, usageOf } from 'domain/agenda/asNeeded';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { AsNeeded } from 'domain/medicines/regimen';
import { Banner, Button, Column, Text, useCommand, useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { readRecentUses, useRecentUses } from 'src/features/agenda/useRecentUses';
import { formatWhen } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatFacts } from 'src/locales/format';

import { useSaveWithUndo } from './useSaveWithUndo';

interface Props {
    plan: MedicinePlan;
}

/** The last use of a medicine that is taken when needed, and the button that logs the next. */
export function AsNeededLog({ plan }: Props): ReactNode {
    const now = useNow();
    const { asNeeded } = currentRegimen(plan, now).dosing;
    if (!asNeeded || currentState(plan, now) !== 'asNeeded') return null;
    return <Uses plan={plan} limits={asNeeded} now={now} />;
}

function Uses({ plan, limits, now }: Props & { limits: AsNeeded; now: Date }): ReactNode {
    const { t } = useTranslation(['agenda', 'common']);
    const { records, viewer, zone } = useFolder();
    const router = useFolderRouter();
    const dialog = useDialog();
    const saveWithUndo = useSaveWithUndo();
    const { medicine } = plan;
    const worded = {
        context: medicine.kind === 'drug' ? ('drug' as const) : undefined,
        name: medicine.name,
    };
    const uses = useRecentUses(medicine.id).data;

    // It is saved before the warning, so that nobody in pain has a question to answer first.
    const log = useCommand(async () => {
        const at = new Date();
        const before = await readRecentUses(records, medicine.id);
        const { atMaximum, waitUntil, isSameTap } = usageOf(before, limits, at);
        if (isSameTap) return;
        const use = recordUse(randomUUID(), medicine, currentRegimen(plan, at).dosing, at, zone);
        await saveWithUndo([use], t('asNeeded.saved', worded));
        if (!atMaximum && !waitUntil) return;
        const wantsHelp = await dialog.confirm({
            title: t(atMaximum ? 'asNeeded.overMaximum' : 'asNeeded.tooSoon'),
            message: t('asNeeded.advice'),
            confirm: t('asNeeded.getHelp'),
            cancel: t('common:close'),
        });
        if (wantsHelp) router.push('/help');
    });

    const { lastAt, inLastDay, atMaximum, waitUntil } = usageOf(uses ?? [], limits, now);
    const last = lastAt && t('asNeeded.last', { ...worded, when: formatWhen(lastAt, zone, now) });
    const count = inLastDay > 1 && t('asNeeded.inLastDay', { count: inLastDay });
    const wait = waitUntil && t('asNeeded.wait', { when: formatWhen(waitUntil, zone, now) });
    const limit = atMaximum ? t('asNeeded.atMaximum') : wait;
    return (
        <Column gap="sm">
            {uses && (
                <Text variant="caption">
                    {formatFacts(last ?? t('asNeeded.never', worded), count)}
                </Text>
            )}
            {limit && <Banner tone="warning" message={limit} />}
            {viewer.role === 'patient' && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('asNeeded.log', worded)}
                    aria-label={t('asNeeded.logNamed', worded)}
                    onPress={log.run}
                />
            )}
        </Column>
    );
}
