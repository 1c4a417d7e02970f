import { useEffect, useState } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { DRAFT } from 'src/store/deviceValues';

/** The text being typed in a thread. It outlasts leaving the screen, a restart and an idle sign-out. */
export function useDraft(
    professionalId: string,
): [string, (edit: (typed: string) => string) => void] {
    const { values } = useSession().store;
    const name = `${DRAFT}${useFolder().patientId}/${professionalId}`;
    const [draft, setDraft] = useState<string | null>(null);

    // A device that cannot keep the draft still shows it, and says so when it is sent.
    useEffect(() => {
        values
            .get<string>(name)
            .then((kept) => setDraft((typed) => typed ?? kept))
            .catch(() => undefined);
    }, [name, values]);

    useEffect(() => {
        if (draft !== null) values.set(name, draft || null).catch(() => undefined);
    }, [draft, name, values]);

    return [draft ?? '', (edit) => setDraft((typed) => edit(typed ?? ''))];
}
