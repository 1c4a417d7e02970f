export const space = {
    none: 0,
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    gutter: 20,
    xl: 24,
    xxl: 32,
} as const;

export type Space = keyof typeof space;

export const radius = { inner: 9, control: 12, card: 18, dialog: 24, round: 999 } as const;

export const size = {
    /** The least that a thumb needs. */
    target: 44,
    control: 52,
    tile: 48,
    sideBar: 260,
    form: 560,
    page: 1200,
    /** The window width from which the side bar replaces the tabs. */
    wideFrom: 900,
} as const;

export const iconSize = { small: 18, medium: 22, large: 26, huge: 44 } as const;
