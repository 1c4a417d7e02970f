import { z } from 'zod';

import { SECTION_NAMES } from 'domain/labels/label';

import { FORMS } from '../forms';
import { CLASS_WORDS } from '../rules/classes';
import { PILL_COLORS, PILL_SHAPES } from './shapes';

const keyOf = <Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> =>
    z.enum(Object.keys(table) as Key[]);

const words = z.string().min(1);

const paragraph = z
    .string()
    .endsWith('.')
    .refine((text) => !/\d ?(mg|mcg|g|mL|units?)\b/.test(text), 'A summary gives no dosing');

/** One maker's pill at one strength, as the US National Library of Medicine recorded it. */
const look = z.strictObject({
    strength: words,
    maker: words,
    shape: keyOf(PILL_SHAPES),
    colors: z.array(keyOf(PILL_COLORS)).min(1).max(2),
    imprint: z.string().regex(/^[\w ]+$/),
});

/** A file in `data/`. Its name is the label's id, which records hold, so it can never change. */
export const labelFile = z.strictObject({
    title: words,
    subtitle: words,
    names: z.array(words),
    brands: z.array(words),
    ingredients: z.array(words).min(1),
    classes: z.array(keyOf(CLASS_WORDS)),
    strengths: z.array(z.string().regex(/^[\d./]+( (mg|mcg|mEq|IU|units\/mL)|%)$/)),
    /** The commonest comes first. */
    forms: z.tuple([z.enum(FORMS)], z.enum(FORMS)),
    look: look.nullable(),
    sections: z.record(z.enum(SECTION_NAMES), z.array(paragraph).min(1)),
    /** The official US label that its facts were checked against, if one was at hand. */
    source: z
        .strictObject({
            setId: z.guid(),
            /** Why that label would mislead a patient, who is then given no link to it. */
            differs: words.optional(),
        })
        .nullable(),
});

export type LabelFile = z.infer<typeof labelFile>;
