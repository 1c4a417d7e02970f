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
}

export function EmptyState({ title, message, action, ...emblem }: Props): ReactNode {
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
        </Column>
    );
}

const useStyles = makeStyles(({ space }) => ({
    state: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingVertical: space.xxl },
}));
