import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ListedMedicine } from 'src/components/treatment/listedMedicine';
import { Loaded, Text, useTextScale } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useLatestReview } from 'src/features/medicine-review/useMedicineReview';
import { useMedicineUse } from 'src/features/medicine-review/useMedicineUse';

import { ReviewRow } from './ReviewRow';
import { COLUMNS, useTableStyles } from './tableStyles';

/** At the usual text size. In a narrower window the table scrolls sideways. */
const LEAST_WIDTH = 880;

/** About a window's worth is drawn in the first frame, and the rest straight after. */
const FIRST_ROWS = 5;

interface Props {
    medicines: ListedMedicine[];
    now: Date;
}

/** Every current medicine beside how it is really taken, for a medicines review. */
export function ReviewTable({ medicines, now }: Props): ReactNode {
    const { t } = useTranslation('medicine-review');
    const styles = useTableStyles();
    const minWidth = LEAST_WIDTH * useTextScale();
    const drawn = useDeferredValue(Infinity, FIRST_ROWS);
    const nameOf = useAuthorName();
    const changed = useLatestReview()?.changed;
    return (
        <Loaded query={useMedicineUse(now)}>
            {(usages) => (
                <>
                    <ScrollView
                        horizontal
                        style={styles.frame}
                        contentContainerStyle={[styles.lane, { minWidth }]}
                    >
                        <View role="table" aria-label={t('table')} style={styles.table}>
                            <View role="row" style={styles.headings}>
                                {COLUMNS.map((column) => (
                                    <View key={column} role="columnheader" style={styles[column]}>
                                        <Text variant="label" color="muted">
                                            {t(`column.${column}`)}
                                        </Text>
                                    </View>
                                ))}
                            </View>
                            {medicines.slice(0, drawn).map((listed) => {
                                const { id, createdBy, patientId } = listed.plan.medicine;
                                return (
                                    <ReviewRow
                                        key={id}
                                        {...listed}
                                        addedBy={
                                            createdBy === patientId
                                                ? t('addedByPatient')
                                                : t('addedBy', { name: nameOf(createdBy) })
                                        }
                                        usage={usages[id]}
                                        isChanged={changed?.has(id) ?? false}
                                        now={now}
                                    />
                                );
                            })}
                        </View>
                    </ScrollView>
                    <Text variant="caption">{t('legend')}</Text>
                </>
            )}
        </Loaded>
    );
}
