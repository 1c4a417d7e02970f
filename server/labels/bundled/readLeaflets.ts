import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import type { Sections } from 'domain/labels/label';

import { type LabelFile, labelFile, passage } from './labelFile';

const DATA = join(__dirname, '../data');

export interface Leaflet extends Omit<LabelFile, 'sections' | 'passages'> {
    labelSetId: string;
    sections: Sections;
}

function readJson<Value>(name: string, schema: z.ZodType<Value>): Value {
    const { data, error } = schema.safeParse(JSON.parse(readFileSync(join(DATA, name), 'utf8')));
    if (error) throw new Error(`${name}: ${z.prettifyError(error)}`);
    return data;
}

function readLeaflet(name: string): Leaflet {
    const { sections, passages, ...file } = readJson(name, labelFile);
    const texts = [sections, ...passages.map((id) => readJson(`passages/${id}.json`, passage))];
    const joined = (section: keyof Sections): string[] => texts.flatMap((text) => text[section]);
    const missedDose = joined('missedDose');
    return {
        ...file,
        labelSetId: basename(name, '.json'),
        sections: {
            uses: joined('uses'),
            precautions: joined('precautions'),
            sideEffects: joined('sideEffects'),
            interactions: joined('interactions'),
            ...(missedDose.length > 0 && { missedDose }),
        },
    };
}

export function readLeaflets(): Leaflet[] {
    return readdirSync(DATA)
        .filter((name) => name.endsWith('.json'))
        .map(readLeaflet);
}
