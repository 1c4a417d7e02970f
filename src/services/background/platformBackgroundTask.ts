import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './backgroundTask';

const NAME = 'sync';

/** The shortest interval that either platform allows. */
const MINUTES = 15;

export const platformBackgroundTask: BackgroundTask | undefined = {
    define: (work) =>
        defineTask(NAME, () =>
            work().then(
                () => BackgroundTaskResult.Success,
                () => BackgroundTaskResult.Failed,
            ),
        ),
    enable: () => registerTaskAsync(NAME, { minimumInterval: MINUTES }),
    disable: () => unregisterTaskAsync(NAME),
};
