import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { daysUpTo } from 'domain/folder/dateRange';
import { SUMMARY_SECTIONS, summaryRequest } from 'domain/folder/summary';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';

import { ChecksField, DateField, Grid, SaveButton, Screen, Text, useSaveForm } from '../ui';

/** The length of a usual rehabilitation programme. */
const TWELVE_WEEKS = 84;

export function SummaryRangeScreen(): ReactNode {
    const { t } = useTranslation('folder');
    const router = useFolderRouter();
    const today = useToday();
    const form = useSaveForm({
        schema: summaryRequest(today),
        defaultValues: { ...daysUpTo(today, TWELVE_WEEKS), sections: [...SUMMARY_SECTIONS] },
        guardLeaving: false,
        onSave: ({ first, last, sections }) =>
            Promise.resolve(
                router.push(
                    `/summary/preview?first=${first}&last=${last}&sections=${sections.join()}`,
                ),
            ),
    });

    return (
        <Screen
            title={t('summary.title')}
            onBack={() => router.back('/folder')}
            footer={<SaveButton form={form} label={t('summary.show')} />}
        >
            <Text>{t('summary.choose')}</Text>
            <Grid minWidth={160}>
                <DateField
                    control={form.control}
                    name="first"
                    label={t('range.first')}
                    max={today}
                />
                <DateField control={form.control} name="last" label={t('range.last')} max={today} />
            </Grid>
            <ChecksField
                control={form.control}
                name="sections"
                label={t('summary.holds')}
                options={SUMMARY_SECTIONS.map((value) => ({
                    value,
                    label: t(`summary.sections.${value}`),
                }))}
            />
            <Text variant="caption">{t('summary.privacy')}</Text>
        </Screen>
    );
}
