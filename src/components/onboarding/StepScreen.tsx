import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { Inline, makeStyles, Screen } from 'src/components/ui';

/** Where a step stands among the others. */
export interface StepPlace {
    number: number;
    total: number;
    onBack: () => void;
}

interface Props extends StepPlace {
    title: string;
    footer: ReactNode;
    children: ReactNode;
}

export function StepScreen({ number, total, onBack, children, ...screen }: Props): ReactNode {
    const { t } = useTranslation('onboarding');
    const styles = useStyles();

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => listener.remove();
    }, [onBack]);

    return (
        <Screen {...screen} eyebrow={t('step', { number, total })} onBack={onBack}>
            <Inline gap="xs" style={styles.progress}>
                {Array.from({ length: total }, (_, index) => (
                    <View key={index} style={[styles.dash, index < number && styles.reached]} />
                ))}
            </Inline>
            {children}
        </Screen>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    progress: { marginBottom: space.md },
    dash: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.row },
    reached: { backgroundColor: colors.ink },
}));
