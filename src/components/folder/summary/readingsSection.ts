import { MEASUREMENT_KINDS } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { type Comparable, comparableSets } from 'domain/measurements/series';
import { readingConcern } from 'domain/safety/readings';
import { localDate } from 'domain/time/zone';
import { plotReadings } from 'src/components/measurements/plotReadings';
import { table } from 'src/components/print/blocks';
import { type Content, type Html, html } from 'src/components/print/html';
import type { Summary } from 'src/features/folder/readSummary';
import type { ReadingWords } from 'src/features/measurements/useReadingWords';
import { formatDate, formatDateTime, formatFacts } from 'src/locales/format';

import { section, t } from './section';
import { chartFigure } from './chartFigure';

const titled = (title: string, content: Content): Content =>
    content && [html`<h3>${title}</h3>`, content];

function flaggedTable(readings: Measurement[], zone: string, words: ReadingWords): Content {
    const rows = readings.flatMap((reading) => {
        const concern = readingConcern(reading);
        if (!concern) return [];
        const flag = html`<b>${words.concern(concern)}</b>`;
        return [
            [
                formatDateTime(reading.takenAt, zone),
                formatFacts(words.name(reading), words.value(reading)),
                flag,
            ],
        ];
    });
    return table(
        [
            [t('when'), 28],
            [t('readings.reading'), 44],
            [t('readings.flag'), 28],
        ],
        rows,
    );
}

/** Results are few and months apart, so a table says more than a chart would. */
function labTable(sets: Comparable[], zone: string, words: ReadingWords): Content {
    const result = (reading: Measurement): Html =>
        html`<p>
            ${formatFacts(formatDate(localDate(reading.takenAt, zone), 'medium'), words.value(reading))}
        </p>`;
    return table(
        [
            [t('readings.test'), 28],
            [t('readings.results'), 72],
        ],
        sets
            .filter(([{ kind }]) => kind === 'lab')
            .map((set) => [words.name(set[0]), set.map(result)]),
    );
}

export function readingsSection({ readings, range, profile }: Summary, words: ReadingWords): Html {
    const sets = comparableSets(readings);
    const charts = MEASUREMENT_KINDS.map((kind) => {
        const set = sets.get(kind);
        return set && chartFigure(words.kind(kind), plotReadings(set, range, profile));
    });
    return section(
        t('readings.title'),
        readings.length > 0 && [
            titled(t('readings.flagged'), flaggedTable(readings, profile.timeZone, words)),
            charts,
            titled(words.kind('lab'), labTable([...sets.values()], profile.timeZone, words)),
        ],
    );
}
