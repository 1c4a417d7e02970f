import { type ReactNode, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { distinct } from 'domain/labels/words';
import { addedSince, type Filling, progressOf, tick, untick } from 'domain/pill-box/filling';
import { lastDayOfBox, type PillBoxRow, rowsOf } from 'domain/pill-box/pillBox';
import { addDays, datesFrom } from 'domain/time/calendar';
import { PrintButton } from 'src/components/print/PrintButton';
import {
    Banner,
    EmptyState,
    Loaded,
    Row,
    Screen,
    Section,
    Select,
    Text,
    useDialog,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { outsideWords } from 'src/features/pill-box/pillBoxWords';
import { useFilling } from 'src/features/pill-box/useFilling';
import { type PillBoxWeek, usePillBox } from 'src/features/pill-box/usePillBox';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { useToday } from 'src/features/records/useToday';
import { formatDate, formatList } from 'src/locales/format';

import { BoxRow } from './BoxRow';
import { CompartmentCard } from './CompartmentCard';
import { pillBoxPage } from './pillBoxPage';

const MOST_DAYS_AHEAD = 14;

/** About a window's worth is drawn in the first frame, and the rest straight after. */
const FIRST_ROWS = 5;

interface Props {
    filling: Filling;
    change: (change: (filling: Filling) => Filling) => void;
}

function FirstDay({ filling, change }: Props): ReactNode {
    const { t } = useTranslation('pill-box');
    const dialog = useDialog();
    const today = useToday();
    const dates = distinct([filling.first, ...datesFrom(today, addDays(today, MOST_DAYS_AHEAD))]);

    async function startOn(first: string): Promise<void> {
        if (first === filling.first) return;
        if (filling.ticked.length && !(await dialog.confirm(t('restart', { returnObjects: true }))))
            return;
        change(() => ({ first, ticked: [] }));
    }
    return (
        <Select
            label={t('first')}
            options={dates.sort().map((value) => ({ value, label: formatDate(value, 'day') }))}
            value={filling.first}
            onChange={(first) => void startOn(first)}
        />
    );
}

function Compartments({ week, filling, change }: Props & { week: PillBoxWeek }): ReactNode {
    const { t } = useTranslation('pill-box');
    const { filled, outdated } = progressOf(filling, week);
    const drawn = new Set(rowsOf(week).slice(0, useDeferredValue(Infinity, FIRST_ROWS)));
    const onTick = useCallback(
        (row: PillBoxRow, isFilled: boolean) =>
            change((latest) => (isFilled ? tick(latest, row, week) : untick(latest, [row]))),
        [change, week],
    );
    const all = rowsOf(week).length;
    const added = filling.ticked.length ? addedSince(filling, week) : [];
    const namesOf = (rows: PillBoxRow[]): string =>
        formatList(
            rows.map(({ name, strength, time }) =>
                t('outdated.row', { name: medicineTitle(name, strength), time }),
            ),
        );
    const nextWeek = { first: addDays(lastDayOfBox(filling.first), 1), ticked: [] };
    return (
        <>
            {outdated.length > 0 && (
                <Banner
                    tone="warning"
                    title={t('outdated.title')}
                    message={t('outdated.message', { names: namesOf(outdated) })}
                    action={{
                        label: t('outdated.action'),
                        onPress: () => change((latest) => untick(latest, outdated)),
                    }}
                />
            )}
            {added.length > 0 && (
                <Banner
                    tone="warning"
                    {...t('added', { returnObjects: true, names: namesOf(added) })}
                />
            )}
            {all ? (
                <Text>{t('begin')}</Text>
            ) : (
                <EmptyState icon="grid-outline" {...t('empty', { returnObjects: true })} />
            )}
            {week.compartments
                .filter(({ rows }) => rows.some((row) => drawn.has(row)))
                .map((compartment) => (
                    <CompartmentCard
                        key={compartment.name}
                        compartment={compartment}
                        days={week.dayNames.short}
                    >
                        {compartment.rows
                            .filter((row) => drawn.has(row))
                            .map((row) => (
                                <BoxRow
                                    key={row.key}
                                    {...{ row, compartment, week, onTick }}
                                    isFilled={filled.has(row.key)}
                                />
                            ))}
                    </CompartmentCard>
                ))}
            {all > 0 && filled.size === all && !outdated.length ? (
                <Banner
                    tone="success"
                    {...t('full', { returnObjects: true })}
                    action={{ label: t('next'), onPress: () => change(() => nextWeek) }}
                />
            ) : (
                all > 0 && (
                    <Text role="status" variant="label" align="center">
                        {t('progress', { filled: filled.size, all })}
                    </Text>
                )
            )}
        </>
    );
}

function Week(props: Props): ReactNode {
    const { t } = useTranslation('pill-box');
    const { profile } = useFolder();
    const now = useNow();
    const { first } = props.filling;
    return (
        <Loaded query={usePillBox(first, now)}>
            {(week) => (
                <>
                    <Compartments {...props} week={week} />
                    {week.outside.length > 0 && (
                        <Section title={t('outside.title')}>
                            {week.outside.map((plan) => (
                                <Row key={plan.medicine.id} {...outsideWords(plan, week, now)} />
                            ))}
                        </Section>
                    )}
                    {week.compartments.length > 0 && (
                        <PrintButton
                            kind="secondary"
                            prepare={(documents) =>
                                documents.prepare(
                                    pillBoxPage(week, profile, now),
                                    t('print.name', { first }),
                                )
                            }
                        />
                    )}
                </>
            )}
        </Loaded>
    );
}

/** A week of tablets by time of day, to tick off while filling a box. */
export function PillBoxScreen(): ReactNode {
    const { t } = useTranslation('pill-box');
    const router = useFolderRouter();
    const toast = useToast();
    const [read, changeFilling] = useFilling();
    const change = useCallback<Props['change']>(
        (how) => void changeFilling(how).catch(() => toast(t('notKept'))),
        [changeFilling, t, toast],
    );
    return (
        <Screen title={t('title')} onBack={() => router.back('/treatment')}>
            <Loaded query={read}>
                {(filling) => (
                    <>
                        <FirstDay filling={filling} change={change} />
                        <Week filling={filling} change={change} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
