import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { put } from 'domain/records/writes';
import { useDevice } from 'src/context/device';
import { useFolder } from 'src/context/folder';

import type { Bubble } from './bubbles';
import { isUnreadBy } from './threads';

/** Marks messages read while they can be seen: not behind another screen, app or browser tab. */
export function useReadMarks(bubbles: Bubble[] | undefined): void {
    const { onWake } = useDevice();
    const { viewer, records } = useFolder();

    useFocusEffect(
        useCallback(() => {
            function markRead(): void {
                if (!bubbles || AppState.currentState !== 'active') return;
                const readAt = new Date().toISOString();
                const marks = bubbles
                    .filter(({ message }) => isUnreadBy(viewer.id, message))
                    .map(({ message }) => put('messages', message.id, { ...message, readAt }));
                // If this fails they stay unread, which the counts go on showing.
                records.save(...marks).catch(() => undefined);
            }
            markRead();
            return onWake(markRead);
        }, [bubbles, onWake, records, viewer.id]),
    );
}
