import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from 'designs/colors';
import { addMonths, datesFrom, monthOf, weekdayOf } from 'domain/time/calendar';
import { formatDate, formatWeekday } from 'src/locales/format';

import { Dots } from './Dots';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props {
    /** Any date in the month to show. */
    month: string;
    today: string;
    selected?: string;
    /** A day's dots, and the same in words. */
    marksOf: (date: string) => { dots: readonly Tone[]; label: string } | undefined;
    legend: readonly { tone: Tone; label: string }[];
    onSelect: (date: string) => void;
    /** Gets the first day of the month to turn to. */
    onMonthChange: (month: string) => void;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function MonthGrid(props: Props): ReactNode {
    const { month, today, selected, marksOf, legend, onSelect, onMonthChange } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { first, last } = monthOf(month);

    function day(date: string): ReactNode {
        const marks = marksOf(date);
        const isToday = date === today;
        const name = [formatDate(date, 'day'), isToday && t('date.today'), marks?.label];
        return (
            <Tappable
                key={date}
                aria-label={name.filter(Boolean).join(t('list.comma'))}
                onPress={() => onSelect(date)}
                style={[styles.cell, styles.day]}
            >
                <View
                    style={[
                        styles.disc,
                        date === selected && styles.chosen,
                        isToday && styles.today,
                    ]}
                >
                    <Text
                        variant="label"
                        color={isToday ? 'onInk' : 'ink'}
                        maxFontSizeMultiplier={1.3}
                        style={styles.number}
                    >
                        {Number(date.slice(8))}
                    </Text>
                </View>
                {marks && <Dots tones={marks.dots} />}
            </Tappable>
        );
    }

    return (
        <View style={styles.card}>
            <Inline justify="space-between">
                <IconButton
                    repeatable
                    icon="chevron-back"
                    label={t('month.previous')}
                    onPress={() => onMonthChange(addMonths(first, -1))}
                />
                <Text variant="heading" align="center" aria-live="polite">
                    {formatDate(first, 'month')}
                </Text>
                <IconButton
                    repeatable
                    icon="chevron-forward"
                    label={t('month.next')}
                    onPress={() => onMonthChange(addMonths(first, 1))}
                />
            </Inline>
            <View style={styles.days}>
                {WEEKDAYS.map((weekday) => (
                    <View key={weekday} aria-hidden style={styles.cell}>
                        <Text variant="small">{formatWeekday(weekday, 'short')}</Text>
                    </View>
                ))}
                {WEEKDAYS.slice(0, weekdayOf(first) - 1).map((weekday) => (
                    <View key={weekday} style={styles.cell} />
                ))}
                {datesFrom(first, last).map(day)}
            </View>
            <Inline wrap justify="center" style={styles.legend}>
                {legend.map(({ tone, label }) => (
                    <Inline key={label} gap="xs">
                        <Dots tones={[tone]} />
                        <Text variant="caption">{label}</Text>
                    </Inline>
                ))}
            </Inline>
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    card: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.card },
    days: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '14.28%', alignItems: 'center', paddingVertical: space.xs },
    day: {
        minHeight: size.control + space.xs,
        gap: 2,
        paddingHorizontal: space.xs,
        borderRadius: radius.control,
    },
    disc: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 18,
    },
    // Seven columns cannot widen, so in a browser the number keeps its size.
    number: { fontSize: 18, lineHeight: 24 },
    chosen: { borderWidth: 2, borderColor: colors.link, backgroundColor: colors.linkTint },
    today: { borderColor: colors.ink, backgroundColor: colors.ink },
    legend: { padding: space.sm, columnGap: space.lg },
}));
