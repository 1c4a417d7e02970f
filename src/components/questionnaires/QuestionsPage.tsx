import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import { concernIn } from 'domain/questionnaires/outcome';
import type { Assignment } from 'domain/questionnaires/records';
import {
    Button,
    Column,
    Grid,
    Input,
    Radios,
    Screen,
    Text,
    useCommand,
    useToast,
} from 'src/components/ui';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';
import type { KeptDraft } from 'src/features/questionnaires/useAnswerDraft';
import { useAnswering } from 'src/features/questionnaires/useAnswering';

import { ConcernBanner } from './ConcernBanner';

interface Props {
    assignment: Assignment;
    kept: KeptDraft;
    onBack: () => void;
}

export function QuestionsPage({ assignment, kept, onBack }: Props): ReactNode {
    const { t } = useTranslation(['questionnaires', 'common']);
    const toast = useToast();
    const { title, purpose, leadIn, questions, credit } = questionnaireOf(assignment);
    const answering = useAnswering(assignment, kept);
    const { step, question, answer, error } = answering;
    const concern = question && concernIn(question.id, answer);
    const next = useCommand(
        async () => (await answering.next()) === 'saved' && toast(t('form.sent')),
    );

    const scroll = useRef<ScrollView>(null);
    useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);
    useAnnouncement(question?.text);

    const header = { title, pageTitle: t('pageTitle'), onBack };
    if (!question) return <Screen {...header} subtitle={purpose} />;

    const field = { label: question.text, hideLabel: true, error, onChange: answering.give };
    const footer = (
        <Grid minWidth={130}>
            {step > 0 && (
                <Button
                    kind="secondary"
                    label={t('common:back')}
                    aria-label={t('form.previous')}
                    onPress={answering.previous}
                />
            )}
            <Button
                label={t(step === questions.length - 1 ? 'form.submit' : 'form.next')}
                onPress={next.run}
            />
        </Grid>
    );
    return (
        <Screen
            {...header}
            subtitle={t('form.progress', { number: step + 1, count: questions.length })}
            scrollRef={scroll}
            footer={footer}
        >
            <Column gap="xs" aria-live="polite">
                <Text variant="caption">{leadIn}</Text>
                <Text variant="heading">{question.text}</Text>
            </Column>
            {question.type === 'text' ? (
                <Input
                    {...field}
                    multiline
                    hint={t('form.optional')}
                    value={String(answer ?? '')}
                />
            ) : (
                <Radios
                    key={question.id}
                    {...field}
                    options={question.options.map((label, value) => ({ label, value }))}
                    value={answer}
                />
            )}
            {concern && (
                <Column onLayout={() => scroll.current?.scrollToEnd()}>
                    <ConcernBanner concern={concern} />
                </Column>
            )}
            {step === 0 && <Text variant="caption">{purpose}</Text>}
            {step === 0 && credit ? <Text variant="caption">{credit}</Text> : null}
        </Screen>
    );
}
