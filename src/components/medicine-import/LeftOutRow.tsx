import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRow } from 'domain/medicine-import/importRows';
import { Button, Column, makeStyles, Text } from 'src/components/ui';

interface Props {
    row: ImportRow;
    onChange: (row: ImportRow) => void;
}

/** A line that will not be saved stays in its place, with the reason and a way back. */
export function LeftOutRow({ row, onChange }: Props): ReactNode {
    const { t } = useTranslation('medicine-import');
    const styles = useStyles();
    const { typed, isHeading, notTakenUnder } = row;
    const why = isHeading ? 'heading' : notTakenUnder ? 'notTaken' : 'byHand';
    return (
        <Column gap="none" style={styles.row}>
            <Text variant="caption">{t('row.typed', { typed })}</Text>
            <Text variant="label" color="body">
                {t(`leftOut.${why}`, { heading: notTakenUnder })}
            </Text>
            <Button
                compact
                kind="link"
                label={t('row.putBack')}
                aria-label={t('row.named', { action: t('row.putBack'), name: typed })}
                onPress={() => onChange({ ...row, isLeftOut: false })}
            />
        </Column>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    row: {
        paddingTop: space.md,
        paddingHorizontal: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.border,
    },
}));
