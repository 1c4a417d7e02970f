import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import type { ImportRow } from 'domain/medicine-import/importRows';
import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import { AllergyWarnings } from 'src/components/allergies/AllergyWarnings';
import { InteractionWarnings } from 'src/components/labels/InteractionWarnings';
import {
    Banner,
    Button,
    Card,
    Column,
    Inline,
    makeStyles,
    Text,
    useIsWide,
} from 'src/components/ui';
import type { CheckedRow } from 'src/features/medicine-import/useCheckedRows';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { useToday } from 'src/features/records/useToday';
import { formatFacts } from 'src/locales/format';

import { RowQuestion } from './RowQuestion';

interface Props {
    entry: CheckedRow;
    onChange: (row: ImportRow) => void;
    onEdit: () => void;
}

/** Usual pairs, and that another line was not understood, would be repeated on every row. */
function warningsOnly(check: MedicineCheck): MedicineCheck {
    return {
        ...check,
        clashes: check.clashes.filter(({ level }) => level !== 'expected'),
        notCheckedWith: [],
    };
}

/** One line: the words that were typed, what we made of them, and its warnings. */
export function RowCard({ entry, onChange, onEdit }: Props): ReactNode {
    const { t } = useTranslation('medicine-import');
    const styles = useStyles();
    const isWide = useIsWide();
    const today = useToday();
    const { row, values, draft, twin, check } = entry;
    const { name, strength, instructions, reason } = values;
    const isOpen = !draft || twin !== undefined;
    const kept = formatFacts(instructions, reason && t('row.reason', { reason }));
    const named = (action: string): { label: string; 'aria-label': string } => ({
        label: action,
        'aria-label': t('row.named', { action, name: name || row.typed }),
    });

    return (
        <View role="group" aria-label={row.typed}>
            <Card
                tab={
                    isOpen
                        ? { label: t('row.open'), tone: 'warning', icon: 'help-circle-outline' }
                        : undefined
                }
            >
                <View style={isWide ? styles.sideBySide : styles.stacked}>
                    <View style={[styles.typed, isWide && styles.beside]}>
                        <Text variant={isWide ? 'body' : 'caption'} color="body">
                            {t('row.typed', { typed: row.typed })}
                        </Text>
                    </View>
                    <Column grow={isWide}>
                        {name ? (
                            <Column gap="none">
                                <Text variant="heading">{medicineTitle(name, strength)}</Text>
                                {draft && (
                                    <Text color="ink">
                                        {regimenSentence(scheduleOf(draft, undefined), today)}
                                    </Text>
                                )}
                                {kept ? <Text variant="caption">{kept}</Text> : null}
                            </Column>
                        ) : null}
                        <RowQuestion {...{ entry, today, onChange, onEdit }} />
                        {row.line.isStrengthUnusual && strength === row.line.strength && (
                            <Banner tone="warning" message={t('row.unusualStrength', { name })} />
                        )}
                        <AllergyWarnings medicine={values} stage="new" />
                        {check && !twin && <InteractionWarnings check={warningsOnly(check)} />}
                        <Inline wrap gap="xl" style={styles.actions}>
                            {draft && (
                                <Button
                                    compact
                                    kind="link"
                                    icon="create-outline"
                                    {...named(t('row.edit'))}
                                    onPress={onEdit}
                                />
                            )}
                            {!twin && (
                                <Button
                                    compact
                                    kind="link"
                                    icon="close"
                                    {...named(t('row.leaveOut'))}
                                    onPress={() => onChange({ ...row, isLeftOut: true })}
                                />
                            )}
                        </Inline>
                    </Column>
                </View>
            </Card>
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    stacked: { gap: space.md },
    sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
    typed: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.inner,
        backgroundColor: colors.page,
    },
    beside: { width: '42%' },
    actions: { marginVertical: -space.sm, rowGap: space.none },
}));
