import Papa from 'papaparse';

import { parseAmount } from 'domain/input/amount';
import { wordsOf } from 'domain/labels/words';

import type { Substance } from '../ingredients';
import { BadFile } from './outcome';

const COLUMNS = ['name', 'labeler', 'file'] as const;

/** `drug` is optional: the ingredient without its salt. */
export type PhotoRow = Partial<Record<(typeof COLUMNS)[number] | 'drug', string>>;

export function readPhotoIndex(csv: string): PhotoRow[] {
    const lines = csv.replaceAll('\0', '\uFFFD').split(/\r\n|\r|\n/);
    // Spreadsheets often have a title above the header.
    const header = lines.findIndex((line) => COLUMNS.every((name) => wordsOf(line).includes(name)));
    const { data, errors, meta } = Papa.parse<PhotoRow>(lines.slice(header).join('\n'), {
        header: true,
        skipEmptyLines: 'greedy',
        transformHeader: (name) => name.trim().toLowerCase(),
        transform: (value) => value.replace(/\s+/g, ' ').trim(),
    });
    if (!COLUMNS.every((name) => meta.fields?.includes(name))) {
        throw new BadFile(`it has to be a UTF-8 CSV file with the columns ${COLUMNS.join(', ')}`);
    }
    // An unclosed quote swallows the rows after it.
    const unclosed = errors.find(({ type }) => type === 'Quotes');
    if (unclosed) throw new BadFile(`row ${unclosed.row} has a quotation mark out of place`);
    return data;
}

/** One ingredient of an RxNorm name such as "24 HR metoprolol succinate 50 MG Oral Tablet". */
const PART = /^(?:\d+ HR )?(.+?) (\d[\d.,]*) ?(mg|mcg|meq|unt)\b(\S*) ?(.*)$/i;
const UNITS: Record<string, string> = { mg: 'mg', mcg: 'mcg', meq: 'mEq', unt: 'units' };

/** What a row's photo shows. The caption reads like "50 mg tablet (Toprol), AstraZeneca". */
export function describePhoto(row: PhotoRow): { substances: Substance[]; caption: string } {
    const [, product = '', brand] = /^(.*?) ?(?:\[(.*)\])?$/.exec(row.name ?? '') ?? [];
    const parts = product.split(' / ').map((part) => {
        const [, name, digits = '', unit = '', per, form = ''] = PART.exec(part) ?? [];
        // RxNorm's point is always a decimal one, as in carvedilol 3.125.
        const amount = Number(digits) || parseAmount(digits);
        if (!name || !amount)
            throw new BadFile(
                `its name "${row.name ?? ''}" gives no clear ingredient and strength`,
            );
        return { name, form, strength: `${amount} ${UNITS[unit.toLowerCase()]}${per}` };
    });

    const strength = parts.map((part) => part.strength).join(' + ');
    const form = parts.at(-1)?.form.toLowerCase().replace('oral ', '');
    const pill = [strength, form, brand && `(${brand})`].filter(Boolean).join(' ');
    const base = parts.length === 1 ? row.drug : undefined;
    return {
        substances: parts.map(({ name }) => ({ name, base: base || name })),
        caption: `${pill}, ${row.labeler || 'maker not recorded'}`,
    };
}
