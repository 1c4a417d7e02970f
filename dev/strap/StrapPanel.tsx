import { type ReactNode, useState } from 'react';

import { Column, IconButton, Inline, makeStyles, Radios, Text } from 'src/components/ui';
import { useObservable } from 'src/context/useObservable';

import type { SimulatedStrap } from './simulatedStrap';

const MODES = [
    { value: 'steady', label: 'Steady' },
    { value: 'workout', label: 'Workout' },
    { value: 'fast', label: 'Fast episode' },
    { value: 'veryFast', label: 'Very fast' },
    { value: 'slow', label: 'Slow episode' },
    { value: 'loose', label: 'Loose strap' },
    { value: 'silent', label: 'Silent' },
    { value: 'off', label: 'Off' },
] as const;

const STEP = 5;

interface Props {
    strap: SimulatedStrap;
}

/** Floats over the app's edge, from the first time that the app looks for a monitor. */
export function StrapPanel({ strap }: Props): ReactNode {
    const styles = useStyles();
    const { mode, bpm, sought } = useObservable(strap.settings);
    const [open, setOpen] = useState(false);
    if (!sought) return null;

    const nudge = (by: number): void =>
        strap.adjust({ mode: 'steady', bpm: Math.min(250, Math.max(0, bpm + by)) });
    return (
        <Column
            role="complementary"
            aria-label="Simulated strap"
            gap="sm"
            style={[styles.panel, open && styles.open]}
        >
            <Inline justify="space-between">
                {open && <Text variant="label">Simulated strap</Text>}
                <IconButton
                    icon={open ? 'close' : 'pulse'}
                    label={open ? 'Hide the strap’s controls' : 'Show the strap’s controls'}
                    onPress={() => setOpen(!open)}
                />
            </Inline>
            {open && (
                <>
                    <Inline justify="space-between">
                        <IconButton icon="remove" label="Slower" onPress={() => nudge(-STEP)} />
                        <Text variant="figure">{bpm} bpm</Text>
                        <IconButton icon="add" label="Faster" onPress={() => nudge(STEP)} />
                    </Inline>
                    <Radios
                        compact
                        label="What the strap does"
                        options={MODES}
                        value={mode}
                        onChange={(next) => strap.adjust({ mode: next })}
                    />
                </>
            )}
        </Column>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    panel: {
        position: 'absolute',
        right: 0,
        bottom: '16%',
        borderWidth: 1,
        borderRightWidth: 0,
        borderColor: colors.border,
        borderTopLeftRadius: radius.card,
        borderBottomLeftRadius: radius.card,
        backgroundColor: colors.row,
    },
    open: { width: 340, padding: space.md },
}));
