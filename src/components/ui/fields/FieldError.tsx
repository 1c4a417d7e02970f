import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface Props {
    id?: string;
    message: string;
}

export function FieldError({ id, message }: Props): ReactNode {
    useAnnouncement(message);
    return (
        <Inline gap="xs" align="flex-start">
            <Icon name="alert-circle" color="danger" />
            <Text id={id} role="alert" variant="label" color="danger">
                {message}
            </Text>
        </Inline>
    );
}
