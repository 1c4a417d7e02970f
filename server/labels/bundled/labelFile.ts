import { z } from 'zod';

import { FORMS } from '../forms';
import { PILL_COLORS, PILL_SHAPES } from './shapes';

const keyOf = <Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> =>
    z.enum(Object.keys(table) as Key[]);

const words = z.string().min(1);

const paragraph = z
    .string()
    .endsWith('.')
    .refine((text) => !/\d ?(mg|mcg|g|mL|units?)\b/.test(text), 'A summary gives no dosing');

const paragraphs = z.array(paragraph).default([]);

/** Text for any of a leaflet's sections. */
export const passage = z.strictObject({
    uses: paragraphs,
    precautions: paragraphs,
    sideEffects: paragraphs,
    interactions: paragraphs,
    /** It may name a strength, where the advice depends on one. */
    missedDose: z.array(z.string().endsWith('.')).default([]),
});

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
    /** Without one, it has the heading of its row in the vocabulary. */
    subtitle: words.optional(),
    /** With `onlyAs`, these find its row in the vocabulary, which has its names and classes. */
    ingredients: z.array(words).min(1),
    onlyAs: words.optional(),
    strengths: z.array(z.string().regex(/^[\d./]+( (mg|mcg|mEq|IU|units\/mL)|%)$/)),
    /** The commonest comes first. */
    forms: z.tuple([z.enum(FORMS)], z.enum(FORMS)),
    look: look.nullable(),
    sections: passage,
    /** Files in `data/passages/`, whose paragraphs follow its own. */
    passages: z.array(words).default([]),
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
