import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { tones } from 'designs/colors';
import { typeScale } from 'designs/type';
import type { ListedPatient } from 'domain/patients/patientList';
import { Icon, makeStyles, Tappable, Text, useTextScale, useTheme } from 'src/components/ui';
import { formatAgo, formatFacts } from 'src/locales/format';

import { useListing } from './useListing';

const COLUMNS = ['name', 'alerts', 'waiting', 'born', 'week', 'synced'] as const;

/** In a narrower window, or with larger text, a line would not hold one alert. */
export function useTableFits(): boolean {
    const textScale = useTextScale();
    return useWindowDimensions().width >= 1180 && textScale < 1.15;
}

/** For the eye only. A screen reader is given each row as one sentence. */
export function PatientTableHead(): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.line, styles.head]}>
            {COLUMNS.map((column) => (
                <Text key={column} variant="caption" numberOfLines={1} style={styles[column]}>
                    {t(`columns.${column}`)}
                </Text>
            ))}
        </View>
    );
}

interface Props {
    patient: ListedPatient;
    now: Date;
}

/** One line, with as many of the patient's alerts as fit in it. */
export const PatientTableRow = memo(function PatientTableRow({ patient, now }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    const { colors } = useTheme();
    const { name, facts, chips, open } = useListing(patient, now);
    const { birthYear, week, lastSyncAt, waiting, appOutdated } = patient;
    const synced = lastSyncAt ? formatAgo(lastSyncAt, now) : t('overview.never');
    const figures = {
        waiting: waiting.urgent + waiting.warning + waiting.notice || null,
        born: birthYear,
        week,
        synced: appOutdated ? t('appOutdated') : synced,
    };

    return (
        <Tappable
            aria-label={formatFacts(name, facts, ...chips.map(({ label }) => label))}
            onPress={open}
            newTab={`/patients/${patient.id}`}
            style={[styles.line, styles.row]}
        >
            <Text variant="label" numberOfLines={2} style={styles.name}>
                {name}
            </Text>
            <View style={[styles.alerts, styles.oneLine]}>
                {chips.map(({ id, label, tone, icon }) => (
                    <View
                        key={id}
                        style={[styles.chip, { backgroundColor: colors[tones[tone].fill] }]}
                    >
                        <Icon name={icon} size="small" color={tones[tone].ink} />
                        <Text variant="label" color={tones[tone].ink} numberOfLines={1}>
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
            {(['waiting', 'born', 'week', 'synced'] as const).map((column) => (
                <Text key={column} variant="caption" color="body" style={styles[column]}>
                    {figures[column]}
                </Text>
            ))}
        </Tappable>
    );
});

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
    },
    head: { paddingTop: space.md, paddingBottom: space.sm, backgroundColor: colors.page },
    row: { minHeight: size.target, backgroundColor: colors.row },
    name: { width: '21%' },
    alerts: { flex: 1 },
    waiting: { width: 40 },
    born: { width: 44 },
    week: { width: 44 },
    synced: { width: 124 },
    oneLine: {
        height: typeScale.label.line + 2 * space.xs,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: space.sm,
        overflow: 'hidden',
    },
    chip: {
        maxWidth: '100%',
        height: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.inner,
    },
}));
