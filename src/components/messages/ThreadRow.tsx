import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxThread } from 'domain/patients/patientList';
import { Chip, Row, Text } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { formatAgo, formatFacts } from 'src/locales/format';

interface Props {
    name: string;
    /** Tells two patients of one name apart. */
    birthYear?: number | null;
    lastMessage: InboxThread['lastMessage'] | null;
    unread: number;
    now: Date;
    onPress: () => void;
}

export function ThreadRow({
    name,
    birthYear,
    lastMessage,
    unread,
    now,
    onPress,
}: Props): ReactNode {
    const { t } = useTranslation(['messages', 'patients']);
    const { user } = useSession();
    return (
        <Row
            icon="chatbubbles-outline"
            title={name}
            detail={formatFacts(
                birthYear ? t('patients:born', { year: birthYear }) : '',
                lastMessage ? formatAgo(lastMessage.sentAt, now) : t('noneYet'),
            )}
            trailing={
                unread > 0 && (
                    <Chip
                        tone="info"
                        icon="chatbubble-outline"
                        label={t('unread', { count: unread })}
                    />
                )
            }
            onPress={onPress}
        >
            {lastMessage && (
                <Text numberOfLines={2} color={unread ? 'ink' : 'body'}>
                    {lastMessage.senderId === user.id
                        ? t('fromYou', { body: lastMessage.body })
                        : lastMessage.body}
                </Text>
            )}
        </Row>
    );
}
