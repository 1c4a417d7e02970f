import type { SummarySection } from 'domain/folder/summary';
import { CHECK_IN } from 'domain/questionnaires/bundled/checkIn';
import { outcomeOf } from 'domain/questionnaires/outcome';
import { remark, table } from 'src/components/print/blocks';
import { type Content, html } from 'src/components/print/html';
import type { Summary } from 'src/features/folder/readSummary';
import { formatDateTime, formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { section, t } from './section';

export function questionnairesSection(
    { answers, profile }: Summary,
    chosen: SummarySection[],
): Content {
    const [part, otherPart] = (['checkIns', 'mood'] as const).filter((one) => chosen.includes(one));
    if (!part) return false;
    // "Nothing was recorded" must not seem to cover a part that was left out.
    const heading = otherPart
        ? t('questionnaires.title')
        : i18n.t(`folder:summary.sections.${part}`);
    const included = answers.filter(({ questionnaireId }) =>
        chosen.includes(questionnaireId === CHECK_IN.id ? 'checkIns' : 'mood'),
    );
    const articles = included.map((sheet) => {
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
    return section(heading, articles.length > 0 && articles);
}
