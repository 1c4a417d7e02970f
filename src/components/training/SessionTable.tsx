import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { localDate } from 'domain/time/zone';
import { mondayOf } from 'domain/training/progress';
import type { TrainingSession } from 'domain/training/records';
import { Card, makeStyles, Tappable, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { weekWords } from 'src/features/training/progressWords';
import { SESSION_COLUMNS, sessionCells } from 'src/features/training/sessionWords';
import { useTrainingWeeks, WEEKS_SHOWN } from 'src/features/training/useProgress';
import { useSessionFindings } from 'src/features/training/useSessionFindings';
import { formatDate, formatDateTime, formatFacts } from 'src/locales/format';

const SHARES = { when: 5, done: 5, inZone: 3.5, effort: 2.5, symptoms: 4, episodes: 5.5 };

function SessionLine({ session }: { session: TrainingSession }): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const router = useFolderRouter();
    const { concerns } = useSessionFindings(session);
    const cells = sessionCells(session, concerns);
    const flagged = [
        'symptoms',
        'episodes',
        concerns.some(({ kind }) => kind === 'training-effort') && 'effort',
    ];
    return (
        <View role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={{ flex: SHARES.when }}>
                <Tappable
                    onPress={() => router.push(`/training/sessions/${session.id}`)}
                    style={styles.link}
                >
                    <Text variant="label" color="link">
                        {formatDateTime(session.startedAt, useFolder().zone)}
                    </Text>
                </Tappable>
            </View>
            {SESSION_COLUMNS.map((column) => {
                const warns = cells[column] !== '' && flagged.includes(column);
                return (
                    <View key={column} role="cell" style={{ flex: SHARES[column] }}>
                        <Text
                            variant={warns ? 'label' : 'caption'}
                            color={warns ? 'warning' : 'body'}
                        >
                            {cells[column] || t('table.nothing')}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

interface Props {
    /** Newest first. */
    sessions: TrainingSession[];
}

/** Sessions side by side, under what each week's plan asked for. */
export function SessionTable({ sessions }: Props): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const { zone } = useFolder();
    const weeks = useTrainingWeeks(WEEKS_SHOWN).data;
    const mondays = sessions.map(({ startedAt }) => mondayOf(localDate(startedAt, zone)));

    function weekHeading(monday: string): string {
        const week = weeks?.find((each) => each.monday === monday);
        return formatFacts(
            t('table.week', { date: formatDate(monday, 'dayMonth') }),
            week && weekWords(week),
        );
    }
    // A week in which nothing was done has no session to bring it, and matters most.
    const withPlan =
        weeks?.filter(
            ({ monday, planned }) => planned.sessions && monday > (mondays.at(-1) ?? monday),
        ) ?? [];
    const shownWeeks = [...new Set([...mondays, ...withPlan.map(({ monday }) => monday)])]
        .sort()
        .reverse();

    return (
        <Card>
            <View role="table" aria-label={t('progress.sessions')}>
                <View role="row" style={styles.row}>
                    {(['when', ...SESSION_COLUMNS] as const).map((column) => (
                        <View key={column} role="columnheader" style={{ flex: SHARES[column] }}>
                            <Text variant="label">{t(`table.${column}`)}</Text>
                        </View>
                    ))}
                </View>
                {shownWeeks.map((monday) => (
                    <Fragment key={monday}>
                        <View role="row" style={[styles.row, styles.week]}>
                            <Text role="cell" variant="label">
                                {weekHeading(monday)}
                            </Text>
                        </View>
                        {sessions
                            .filter((_, index) => mondays[index] === monday)
                            .map((session) => (
                                <SessionLine key={session.id} session={session} />
                            ))}
                    </Fragment>
                ))}
            </View>
        </Card>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
    },
    ruled: { borderBottomWidth: 1, borderColor: colors.line },
    week: {
        marginTop: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    link: { minHeight: size.target, justifyContent: 'center' },
}));
