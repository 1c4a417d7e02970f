import type { SummarySection } from 'domain/folder/summary';
import { printedPage } from 'src/components/print/printedPage';
import { remark } from 'src/components/print/blocks';
import { type Html, html } from 'src/components/print/html';
import { allergiesInFull } from 'src/features/allergies/allergyWords';
import type { Summary } from 'src/features/folder/readSummary';
import type { ReadingWords } from 'src/features/measurements/useReadingWords';
import { formatDate, formatDateTime } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { diarySection } from './diarySection';
import { medicinesSection } from './medicinesSection';
import { questionnairesSection } from './questionnairesSection';
import { readingsSection } from './readingsSection';
import { t } from './section';
import { trainingSection } from './trainingSection';

function heading({ profile, range, madeAt }: Summary): Html {
    const { displayName, birthYear, eventDate, timeZone: zone } = profile;
    return html`<header>
        <b class="brand">${t('brand')}</b>
        <h1>${displayName}</h1>
        <p>${t('patient', { birthYear, event: formatDate(eventDate) })}</p>
        <b>${t('period', { first: formatDate(range.first), last: formatDate(range.last) })}</b>
        ${remark(t('made', { when: formatDateTime(madeAt, zone), zone }))}
    </header>`;
}

export function summaryPage(
    summary: Summary,
    chosen: SummarySection[],
    words: ReadingWords,
): string {
    const has = (part: SummarySection): boolean => chosen.includes(part);
    const sections = [
        heading(summary),
        has('medicines') && html`<p class="boxed">${allergiesInFull(summary.allergies)}</p>`,
        has('medicines') && medicinesSection(summary),
        has('readings') && readingsSection(summary, words),
        has('training') && trainingSection(summary),
        questionnairesSection(summary, chosen),
        has('readings') && diarySection(summary, words),
    ];
    return printedPage(i18n.t('folder:summary.name', { ...summary.range }), sections);
}
