import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';

import { Tappable } from '../Tappable';
import { SHIELD_TAPS } from '../TapShield';
import { Text } from '../Text';
import { makeStyles, useTheme } from '../theme';
import type { ControlProps } from './control';

type Props = Pick<ControlProps<boolean>, 'label' | 'hint' | 'value' | 'onChange'>;

export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={styles.row} {...SHIELD_TAPS}>
            <Tappable
                role="none"
                accessible={false}
                tabIndex={-1}
                onPress={() => onChange(!value)}
                style={styles.words}
            >
                <Text variant="strong">{label}</Text>
                {hint ? <Text variant="caption">{hint}</Text> : null}
            </Tappable>
            <Switch
                // A phone's switch does not read `aria-label`.
                accessibilityLabel={label}
                value={value}
                onValueChange={onChange}
                trackColor={{ false: colors.border, true: colors.link }}
                ios_backgroundColor={colors.border}
                thumbColor={colors.paper}
                {...Platform.select<object>({
                    web: { activeThumbColor: colors.paper, style: styles.browserSwitch },
                    default: { style: styles.phoneSwitch },
                })}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: space.lg,
        borderRadius: radius.control,
        backgroundColor: colors.row,
    },
    words: { flex: 1, gap: 2, padding: space.lg },
    browserSwitch: { height: 30 },
    phoneSwitch: { alignSelf: 'center' },
}));
