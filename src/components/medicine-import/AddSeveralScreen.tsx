import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';

import { type ImportRow, importRows } from 'domain/medicine-import/importRows';
import { useLeaveGuard } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { CheckPage } from './CheckPage';
import { PastePage } from './PastePage';

/** Takes a list as text, and then shows each line as a row to check. */
export function AddSeveralScreen(): ReactNode {
    const router = useFolderRouter();
    const catalogue = useCatalogue();
    const [text, setText] = useState('');
    const [rows, setRows] = useState<ImportRow[]>([]);
    const [step, setStep] = useState<'paste' | 'check' | 'saved'>('paste');
    useLeaveGuard(text.trim() !== '' && step !== 'saved');
    useEffect(() => {
        if (step === 'saved') router.back('/treatment');
    }, [router, step]);

    if (step !== 'paste' && catalogue) {
        return (
            <CheckPage
                rows={rows}
                labels={catalogue}
                onChange={(changed) =>
                    setRows((all) => all.map((row) => (row.id === changed.id ? changed : row)))
                }
                onBack={() => setStep('paste')}
                onSaved={() => setStep('saved')}
            />
        );
    }
    const read =
        catalogue &&
        ((): void => {
            setRows(importRows(text, catalogue, randomUUID, rows));
            setStep('check');
        });
    return <PastePage text={text} onChange={setText} onRead={read} />;
}
