import type { ComponentProps, ReactNode } from 'react';

import { type Action, Button } from './Button';
import { Column } from './Column';
import { Emblem } from './Emblem';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props extends ComponentProps<typeof Emblem> {
    title?: string;
    /** Says what happens next. */
    message?: string;
    action?: Action;
    /** Another way to the same end. */
    otherAction?: Action;
}

export function EmptyState({ title, message, action, otherAction, ...emblem }: Props): ReactNode {
    const styles = useStyles();
    return (
        <Column gap="lg" style={styles.state}>
            <Emblem {...emblem} />
            <Column gap="sm">
                {title ? (
                    <Text variant="heading" align="center">
                        {title}
                    </Text>
                ) : null}
                {message ? <Text align="center">{message}</Text> : null}
            </Column>
            {action && <Button kind="secondary" {...action} />}
            {otherAction && <Button kind="secondary" {...otherAction} />}
        </Column>
    );
}

const useStyles = makeStyles(({ space }) => ({
    state: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingVertical: space.xxl },
}));
