import type { Tabs } from './tabs';

/** A phone runs one copy of the app. */
export function createTabs(): Tabs | undefined {
    return undefined;
}
