import { useMemo } from 'react';

import { changesToCheck, type UncheckedChanges } from 'domain/medicines/changes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { useMedicinePlans } from './useMedicinePlans';

export function useChangesToCheck(): UncheckedChanges[] {
    const { viewer } = useFolder();
    const plans = useMedicinePlans().data;
    const checks = useFolderQuery(['regimen-checks'], ['regimen-checks'], (records) =>
        records.list('regimen-checks'),
    ).data;
    return useMemo(
        () => (plans && checks ? changesToCheck(plans, checks, viewer) : []),
        [plans, checks, viewer],
    );
}
