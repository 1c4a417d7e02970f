import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { openCatalogue } from 'domain/labels/catalogue';
import type { Label } from 'domain/labels/label';
import { MINERALS } from 'domain/labels/recognise';
import { distinct } from 'domain/labels/words';

import { officialUrl, pictureUrl } from '../addresses';
import { type PictureFile, pictureFile } from '../pictureFile';
import { CLASS_WORDS, withWiderClasses } from '../rules/classes';
import { warningsFor } from '../rules/rules';
import { draw } from './drawing';
import { type LabelFile, labelFile } from './labelFile';

const DATA = join(__dirname, '../data');

function readLabelFile(name: string): LabelFile {
    const { data, error } = labelFile.safeParse(JSON.parse(readFileSync(join(DATA, name), 'utf8')));
    if (error) throw new Error(`${name}: ${z.prettifyError(error)}`);
    return data;
}

function labelOf(labelSetId: string, file: LabelFile, drawing: PictureFile): Label {
    const { names, brands, look, source, ...facts } = file;
    const classes = withWiderClasses(file.classes);
    const url = pictureUrl(drawing.name);
    return {
        ...facts,
        labelSetId,
        origin: 'bundled',
        names: [...names, ...brands],
        classes,
        knownAs: distinct([
            ...file.ingredients.filter((name) => !MINERALS.includes(name)),
            ...classes.flatMap((name) => CLASS_WORDS[name]),
        ]),
        warnings: warningsFor([...file.ingredients, ...classes]),
        imageUrls: [url],
        pictures: [
            { url, kind: 'drawing', caption: look ? `${look.strength}, ${look.maker}` : '' },
        ],
        officialUrl: source && !source.differs ? officialUrl(source.setId) : null,
    };
}

const entries = readdirSync(DATA)
    .filter((name) => name.endsWith('.json'))
    .map((name) => {
        const file = readLabelFile(name);
        const drawing = pictureFile(Buffer.from(draw(file)), 'svg');
        return { drawing, label: labelOf(basename(name, '.json'), file, drawing) };
    });

export const bundled = openCatalogue(entries.map(({ label }) => label));

export const drawings = new Map(entries.map(({ drawing }) => [drawing.name, drawing]));
