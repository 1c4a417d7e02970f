import type { CatalogueData } from 'domain/labels/catalogue';
import type { LabelFacts } from 'domain/labels/label';

/**
 * Version 1.0.0 kept labels, each with its own warnings. Until the device is next online they still
 * warn. They list no salts or forms, so any further word leaves a name partly checked.
 */
export function catalogueOfLabels(labels: LabelFacts[]): CatalogueData {
    const classOf = (labelSetId: string): string => `label/${labelSetId}`;
    const entries = labels.map(({ names, classes, strengths, forms, ...label }) => ({
        ...label,
        classes: [...classes, classOf(label.labelSetId)],
        names: [],
        brands: names,
        leaflet: { strengths, forms },
    }));
    const pairs = labels
        .flatMap(({ labelSetId, warnings }) =>
            warnings.map((warning) => ({ ...warning, carriedBy: [classOf(labelSetId)] })),
        )
        .sort((one, other) => one.rank - other.rank);
    return {
        vocabulary: { entries, stems: [], wordLists: [] },
        rules: { pairs, own: [], classWords: {} },
    };
}
