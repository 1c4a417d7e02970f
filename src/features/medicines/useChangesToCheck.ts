import { useMemo } from 'react';

import { changesToCheck, checkOf, newsTo, type UncheckedChanges } from 'domain/medicines/changes';
import { DELETIONS, type RegimenChange } from 'domain/medicines/records';
import type { Write } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { useMedicinePlans } from './useMedicinePlans';

interface ToCheck {
    changed: UncheckedChanges[];
    deleted: RegimenChange[];
    /** Record that all of it has been looked at. */
    writes: Write[];
}

export function useChangesToCheck(): ToCheck {
    const { viewer } = useFolder();
    const plans = useMedicinePlans().data;
    const read = useFolderQuery(['regimen-checks'], ['regimen-checks', 'regimens'], (records) =>
        Promise.all([
            records.list('regimen-checks'),
            records.list('regimens', { topic: DELETIONS }),
        ]),
    ).data;
    return useMemo(() => {
        if (!plans || !read) return { changed: [], deleted: [], writes: [] };
        const [checks, deletions] = read;
        const isNews = newsTo(viewer, checks);
        const changed = changesToCheck(plans, checks, viewer);
        const deleted = deletions.filter((change) => isNews(change, false));
        const writes = [
            ...changed.flatMap((one) => one.writes),
            ...deleted.map(({ id }) => checkOf(id, false, viewer.id)),
        ];
        return { changed, deleted, writes };
    }, [plans, read, viewer]);
}
