import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SUMMARY_SECTIONS, type SummaryRequest, summaryRequest } from 'domain/folder/summary';
import { useDevice } from 'src/context/device';
import { useFolder } from 'src/context/folder';
import { readSummary } from 'src/features/folder/readSummary';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';

import { PrintButton } from '../print/PrintButton';
import { Loaded, NotFoundScreen, Screen } from '../ui';
import { DocumentPreview } from './DocumentPreview';
import { summaryPage } from './summary/summaryPage';

export function SummaryScreen(): ReactNode {
    const today = useToday();
    const params = useLocalSearchParams();
    const sections = String(params.sections ?? SUMMARY_SECTIONS).split(',');
    const request = summaryRequest(today).safeParse({ ...params, sections }).data;
    return request ? <SummaryOf {...request} /> : <NotFoundScreen />;
}

function SummaryOf({ sections, ...range }: SummaryRequest): ReactNode {
    const { t } = useTranslation('folder');
    const { documents } = useDevice();
    const folder = useFolder();
    const router = useFolderRouter();
    const words = useReadingWords();

    // Made once for each visit, so that what is shared is exactly what was looked at.
    const prepared = useQuery({
        queryKey: ['folder', folder.patientId, 'summary', range, sections],
        queryFn: async () => {
            const summary = await readSummary(folder, range, new Date());
            return documents.prepare(
                summaryPage(summary, sections, words),
                t('summary.name', { ...range }),
            );
        },
        staleTime: Infinity,
        gcTime: 0,
    });
    const document = prepared.data;

    return (
        <Screen
            wide
            scroll={false}
            title={t('summary.title')}
            onBack={() => router.back('/summary')}
            footer={<PrintButton prepare={document && (() => document)} />}
        >
            <Loaded query={prepared}>
                {(ready) => <DocumentPreview {...ready} title={t('summary.title')} />}
            </Loaded>
        </Screen>
    );
}
