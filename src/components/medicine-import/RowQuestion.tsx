import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRow } from 'domain/medicine-import/importRows';
import { Button, Column, Text } from 'src/components/ui';
import { questionWords } from 'src/features/medicine-import/questionWords';
import type { CheckedRow } from 'src/features/medicine-import/useCheckedRows';

interface Props {
    entry: CheckedRow;
    today: string;
    onChange: (row: ImportRow) => void;
    onEdit: () => void;
}

/** What a line left open. No answer stands out, since only the person knows which is true. */
export function RowQuestion({ entry, today, onChange, onEdit }: Props): ReactNode {
    const { t } = useTranslation('medicine-import');
    const words = questionWords(entry, today);
    if (!words) return null;
    return (
        <Column gap="sm">
            <Text>{words.question}</Text>
            {words.answers.map(({ label, row }) => (
                <Button key={label} kind="secondary" label={label} onPress={() => onChange(row)} />
            ))}
            {!entry.twin && (
                <Button
                    kind="secondary"
                    icon="create-outline"
                    label={t(words.answers.length ? 'answer.other' : 'answer.fillIn')}
                    onPress={onEdit}
                />
            )}
        </Column>
    );
}
