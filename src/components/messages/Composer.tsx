import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputKeyPressEvent } from 'react-native';

import { messageBody } from 'domain/messages/records';
import { Column, IconButton, Inline, Input, useCommand } from 'src/components/ui';
import { useDraft } from 'src/features/messages/useDraft';
import { useSend } from 'src/features/messages/useThread';
import { sentence } from 'src/locales/i18n';

interface Props {
    professionalId: string;
}

export function Composer({ professionalId }: Props): ReactNode {
    const { t } = useTranslation('messages');
    const sendMessage = useSend(professionalId);
    const [draft, editDraft] = useDraft(professionalId);
    const [refused, setRefused] = useState(false);
    const problem = messageBody.safeParse(draft).error?.issues[0];

    const send = useCommand(async () => {
        setRefused(Boolean(problem));
        if (problem) return;
        // The box empties at the tap, so that what is typed next is not wiped with it.
        editDraft(() => '');
        await sendMessage(draft).catch((error: unknown) => {
            editDraft((typedSince) => [draft, typedSince].filter(Boolean).join('\n'));
            throw error;
        });
    });

    function sendOnCtrlEnter(event: TextInputKeyPressEvent): void {
        const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent>;
        if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
        event.preventDefault();
        send.run();
    }

    return (
        <Inline align="flex-start">
            <Column grow>
                <Input
                    label={t('field')}
                    hideLabel
                    placeholder={t('placeholder')}
                    multiline
                    short
                    value={draft}
                    onChange={(typed) => editDraft(() => typed)}
                    onKeyPress={sendOnCtrlEnter}
                    error={refused && problem ? sentence(problem.message) : undefined}
                />
            </Column>
            <IconButton kind="primary" icon="send" label={t('send')} onPress={send.run} />
        </Inline>
    );
}
