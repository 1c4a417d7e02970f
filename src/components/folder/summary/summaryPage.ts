import { outcomeOf } from 'domain/questionnaires/outcome';
import { printedPage } from 'src/components/print/printedPage';
import { remark, table } from 'src/components/print/blocks';
import { type Html, html } from 'src/components/print/html';
import { allergiesInFull } from 'src/features/allergies/allergyWords';
import type { Summary } from 'src/features/folder/readSummary';
import type { ReadingWords } from 'src/features/measurements/useReadingWords';
import { formatDate, formatDateTime, formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { section, t } from './section';
import { diarySection } from './diarySection';
import { medicinesSection } from './medicinesSection';
import { readingsSection } from './readingsSection';
import { trainingSection } from './trainingSection';

function heading({ profile, range, madeAt, allergies }: Summary): Html {
    const { displayName, birthYear, eventDate, timeZone: zone } = profile;
    return html`<header>
        <b class="brand">${t('brand')}</b>
        <h1>${displayName}</h1>
        <p>${t('patient', { birthYear, event: formatDate(eventDate) })}</p>
        <b>${t('period', { first: formatDate(range.first), last: formatDate(range.last) })}</b>
        ${remark(t('made', { when: formatDateTime(madeAt, zone), zone }))}
        <p class="boxed">${allergiesInFull(allergies)}</p>
    </header>`;
}

function questionnairesSection({ answers, profile }: Summary): Html {
    const articles = answers.map((sheet) => {
        const { title, leadIn, lines, score, credit } = outcomeOf(sheet);
        const rows = lines.map(({ question, answer, urgent }) => [
            question,
            urgent
                ? html`<b>${formatFacts(answer, i18n.t('questionnaires:urgentAnswer'))}</b>`
                : (answer ?? i18n.t('questionnaires:noAnswer')),
        ]);
        return html`<article>
            <h3>${formatFacts(title, formatDateTime(sheet.completedAt, profile.timeZone))}</h3>
            <p>${score && i18n.t('questionnaires:score', { ...score })}</p>
            ${table(
                [
                    [leadIn || t('questionnaires.question'), 68],
                    [t('questionnaires.answer'), 32],
                ],
                rows,
            )}
            ${remark(credit)}
        </article>`;
    });
    return section(t('questionnaires.title'), articles.length > 0 && articles);
}

export function summaryPage(summary: Summary, words: { readings: ReadingWords }): string {
    const sections = [
        heading(summary),
        medicinesSection(summary),
        readingsSection(summary, words.readings),
        trainingSection(summary),
        questionnairesSection(summary),
        diarySection(summary, words.readings),
    ];
    return printedPage(i18n.t('folder:summary.name', { ...summary.range }), sections);
}
