import { type CatalogueData, openCatalogue } from 'domain/labels/catalogue';
import type { Label } from 'domain/labels/label';
import { applyRules, type Entry } from 'domain/labels/vocabulary';

import { officialUrl, pictureUrl } from '../addresses';
import { pictureFile } from '../pictureFile';
import { RULES } from '../rules/rules';
import { readEntries } from '../vocabulary/entries';
import { STEMS } from '../vocabulary/stems';
import { readWordLists } from '../vocabulary/wordLists';
import { draw } from './drawing';
import { type Leaflet, readLeaflets } from './readLeaflets';

const leaflets = readLeaflets().map((leaflet) => ({
    ...leaflet,
    drawing: pictureFile(Buffer.from(draw(leaflet)), 'svg'),
}));

const keyOf = (ingredients: string[], form?: string): string => [...ingredients, form].join();
const byKey = new Map<string, Leaflet>(
    leaflets.map((one) => [keyOf(one.ingredients, one.onlyAs), one]),
);

/** A form that has no leaflet of its own shares the medicine's, if that one covers the form. */
function withLeaflet(entry: Entry): Entry {
    const [form] = entry.onlyAs ?? [];
    const own = byKey.get(keyOf(entry.ingredients, form));
    if (own) {
        const { labelSetId, title, subtitle = entry.subtitle, strengths, forms } = own;
        const names = [entry.title, ...entry.names].filter((name) => name !== title);
        return { ...entry, labelSetId, title, subtitle, names, leaflet: { strengths, forms } };
    }
    const general = byKey.get(keyOf(entry.ingredients));
    const isCovered = general?.forms.some((covered) => covered === form);
    return general && isCovered ? { ...entry, labelSetId: general.labelSetId } : entry;
}

/** Sacubitril is sold only with valsartan, so its name belongs to that row and not to its own. */
function soldAsNamed(all: Entry[]): Entry[] {
    const taken = new Set(all.flatMap(({ names }) => names));
    return all.filter(({ title }) => !taken.has(title));
}

const entries = soldAsNamed(readEntries().map(withLeaflet));

function labelOf(leaflet: (typeof leaflets)[number]): Label {
    const { look, source, onlyAs, drawing, ...facts } = leaflet;
    const rows = entries.filter(({ labelSetId }) => labelSetId === leaflet.labelSetId);
    const entry = rows.find((row) => row.leaflet);
    if (!entry) throw new Error(`${leaflet.labelSetId}.json has no row in the vocabulary.`);
    const url = pictureUrl(drawing.name);
    return {
        ...facts,
        ...applyRules(entry, RULES),
        origin: 'bundled',
        subtitle: entry.subtitle,
        names: rows.flatMap(({ names, brands }) => [...names, ...brands]),
        classes: entry.classes,
        imageUrls: [url],
        pictures: [
            { url, kind: 'drawing', caption: look ? `${look.strength}, ${look.maker}` : '' },
        ],
        officialUrl: source && !source.differs ? officialUrl(source.setId) : null,
    };
}

export const bundledData: CatalogueData = {
    vocabulary: { entries, stems: STEMS, wordLists: readWordLists() },
    rules: RULES,
};

const labels = new Map(leaflets.map((leaflet) => [leaflet.labelSetId, labelOf(leaflet)]));

/** The catalogue that a device has, with the whole of each label. */
export const bundled = {
    ...openCatalogue(bundledData),
    labels: [...labels.values()],
    find: (labelSetId: string): Label | undefined => labels.get(labelSetId),
};

export const drawings = new Map(leaflets.map(({ drawing }) => [drawing.name, drawing]));
