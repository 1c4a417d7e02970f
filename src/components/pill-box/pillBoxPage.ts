import type { Profile } from 'domain/account/records';
import type { Compartment } from 'domain/pill-box/pillBox';
import { remark, table } from 'src/components/print/blocks';
import { type Content, html } from 'src/components/print/html';
import { printedPage } from 'src/components/print/printedPage';
import { medicineTitle, numberWords } from 'src/features/medicines/doseWords';
import {
    compartmentWords,
    outsideWords,
    rowCaution,
    rowDetail,
    weekWords,
} from 'src/features/pill-box/pillBoxWords';
import type { PillBoxWeek } from 'src/features/pill-box/usePillBox';
import { formatDateTime } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'pill-box');

const STYLES = html`<style>
    table {
        margin: 1em 0;
    }
    th:first-child {
        font-size: 1.2em;
        color: inherit;
    }
    th + th,
    td + td {
        padding-right: 0;
        text-align: center;
    }
    th,
    td {
        vertical-align: middle;
    }
    td + td {
        font-size: 1.3em;
    }
    td p {
        display: inline-block;
        margin-left: 1.9em;
    }
    td p + p {
        font-weight: bold;
    }
    .tick {
        display: inline-block;
        width: 1em;
        height: 1em;
        margin-right: 0.5em;
        border: 1px solid;
        vertical-align: -0.15em;
    }
</style>`;

function compartmentTable(compartment: Compartment, week: PillBoxWeek): Content {
    const days = week.dayNames.short.map((day): [string, number] => [day, 7]);
    return table(
        [[compartmentWords(compartment), 51], ...days],
        compartment.rows.map((row) => [
            html`<span class="tick"></span
                ><b>${medicineTitle(row.name, row.strength)}</b>
                ${[rowDetail(row, compartment), rowCaution(row, compartment, week)].map(remark)}`,
            ...row.amounts.map((amount) =>
                amount ? html`<b>${numberWords(amount, row.unit)}</b>` : '–',
            ),
        ]),
    );
}

export function pillBoxPage(week: PillBoxWeek, profile: Profile, now: Date): string {
    const outside = week.outside
        .map((plan) => outsideWords(plan, week, now))
        .map(({ title, detail }) => html`<p><b>${title}</b> · ${detail}</p>`);
    return printedPage(
        t('print.name', { first: week.dates[0] }),
        html`<b class="brand">${t('print.brand')}</b>
            <h1>${profile.displayName}</h1>
            <b>${weekWords(week)}</b>
            ${remark(t('print.made', { when: formatDateTime(now, profile.timeZone) }))}
            ${week.compartments.map((compartment) => compartmentTable(compartment, week))}
            ${outside.length > 0 && [html`<h2>${t('outside.title')}</h2>`, outside]}`,
        STYLES,
    );
}
