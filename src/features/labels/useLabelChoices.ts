import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { LONGEST_QUERY, typedStrength } from 'domain/labels/query';
import { bestMatches, type LabelMatch, MOST_MATCHES, searchLabels } from 'domain/labels/search';
import { simplify } from 'domain/labels/words';
import { getLabelsLike } from 'src/api/labels';
import { useSession } from 'src/context/account/AccountProvider';

import { useCatalogue } from './useCatalogue';

export interface LabelChoice {
    name: string;
    subtitle: string;
    /** `null` for a medicine that is known, but has no leaflet. */
    labelSetId: string | null;
    strengths: string[];
    forms: string[];
    /** Only if it was typed with the name. */
    strength: string | null;
    near: boolean;
}

/** The name on the patient's pack, and the one that the care team knows: "GTN (Nitroglycerin)". */
function fullName(name: string, title: string): string {
    if (simplify(title).includes(simplify(name))) return title;
    return simplify(name).includes(simplify(title)) ? name : `${name} (${title})`;
}

function choiceOf({ label, name, near }: LabelMatch, typed: string): LabelChoice {
    const { labelSetId, title, subtitle, strengths, forms } = label;
    return {
        name: fullName(name, title),
        strength: typedStrength(typed, strengths),
        subtitle,
        labelSetId,
        strengths,
        forms: forms.map((form) => (form === 'eye drops' ? 'drops' : form)),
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
            searchLabels(others, query, catalogue?.tellingWords(query) ?? query),
        );
        return matches.slice(0, MOST_MATCHES).map((match) => choiceOf(match, query));
    }, [catalogue, fromServer, query]);
}
