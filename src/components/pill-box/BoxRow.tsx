import { memo, type ReactNode } from 'react';

import type { Compartment, PillBoxRow } from 'domain/pill-box/pillBox';
import { Column, Icon, Inline, makeStyles, Tappable, Text } from 'src/components/ui';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { rowCaution, rowDetail, spokenWeek } from 'src/features/pill-box/pillBoxWords';
import type { PillBoxWeek } from 'src/features/pill-box/usePillBox';
import { formatFacts } from 'src/locales/format';

import { WeekOfRow } from './WeekOfRow';

interface Props {
    row: PillBoxRow;
    compartment: Compartment;
    week: PillBoxWeek;
    isFilled: boolean;
    onTick: (row: PillBoxRow, isFilled: boolean) => void;
}

/** One medicine with its seven days, to tick off as a whole. */
export const BoxRow = memo(function BoxRow(props: Props): ReactNode {
    const { row, compartment, week, isFilled, onTick } = props;
    const styles = useStyles();
    const title = medicineTitle(row.name, row.strength);
    const detail = rowDetail(row, compartment);
    const caution = rowCaution(row, compartment, week);
    return (
        <Tappable
            role="checkbox"
            aria-checked={isFilled}
            aria-label={formatFacts(title, detail, spokenWeek(row, week), caution)}
            onPress={() => onTick(row, !isFilled)}
            style={[styles.row, isFilled && styles.filled]}
        >
            <Inline gap="md" style={styles.words}>
                <Icon
                    name={isFilled ? 'checkbox' : 'square-outline'}
                    size="large"
                    color={isFilled ? 'success' : 'border'}
                />
                <Column grow gap="none">
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption">{detail}</Text>
                    {caution ? (
                        <Text variant="label" color="warning">
                            {caution}
                        </Text>
                    ) : null}
                </Column>
            </Inline>
            <WeekOfRow row={row} days={week.dayNames.short} isFilled={isFilled} />
        </Tappable>
    );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
    row: {
        gap: space.sm,
        padding: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.row,
    },
    filled: { backgroundColor: colors.successTint },
    words: { padding: space.xs },
}));
