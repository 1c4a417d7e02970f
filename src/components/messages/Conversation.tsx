import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { localDate } from 'domain/time/zone';
import { Button, Loaded, Text } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import type { Bubble } from 'src/features/messages/bubbles';
import { useReadMarks } from 'src/features/messages/useReadMarks';
import { useThread } from 'src/features/messages/useThread';
import { useToday } from 'src/features/records/useToday';
import { formatRelativeDay } from 'src/locales/format';

import { MessageBubble } from './MessageBubble';
import { MessageLog } from './MessageLog';

interface Props {
    professionalId: string;
    /** Whom the viewer is writing to. */
    name: string;
}

export function Conversation({ professionalId, name }: Props): ReactNode {
    const { t } = useTranslation('messages');
    const { viewer, zone } = useFolder();
    const number = useSession().clinic.emergencyNumber;
    const today = useToday();
    const { page, showEarlier } = useThread(professionalId);
    useReadMarks(page.data?.bubbles);

    const note = (words: string): ReactNode => (
        <Text variant="caption" align="center">
            {words}
        </Text>
    );

    function withDay(bubble: Bubble, index: number, bubbles: Bubble[]): ReactNode {
        const before = bubbles[index - 1];
        const day = localDate(bubble.message.sentAt, zone);
        const sameDay = before && localDate(before.message.sentAt, zone) === day;
        return (
            <Fragment key={bubble.message.id}>
                {!sameDay && note(formatRelativeDay(day, today))}
                <MessageBubble bubble={bubble} otherName={name} />
            </Fragment>
        );
    }

    return (
        <Loaded query={page}>
            {({ bubbles, hasEarlier }) => (
                <MessageLog
                    label={t('conversation', { name })}
                    lastId={bubbles.at(-1)?.message.id}
                    lastIsOwn={bubbles.at(-1)?.message.senderId === viewer.id}
                >
                    {hasEarlier ? (
                        <Button kind="link" label={t('earlier')} onPress={showEarlier} />
                    ) : (
                        note(t('private', { name }))
                    )}
                    {bubbles.map(withDay)}
                    {viewer.role === 'patient' &&
                        bubbles.at(-1)?.state !== 'received' &&
                        note(t('notLive', { number }))}
                </MessageLog>
            )}
        </Loaded>
    );
}
