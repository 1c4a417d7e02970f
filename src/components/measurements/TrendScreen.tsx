import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { daysUpTo } from 'domain/folder/dateRange';
import { isMeasurementKind, type MeasurementKind } from 'domain/measurements/readings';
import { comparableSets, comparisonKey } from 'domain/measurements/series';
import { useFolder } from 'src/context/folder';
import { type Trend, useTrend } from 'src/features/measurements/useReadings';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';
import { formatFacts } from 'src/locales/format';

import {
    Button,
    Card,
    Column,
    EmptyState,
    Grid,
    Loaded,
    NotFoundScreen,
    Screen,
    Segments,
    Select,
} from '../ui';
import { KIND_ICONS } from './kindIcons';
import { ReadingChart } from './ReadingChart';
import { ReadingList } from './ReadingList';

const SPAN_DAYS = { month: 30, quarter: 91, year: 365, fiveYears: 1826 };

type Span = keyof typeof SPAN_DAYS;

const USUAL_SPANS: Span[] = ['month', 'quarter', 'year'];

/** Blood tests are months apart. */
const LAB_SPANS: Span[] = ['quarter', 'year', 'fiveYears'];

export function TrendScreen(): ReactNode {
    const { kind } = useLocalSearchParams();
    return isMeasurementKind(kind) ? <KindTrend key={kind} kind={kind} /> : <NotFoundScreen />;
}

function KindTrend({ kind }: { kind: MeasurementKind }): ReactNode {
    const { t } = useTranslation('measurements');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const [span, setSpan] = useState<Span>(kind === 'lab' ? 'year' : 'month');
    const trend = useTrend(kind, daysUpTo(useToday(), SPAN_DAYS[span]));
    const spans = kind === 'lab' ? LAB_SPANS : USUAL_SPANS;

    const add = (): void => router.push(`/measurements/${kind}/new`);
    return (
        <Screen
            wide
            title={t(`kinds.${kind}`)}
            onBack={() => router.back('/health')}
            footer={
                viewer.role === 'patient' && (
                    <Button icon="add" label={t(`trend.add.${kind}`)} onPress={add} />
                )
            }
        >
            <Segments
                label={t('trend.span')}
                options={spans.map((value) => ({ value, label: t(`trend.spans.${value}`) }))}
                value={span}
                onChange={setSpan}
            />
            <Loaded query={trend}>{(loaded) => <ChartAndList kind={kind} {...loaded} />}</Loaded>
        </Screen>
    );
}

function ChartAndList({ kind, range, readings }: Trend & { kind: MeasurementKind }): ReactNode {
    const { t } = useTranslation('measurements');
    const words = useReadingWords();
    const sets = useMemo(() => comparableSets(readings), [readings]);
    const [picked, setPicked] = useState('');
    const latest = readings.at(-1);
    const chosen = latest && !sets.has(picked) ? comparisonKey(latest) : picked;
    const shown = sets.get(chosen);
    if (!shown) {
        return (
            <EmptyState icon={KIND_ICONS[kind]} {...t('trend.empty', { returnObjects: true })} />
        );
    }

    const tests = [...sets].map(([value, [first]]) => ({
        value,
        label: formatFacts(words.name(first), words.parts(first).unit),
    }));
    return (
        <Grid>
            <Column>
                {kind === 'lab' && (
                    <Select
                        label={t('fields.test.label')}
                        options={tests}
                        value={chosen}
                        onChange={setPicked}
                    />
                )}
                <Card>
                    <ReadingChart readings={shown} {...range} />
                </Card>
            </Column>
            <ReadingList key={chosen} readings={shown} />
        </Grid>
    );
}
