import { useLocalSearchParams } from 'expo-router';

import type { Write } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';

import { type Logged, taskCompletion } from './taskCompletion';

/** `taskCompletion` for a logger's screen, with the task that its address names. */
export function useTaskCompletion(): (logged: Logged) => Promise<Write[]> {
    const folder = useFolder();
    const { taskId, date } = useLocalSearchParams<{ taskId?: string; date?: string }>();
    return (logged) => taskCompletion(folder, { taskId, date, ...logged });
}
