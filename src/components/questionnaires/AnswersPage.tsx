import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { outcomeOf } from 'domain/questionnaires/outcome';
import type { Answers } from 'domain/questionnaires/records';
import { warningReasons } from 'domain/safety/answers';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner, Button, Card, Chip, Column, Screen, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatDateTime } from 'src/locales/format';

import { ConcernBanner } from './ConcernBanner';

interface Props {
    answers: Answers;
    onBack: () => void;
}

export function AnswersPage({ answers, onBack }: Props): ReactNode {
    const { t } = useTranslation(['questionnaires', 'common']);
    const { viewer, zone } = useFolder();
    const { title, leadIn, lines, score, concern, credit } = outcomeOf(answers);
    const forPatient = viewer.role === 'patient';
    return (
        <Screen
            title={title}
            pageTitle={t('pageTitle')}
            subtitle={t('answered', { when: formatDateTime(answers.completedAt, zone) })}
            onBack={onBack}
            footer={forPatient && <Button label={t('common:done')} onPress={onBack} />}
        >
            {forPatient && concern && <ConcernBanner concern={concern} />}
            {forPatient && !concern && warningReasons(answers).length > 0 && (
                <Banner {...t('help.talk', { returnObjects: true })}>
                    <CallClinicButton />
                </Banner>
            )}
            {score && (
                <Card title={t('score', { ...score })}>
                    <Text variant="caption">{t('scoreNote')}</Text>
                </Card>
            )}
            <Card>
                <Text variant="caption">{leadIn}</Text>
                <Column gap="lg">
                    {lines.map(({ question, answer, urgent }) => (
                        <Column key={question} gap="xs">
                            <Text>{question}</Text>
                            <Text variant="strong">{answer ?? t('noAnswer')}</Text>
                            {urgent && !forPatient && (
                                <Chip tone="urgent" icon="alert-circle" label={t('urgentAnswer')} />
                            )}
                        </Column>
                    ))}
                </Column>
            </Card>
            {credit ? <Text variant="caption">{credit}</Text> : null}
        </Screen>
    );
}
