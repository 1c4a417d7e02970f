import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { put } from 'domain/records/writes';
import type { Symptom, TrainingSession } from 'domain/training/records';
import { HelpAdvice } from 'src/components/help/HelpAdvice';
import { Button, Checks, goBack, Screen, useCommand } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useSavedSession } from 'src/features/training/useSavedSessions';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

/** Each tick is saved as it is made: someone who feels ill may never reach a button. */
function SymptomChecks({ session }: { session: TrainingSession }): ReactNode {
    const { t } = useTranslation('training');
    const { records } = useFolder();
    const options = useTrainingOptions().symptoms;
    const record = useCommand((symptoms: Symptom[]) =>
        records.save(put('training-sessions', session.id, { ...session, symptoms })),
    );
    return (
        <>
            <Checks
                label={t('unwell.question')}
                hint={t('unwell.saved')}
                options={options}
                value={session.symptoms}
                onChange={record.run}
            />
            <Button
                kind="secondary"
                label={t('unwell.summary')}
                onPress={() => router.replace(`/training/sessions/${session.id}`)}
            />
        </>
    );
}

export function UnwellScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const session = useSavedSession(sessionId).data;
    return (
        <Screen title={t('unwell.title')} onBack={() => goBack('/')} plain>
            <HelpAdvice />
            {session && <SymptomChecks session={session} />}
        </Screen>
    );
}
