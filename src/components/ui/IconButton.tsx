import type { ReactNode } from 'react';

import type { ColorName } from 'designs/colors';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { makeStyles } from './theme';

interface Props extends Required<Action> {
    kind?: 'plain' | 'primary';
    color?: ColorName;
    disabled?: boolean;
    repeatable?: boolean;
}

export function IconButton({ icon, label, kind = 'plain', color, ...props }: Props): ReactNode {
    const styles = useStyles();
    return (
        <Tappable {...props} aria-label={label} style={[styles.button, styles[kind]]}>
            <Icon name={icon} size="large" color={kind === 'primary' ? 'onInk' : color} />
        </Tappable>
    );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    plain: { width: size.target, height: size.target },
    primary: { width: size.control, height: size.control, backgroundColor: colors.ink },
}));
