import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { TapShield } from './TapShield';
import { darkTheme, lightTheme, ThemeContext } from './theme';

interface Props {
    children: ReactNode;
}

/** The kit's root. It follows the device's light or dark setting, with one listener for the app. */
export function Themed({ children }: Props): ReactNode {
    const dark = useColorScheme() === 'dark';
    const theme = dark ? darkTheme : lightTheme;
    const forNavigators = useMemo(() => {
        const base = dark ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: theme.colors.page } };
    }, [dark, theme]);

    return (
        <ThemeContext value={theme}>
            <StatusBar />
            <ThemeProvider value={forNavigators}>{children}</ThemeProvider>
            <TapShield />
        </ThemeContext>
    );
}
