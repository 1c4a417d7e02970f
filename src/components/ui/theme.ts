import { createContext, use } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from 'designs/colors';
import { radius, size, space } from 'designs/space';
import { type TextVariant, typeScale, WEB_FONT } from 'designs/type';

interface Theme {
    colors: Colors;
    space: typeof space;
    radius: typeof radius;
    size: typeof size;
}

export const lightTheme: Theme = { colors: lightColors, space, radius, size };
export const darkTheme: Theme = { ...lightTheme, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
    return use(ThemeContext);
}

/** A hook that gives a component its styles, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
    const built = new Map<Theme, Styles>();
    return function useStyles() {
        const theme = useTheme();
        const styles = built.get(theme) ?? StyleSheet.create(build(theme));
        built.set(theme, styles);
        return styles;
    };
}

/** A style for each token of a scale. A browser applies these faster than inline styles. */
export function styleEach<Name extends string, Token, Style>(
    scale: Record<Name, Token>,
    style: (token: Token) => Style,
): Record<Name, Style> {
    const entries = Object.entries<Token>(scale).map(([name, token]) => [name, style(token)]);
    return Object.fromEntries(entries) as Record<Name, Style>;
}

export const POINTS_PER_REM = 16;

/** A phone scales points by the reader's text size. A browser scales only `rem`. */
const scalable = (points: number): number =>
    Platform.OS === 'web' ? (`${points / POINTS_PER_REM}rem` as unknown as number) : points;

export function fontOf(variant: TextVariant): TextStyle {
    const { size, line, weight } = typeScale[variant];
    return {
        fontFamily: Platform.select({ web: WEB_FONT }),
        fontSize: scalable(size),
        lineHeight: scalable(line),
        fontWeight: weight,
    };
}
