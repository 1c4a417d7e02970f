import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelSource } from 'domain/labels/identify';
import type { ImportRow } from 'domain/medicine-import/importRows';
import { UncheckedAllergies } from 'src/components/allergies/UncheckedAllergies';
import { Button, Screen, Text, useCommand } from 'src/components/ui';
import { useCheckedRows } from 'src/features/medicine-import/useCheckedRows';

import { LeftOutRow } from './LeftOutRow';
import { RowCard } from './RowCard';
import { RowSheet } from './RowSheet';
import { useSaveRows } from './useSaveRows';

interface Props {
    rows: ImportRow[];
    labels: LabelSource;
    onChange: (row: ImportRow) => void;
    onBack: () => void;
    onSaved: () => void;
}

/** More than a window has in view. They are drawn first, and the others a moment later. */
const FIRST_ROWS = 8;

export function CheckPage({ rows, labels, onChange, onBack, onSaved }: Props): ReactNode {
    const { t } = useTranslation('medicine-import');
    const checked = useCheckedRows(rows, labels);
    const [editing, setEditing] = useState<ImportRow>();
    const saveRows = useSaveRows();
    const save = useCommand(async () => (await saveRows(checked)) && onSaved());
    const shown = useDeferredValue(Math.max(rows.length, FIRST_ROWS), FIRST_ROWS);
    const open = checked.filter(({ question, twin }) => question ?? twin).length;

    return (
        <Screen
            wide
            title={t('check.title')}
            onBack={onBack}
            footer={
                <>
                    {open > 0 && (
                        <Text role="status" variant="label" color="warning" align="center">
                            {t('check.open', { count: open })}
                        </Text>
                    )}
                    <Button
                        label={t('check.save', { count: checked.length })}
                        disabled={!checked.length}
                        busy={save.busy}
                        onPress={save.run}
                    />
                </>
            }
        >
            <Text>{t('check.compare')}</Text>
            {rows.slice(0, shown).map((row) => {
                const entry = checked.find((one) => one.row === row);
                return entry ? (
                    <RowCard
                        key={row.id}
                        entry={entry}
                        onChange={onChange}
                        onEdit={() => setEditing(row)}
                    />
                ) : (
                    <LeftOutRow key={row.id} row={row} onChange={onChange} />
                );
            })}
            <UncheckedAllergies />
            {editing && (
                <RowSheet row={editing} onChange={onChange} onClose={() => setEditing(undefined)} />
            )}
        </Screen>
    );
}
