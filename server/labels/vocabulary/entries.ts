import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Entry } from 'domain/labels/vocabulary';
import { distinct } from 'domain/labels/words';

import { withWiderClasses } from '../rules/classes';
import { listIn, readSections, type Section } from './readSections';

const FOLDER = join(__dirname, 'medicines');

/** `ingredient + ingredient (mineral salts), other names @ forms` */
const FIRST_COLUMN = /^([^(,@]+)(?:\((.+)\))?(?:,([^@]+))?\s*(?:@(.+))?$/;
const SHARED_MARK = '*';

const unlessEmpty = (list: string[]): string[] | undefined => (list.length ? list : undefined);
const isShared = (name: string): boolean => name.endsWith(SHARED_MARK);

/** A row is `first column | brands | classes`. */
function entryOf(row: string, { heading, tags }: Section): Entry {
    const [first = '', brandColumn, classes = ''] = row.split('|');
    const [, made, salts, others, forms] = FIRST_COLUMN.exec(first.trim()) ?? [];
    if (!made) throw new Error(`This row of the vocabulary cannot be read: ${row}`);
    const ingredients = listIn(made, '+');
    const onlyAs = listIn(forms, ',');
    const [names, brands] = [listIn(others, ','), listIn(brandColumn, ',')];
    const title = [ingredients.join('/'), ...onlyAs.slice(0, 1)].join(' ');
    return {
        title: title.charAt(0).toUpperCase() + title.slice(1),
        subtitle: heading,
        labelSetId: null,
        ingredients,
        classes: withWiderClasses(listIn(`${tags} ${classes}`, ' ')),
        names: names.filter((name) => !isShared(name)),
        brands: brands.filter((name) => !isShared(name)),
        sharedNames: unlessEmpty(
            [...names, ...brands].filter(isShared).map((name) => name.slice(0, -1)),
        ),
        mineralSalts: unlessEmpty(listIn(salts, ' ')),
        onlyAs: unlessEmpty(onlyAs),
    };
}

/** A combination has the classes and salts that its ingredients have in the same form. */
function withItsIngredients(combination: Entry, singles: Entry[]): Entry {
    const [form = ''] = combination.onlyAs ?? [];
    const parts = combination.ingredients.map((name) => {
        const rows = singles.filter(({ ingredients }) => ingredients[0] === name);
        const part =
            rows.find(({ onlyAs }) => onlyAs?.includes(form)) ?? rows.find(({ onlyAs }) => !onlyAs);
        if (!part) throw new Error(`${combination.title} holds ${name}, which has no row.`);
        return part;
    });
    return {
        ...combination,
        classes: distinct([...parts, combination].flatMap(({ classes }) => classes)),
        mineralSalts: unlessEmpty(parts.flatMap(({ mineralSalts = [] }) => mineralSalts)),
    };
}

/** Every row of the files in `medicines/`. None is linked to a leaflet yet. */
export function readEntries(): Entry[] {
    const entries = readdirSync(FOLDER)
        .filter((name) => name.endsWith('.txt'))
        .flatMap((name) => readSections(join(FOLDER, name)))
        .flatMap((section) => section.lines.map((row) => entryOf(row, section)));
    const singles = entries.filter(({ ingredients }) => ingredients.length === 1);
    return entries.map((entry) =>
        entry.ingredients.length > 1 ? withItsIngredients(entry, singles) : entry,
    );
}
