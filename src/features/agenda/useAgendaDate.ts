import type { NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { calendarDate } from 'domain/input/fields';
import { MINUTE } from 'domain/time/units';

const PUT_AWAY_FOR = 15 * MINUTE;

/** The day in the Agenda's address, which is `undefined` when that is not a date. */
export function useAgendaDate(
    today: string,
    now: Date,
): [string | undefined, (date: string) => void] {
    const navigation = useNavigation<NavigationProp<{ agenda: { date?: string } }>>();
    const asked = useLocalSearchParams().date;

    // Whoever comes back to yesterday's ticks could take them for today's.
    const lastSeen = useRef(now);
    useEffect(() => {
        const away = now.getTime() - lastSeen.current.getTime();
        lastSeen.current = now;
        if (asked && away > PUT_AWAY_FOR) navigation.setParams({ date: undefined });
    }, [asked, navigation, now]);

    return [
        calendarDate.safeParse(asked ?? today).data,
        // Today stays out of the address, so that the screen moves on at midnight.
        (date) => navigation.setParams({ date: date === today ? undefined : date }),
    ];
}
