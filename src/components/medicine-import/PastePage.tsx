import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listText } from 'domain/medicine-import/splitList';
import { Button, Card, Input, Screen, Text } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { sentence } from 'src/locales/i18n';

interface Props {
    text: string;
    onChange: (text: string) => void;
    onRead: () => void;
}

export function PastePage({ text, onChange, onRead }: Props): ReactNode {
    const { t } = useTranslation('medicine-import');
    const router = useFolderRouter();
    const [hasTried, setHasTried] = useState(false);
    const problem = listText.safeParse(text).error?.issues[0]?.message;
    return (
        <Screen
            title={t('paste.title')}
            onBack={() => router.back('/treatment')}
            footer={
                <Button
                    label={t('paste.read')}

                    onPress={() => (problem ? setHasTried(true) : onRead())}
                />
            }
        >
            <Input
                autoFocus
                multiline
                autoCorrect={false}
                label={t('paste.label')}
                hint={t('paste.hint')}
                value={text}
                error={hasTried && problem ? sentence(problem) : undefined}
                onChange={onChange}
            />
            <Text>{t('paste.promise')}</Text>
            <Card title={t('paste.exampleTitle')}>
                <Text variant="caption">{t('paste.example')}</Text>
            </Card>
        </Screen>
    );
}
