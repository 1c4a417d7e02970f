/** Colours that carry a meaning of their own, and so stay the same in the dark. */
const fixed = {
    urgent: '#B00B06',
    onUrgent: '#FFFFFF',
    zoneBelow: '#A9C7F5',
    onZoneBelow: '#0D0D0D',
    zoneIn: '#0B6249',
    onZoneIn: '#FFFFFF',
    zoneAbove: '#F5A524',
    onZoneAbove: '#0D0D0D',
    /** Behind documents and package photos, which are made for white. */
    paper: '#FFFFFF',
} as const;

export const lightColors = {
    ...fixed,
    page: '#E1E6EA',
    card: '#F3F5F7',
    row: '#FBFCFC',
    corner: '#EBC5C8',
    line: '#C5CCD2',
    border: '#6B7278',
    scrim: '#0D0D0D80',
    ink: '#0D0D0D',
    onInk: '#FFFFFF',
    body: '#3A3D40',
    muted: '#4D5256',
    brand: '#8F2A45',
    brandTint: '#F8E3E4',
    link: '#1B4AA6',
    linkTint: '#E9EFFB',
    success: '#0B6249',
    successTint: '#D5E8E1',
    warning: '#8A4500',
    warningTint: '#FDEFD5',
    danger: '#B00B06',
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
    ...fixed,
    page: '#14171A',
    card: '#1E2226',
    row: '#292E33',
    corner: '#38222A',
    line: '#434A50',
    border: '#8C949B',
    scrim: '#000000B3',
    ink: '#F4F6F7',
    onInk: '#0D0D0D',
    body: '#D6DADE',
    muted: '#B3BAC0',
    brand: '#F4AEBC',
    brandTint: '#48242E',
    link: '#A9C7F5',
    linkTint: '#1D2D4A',
    success: '#8BDABD',
    successTint: '#16382D',
    warning: '#F7C77A',
    warningTint: '#3E2D11',
    danger: '#FFA9A1',
};

/** Each meaning, as a colour to write in and the one to write it on. */
export const tones = {
    neutral: { ink: 'body', fill: 'page' },
    brand: { ink: 'brand', fill: 'brandTint' },
    info: { ink: 'link', fill: 'linkTint' },
    success: { ink: 'success', fill: 'successTint' },
    warning: { ink: 'warning', fill: 'warningTint' },
    urgent: { ink: 'onUrgent', fill: 'urgent' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
