import type { Measurement } from 'domain/measurements/records';
import { localDate } from 'domain/time/zone';
import { remark, table } from 'src/components/print/blocks';
import type { Content } from 'src/components/print/html';
import type { Summary } from 'src/features/folder/readSummary';
import type { ReadingWords } from 'src/features/measurements/useReadingWords';
import { formatDate, formatFacts, formatTime } from 'src/locales/format';

import { section, t } from './section';

/** With their widths in per cent. Lab results are already listed in full beside the charts. */
const COLUMNS = [
    ['weight', 8],
    ['bp', 31],
    ['hr', 9],
    ['diet', 13],
    ['exercise', 19],
    ['smoking', 12],
] as const;

/** Every reading, a day to a row. */
export function diarySection({ readings, profile }: Summary, words: ReadingWords): Content {
    const days = new Map<string, Measurement[]>();
    for (const reading of readings.filter(({ kind }) => kind !== 'lab')) {
        const date = localDate(reading.takenAt, profile.timeZone);
        days.set(date, [...(days.get(date) ?? []), reading]);
    }

    function entry(reading: Measurement): Content {
        const time = reading.kind === 'bp' && formatTime(reading.takenAt, profile.timeZone);
        const note = reading.kind === 'diet' && reading.values.note;
        return remark(formatFacts(time, words.value(reading), note));
    }

    const years = [...new Set([...days.keys()].map((date) => date.slice(0, 4)))].map((year) =>
        table(
            [
                [year, 8],
                ...COLUMNS.map(([kind, width]): [string, number] => [words.kind(kind), width]),
            ],
            [...days]
                .filter(([date]) => date.startsWith(year))
                .map(([date, ofDay]) => [
                    remark(formatDate(date, 'short')),
                    ...COLUMNS.map(([kind]) => ofDay.filter((one) => one.kind === kind).map(entry)),
                ]),
        ),
    );
    return years.length > 0 && section(t('diary'), years);
}
