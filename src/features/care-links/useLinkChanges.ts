import type { CareLink } from 'domain/care-links/records';
import { acceptLink, grantLink, lookUpCareCode, revokeLink } from 'src/api/careLinks';
import { useSession } from 'src/context/account/AccountProvider';

interface LinkChanges {
    nameOf: (careCode: string) => Promise<string>;
    grant: (careCode: string) => Promise<void>;
    accept: (link: CareLink) => Promise<void>;
    revoke: (link: CareLink) => Promise<void>;
}

/** Unlike other writes these wait for the server: a patient must never wrongly think access ended. */
export function useLinkChanges(): LinkChanges {
    const { api, sync } = useSession();
    return {
        nameOf: (careCode) => lookUpCareCode(api, careCode),
        grant: (careCode) => grantLink(api, careCode).then(sync.now),
        accept: ({ id }) => acceptLink(api, id).then(sync.now),
        revoke: ({ id }) => revokeLink(api, id).then(sync.now),
    };
}
