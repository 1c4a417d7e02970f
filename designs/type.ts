/** Sizes in points, in the system font, before the reader's own text size applies. */
export const typeScale = {
    display: { size: 104, line: 112, weight: '700', color: 'ink' },
    callout: { size: 36, line: 42, weight: '700', color: 'ink' },
    title: { size: 26, line: 32, weight: '700', color: 'ink' },
    figure: { size: 26, line: 32, weight: '700', color: 'ink' },
    heading: { size: 20, line: 26, weight: '700', color: 'ink' },
    strong: { size: 18, line: 24, weight: '600', color: 'ink' },
    body: { size: 18, line: 26, weight: '400', color: 'body' },
    label: { size: 16, line: 22, weight: '600', color: 'ink' },
    caption: { size: 16, line: 22, weight: '400', color: 'muted' },
    small: { size: 13, line: 18, weight: '500', color: 'muted' },
} as const;

export type TextVariant = keyof typeof typeScale;

/** A browser's own controls, and SVG text, do not inherit the system font. */
export const WEB_FONT =
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, Helvetica, Arial, sans-serif';
