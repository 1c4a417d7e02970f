import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportRow, importRows } from 'domain/medicine-import/importRows';
import { Screen, Spinner, useLeaveGuard } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { CheckPage } from './CheckPage';
import { PastePage } from './PastePage';

/** Takes a list as text, and then shows each line as a row to check. */
export function AddSeveralScreen(): ReactNode {
    const { t } = useTranslation('medicine-import');
    const router = useFolderRouter();
    const catalogue = useCatalogue();
    const [text, setText] = useState('');
    const [answered, setAnswered] = useState<ImportRow[]>([]);
    const [step, setStep] = useState<'paste' | 'check' | 'saved'>('paste');
    const rows = useMemo(
        () => step === 'check' && catalogue && importRows(text, catalogue, randomUUID, answered),
        [answered, catalogue, step, text],
    );

    useLeaveGuard(text.trim() !== '' && step !== 'saved');
    useEffect(() => {
        if (step === 'saved') router.back('/treatment');
    }, [router, step]);

    if (step === 'paste')
        return <PastePage text={text} onChange={setText} onRead={() => setStep('check')} />;
    if (!rows || !catalogue) {
        return (
            <Screen title={t('check.title')} onBack={() => setStep('paste')}>
                <Spinner />
            </Screen>
        );
    }
    return (
        <CheckPage
            rows={rows}
            labels={catalogue}
            onChange={(changed) =>
                setAnswered(rows.map((row) => (row.id === changed.id ? changed : row)))
            }
            onBack={() => setStep('paste')}
            onSaved={() => setStep('saved')}
        />
    );
}
