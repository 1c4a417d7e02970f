import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { LONGEST_QUERY, typedStrength } from 'domain/labels/query';
import { bestMatches, createLabelSearch, type LabelMatch } from 'domain/labels/search';
import { getLabelsLike } from 'src/api/labels';
import { useSession } from 'src/context/account/AccountProvider';

import { useCatalogue } from './useCatalogue';

export interface LabelChoice {
    /** The name as searched for, then the label's title if that is another: "GTN (Nitroglycerin)". */
    name: string;
    subtitle: string;
    labelSetId: string;
    strengths: string[];
    forms: string[];
    /** Only if it was typed with the name. */
    strength: string | null;
    near: boolean;
}

function choiceOf({ label, name, near }: LabelMatch, typed: string): LabelChoice {
    const { labelSetId, title, subtitle, strengths, forms } = label;
    return {
        name: name.toLowerCase().includes(title.toLowerCase()) ? name : `${name} (${title})`,
        strength: typedStrength(typed, strengths),
        subtitle,
        labelSetId,
        strengths,
        forms,
        near,
    };
}

/** Bundled labels are found on the device at once. A clinic's imported ones follow when online. */
export function useLabelChoices(typed: string): LabelChoice[] {
    const { api } = useSession();
    const catalogue = useCatalogue();
    const query = typed.trim().slice(0, LONGEST_QUERY);
    const { data: fromServer } = useQuery({
        queryKey: ['labels', 'like', query],
        queryFn: ({ signal }) => getLabelsLike(api, query, signal),
        enabled: query.length > 2,
        placeholderData: keepPreviousData,
    });

    return useMemo(() => {
        const others = (fromServer ?? []).filter(({ labelSetId }) => !catalogue?.find(labelSetId));
        // Searched again, since the server's last answer may be to fewer letters than there are now.
        const matches = bestMatches(
            catalogue?.search(query) ?? [],
            createLabelSearch(others)(query),
        );
        return matches.map((match) => choiceOf(match, query));
    }, [catalogue, fromServer, query]);
}
