import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from 'designs/colors';
import { Column, makeStyles, useTheme } from 'src/components/ui';

interface Props extends ComponentProps<typeof Column> {
    fill: ColorName;
}

/** The coloured block at the top of a live session, which is read at arm's length. */
export function LivePanel({ fill, ...column }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Column
            role="group"
            {...column}
            style={[styles.panel, { backgroundColor: colors[fill] }]}
        />
    );
}

const useStyles = makeStyles(({ radius, space }) => ({
    panel: {
        paddingHorizontal: space.gutter,
        paddingVertical: space.lg,
        borderRadius: radius.dialog,
    },
}));
