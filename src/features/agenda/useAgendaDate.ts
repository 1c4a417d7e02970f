import type { NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { startTransition, useEffect, useOptimistic, useRef } from 'react';

import { calendarDate } from 'domain/input/fields';
import { MINUTE } from 'domain/time/units';

import { afterPaint } from './afterPaint';

const PUT_AWAY_FOR = 15 * MINUTE;

/** The day in the Agenda's address, which is `undefined` when that is not a date. */
export function useAgendaDate(
    today: string,
    now: Date,
): [string | undefined, (date: string) => void] {
    const navigation = useNavigation<NavigationProp<{ agenda: { date?: string } }>>();
    const [asked, showAtOnce] = useOptimistic(useLocalSearchParams().date);

    // Whoever comes back to yesterday's ticks could take them for today's.
    const lastSeen = useRef(now);
    useEffect(() => {
        const away = now.getTime() - lastSeen.current.getTime();
        lastSeen.current = now;
        if (asked && away > PUT_AWAY_FOR) navigation.setParams({ date: undefined });
    }, [asked, navigation, now]);

    function show(day: string): void {
        // Today stays out of the address, so that the screen moves on at midnight.
        const date = day === today ? undefined : day;
        // A new address renders every navigator again, so it waits until the day is drawn.
        startTransition(async () => {
            showAtOnce(date);
            await afterPaint();
            navigation.setParams({ date });
        });
    }
    return [calendarDate.safeParse(asked ?? today).data, show];
}
