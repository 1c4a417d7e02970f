import { sessionConcerns } from 'domain/safety/training';
import { daysBetween } from 'domain/time/calendar';
import { sessionMinutes } from 'domain/training/duration';
import { compareSessions, mondayOf, recentMondays, trainingWeeks } from 'domain/training/progress';
import { rateLimitAt } from 'domain/training/zone';
import { remark, table } from 'src/components/print/blocks';
import { type Content, type Html, html } from 'src/components/print/html';
import type { Summary } from 'src/features/folder/readSummary';
import { comparisonWords, walkTestChange, weekWords } from 'src/features/training/progressWords';
import { rateWords, sessionCells } from 'src/features/training/sessionWords';
import { formatDate, formatDateTime, formatFacts, formatNumber } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { section, t as summaryWord } from './section';

const t = i18n.getFixedT(null, 'training');

function weeksTable(summary: Summary): Content {
    const {
        range,
        profile,
        trainingPlan: plan,
        trainingTasks: planTasks,
        sessions,
        readings,
    } = summary;
    const count = daysBetween(mondayOf(range.first), mondayOf(range.last)) / 7 + 1;
    const mondays = recentMondays(range.last, count);
    const figure = (value: number | null, decimals: number): string =>
        value === null ? '' : formatNumber(value, decimals);
    return table(
        [
            [t('table.when'), 22],
            [t('table.done'), 36],
            [t('trend.effort.name'), 12],
            [t('trend.restingBpm.name'), 15],
            [t('table.pace'), 15],
        ],
        trainingWeeks({ plan, planTasks, sessions, readings, range }, mondays, profile.timeZone)
            .filter(({ minutes, planned }) => minutes || planned.minutes)
            .map((week) => [
                t('table.week', { date: formatDate(week.monday, 'medium') }),
                weekWords(week),
                figure(week.effort, 1),
                figure(week.restingBpm, 0),
                figure(week.pace, 1),
            ]),
    );
}

function sessionsTable({ sessions, profile, trainingPlan }: Summary): Content {
    const rows = sessions.map((session) => {
        const limit = rateLimitAt(session.startedAt, trainingPlan, profile);
        const cells = sessionCells(session, sessionConcerns(session, limit));
        return [
            formatDateTime(session.startedAt, profile.timeZone),
            [cells.done, remark(rateWords(session)), remark(session.note)],
            cells.inZone,
            cells.effort,
            html`<b>${cells.symptoms}</b>`,
            html`<b>${cells.episodes}</b>`,
        ];
    });
    return table(
        [
            [t('table.when'), 19],
            [t('table.done'), 30],
            [t('table.inZone'), 12],
            [t('table.effort'), 10],
            [t('table.symptoms'), 14],
            [t('table.episodes'), 15],
        ],
        rows,
    );
}

function walkTestsTable({ walkTests }: Summary): Content {
    return table(
        [
            [t('table.when'), 22],
            [t('walkTest.distance'), 78],
        ],
        walkTests.map((test) => [
            formatDate(test.date, 'medium'),
            formatFacts(
                t('walkTest.metres', { metres: test.metres }),
                walkTestChange(test, walkTests),
                test.note,
            ),
        ]),
    );
}

function titled(title: string, content: Content): Content {
    return content && [html`<h3>${title}</h3>`, content];
}

export function trainingSection(summary: Summary): Html {
    const { sessions } = summary;
    const minutes = sessions.reduce((sum, session) => sum + sessionMinutes(session), 0);
    const comparison = compareSessions(sessions);
    const tables = [
        titled(t('table.weeks'), weeksTable(summary)),
        titled(t('walkTest.title'), walkTestsTable(summary)),
        titled(t('progress.sessions'), sessionsTable(summary)),
    ];
    return section(
        summaryWord('training.title'),
        tables.some(Boolean) && [
            html`<p>${summaryWord('training.total', { count: sessions.length, minutes })}</p>`,
            comparison && html`<p>${comparisonWords(comparison)}</p>`,
            tables,
        ],
    );
}
