import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renameRequest } from 'domain/account/requests';
import { InputField, Row, SaveButton, Section, Sheet, Text, useSaveForm } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useOwnName } from 'src/features/account/useOwnName';

export function ProfessionalSettings(): ReactNode {
    const { t } = useTranslation('account');
    const { careCode } = useSession().user;
    const { name } = useOwnName();
    const [renaming, setRenaming] = useState(false);
    return (
        <Section title={t('sections.you')}>
            <Row
                icon="person-outline"
                title={t('profile.displayName')}
                detail={name}
                onPress={() => setRenaming(true)}
            />
            <Row
                icon="people-outline"
                {...t('careCode', { returnObjects: true })}
                trailing={
                    <Text variant="figure" selectable>
                        {careCode}
                    </Text>
                }
            />
            {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
        </Section>
    );
}

function RenameSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation(['account', 'auth']);
    const { name, setName } = useOwnName();
    const form = useSaveForm({
        schema: renameRequest,
        defaultValues: { displayName: name },
        onSave: ({ displayName }) => setName(displayName).then(onClose),
    });
    return (
        <Sheet
            title={t('profile.title')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('profile.save')} />}
        >
            <InputField
                control={form.control}
                name="displayName"
                {...t('auth:register.displayName', { returnObjects: true })}
                autoComplete="name"
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
}
