import type { CareLink } from './records';

type History = NonNullable<CareLink['history']>;

const LONGEST = 200;

/** A link from format 1 has no history, but its dates tell of the request, the grant and the end. */
export function historyOf(link: CareLink): History {
    const { status, createdAt, grantedAt, updatedAt } = link;
    if (link.history) return link.history;
    const history: History = createdAt === grantedAt ? [] : [{ status: 'pending', at: createdAt }];
    if (grantedAt) history.push({ status: 'active', at: grantedAt });
    if (status !== history.at(-1)?.status) history.push({ status, at: updatedAt });
    return history;
}

/** The history that a link has once its status is `status`. */
export function historyAfter(
    link: CareLink | undefined,
    status: CareLink['status'],
    at: string,
): History {
    const history = link ? historyOf(link) : [];
    return status === link?.status ? history : [...history, { status, at }].slice(-LONGEST);
}
