import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from 'src/context/device';
import type { NeedsPermission, Permission } from 'src/services/permission';

export const PERMISSION_NAMES = ['reminders', 'bluetooth', 'healthStore'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

interface PermissionControl {
    /** Absent until the device has answered. */
    state?: Permission;
    request: () => Promise<Permission | undefined>;
}

export function usePermission(name: PermissionName): PermissionControl {
    const { notifier, monitors, healthStore, onWake } = useDevice();
    const queries = useQueryClient();
    const services = { reminders: notifier, bluetooth: monitors[0], healthStore };
    const service: NeedsPermission | undefined = services[name];

    const queryKey = ['permission', name];
    const { data, refetch } = useQuery({
        queryKey,
        queryFn: async () => (await service?.permission()) ?? 'unavailable',
    });
    // The person may be coming back from the phone's settings.
    useEffect(() => onWake(() => void refetch()), [onWake, refetch]);

    return {
        state: data,
        request: async () =>
            queries.setQueryData<Permission>(queryKey, await service?.requestPermission()),
    };
}
