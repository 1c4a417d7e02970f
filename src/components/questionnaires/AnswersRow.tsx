import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { outcomeOf } from 'domain/questionnaires/outcome';
import type { Answers } from 'domain/questionnaires/records';
import { Chip, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDateTime } from 'src/locales/format';

interface Props {
    answers: Answers;
}

export function AnswersRow({ answers }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const { title, score, concern } = outcomeOf(answers);
    const forProfessional = viewer.role === 'professional';
    return (
        <Row
            icon="checkmark-circle-outline"
            tone="success"
            title={title}
            detail={formatDateTime(answers.completedAt, zone)}
            trailing={
                forProfessional &&
                concern && <Chip tone="urgent" icon="alert-circle" label={t('urgentAnswer')} />
            }
            onPress={() => router.push(`/questionnaires/${answers.id}`)}
        >
            {forProfessional && score && <Text variant="label">{t('score', { ...score })}</Text>}
        </Row>
    );
}
