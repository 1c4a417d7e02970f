import type { MedicineSummary } from 'domain/folder/summary';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import { remark, table } from 'src/components/print/blocks';
import { type Content, type Html, html } from 'src/components/print/html';
import type { Summary } from 'src/features/folder/readSummary';
import { changeWords, reasonWords } from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import {
    capitalised,
    dosingWords,
    strengthAndDosingWords,
} from 'src/features/medicines/scheduleWords';
import { formatDate, formatFacts } from 'src/locales/format';

import { section, t } from './section';

const day = (date: string): string => formatDate(date, 'medium');

function nameCell({ medicine, regimen }: MedicineSummary): Content {
    const title = medicineTitle(medicine.name, regimen.dosing.strength);
    return [html`<b>${title}</b>`, remark(medicine.reason)];
}

function planCell(summary: MedicineSummary, zone: string): Content {
    const { regimen, state, changes, newStrengths } = summary;
    const { dosing, steps, instructions, startDate, endDate } = regimen;
    const inUse = state === 'taking' || state === 'asNeeded';
    const ahead = [
        ...steps.map((step) =>
            t('medicines.step', {
                date: day(step.from),
                dosing: strengthAndDosingWords(step.dosing),
            }),
        ),
        endDate && t('medicines.until', { date: day(endDate) }),
    ];
    const history = changes.map((change) => {
        const what = changeWords(change);
        return formatFacts(
            t('medicines.change', { what, date: day(localDate(change.from, zone)) }),
            reasonWords(change),
        );
    });
    const strengths = newStrengths.map(({ dose, date }) =>
        t('medicines.strength', { strength: dose?.strength, date: day(date) }),
    );
    const start = state === 'upcoming' ? '' : t('medicines.started', { date: day(startDate) });
    return [
        !inUse && html`<b>${t(`medicines.${state}`, { date: day(startDate) })}</b> `,
        capitalised(dosingWords(dosing)),
        [instructions, start, ...(isActive(state) ? ahead : []), ...history, ...strengths].map(
            remark,
        ),
    ];
}

function takenCell({ doses, asNeededUses, extraDoses, regimen }: MedicineSummary): Content {
    const asNeeded = asNeededUses > 0 || regimen.dosing.asNeeded !== null;
    const facts = formatFacts(
        doses.due > 0 && t('medicines.confirmed', { ...doses }),
        asNeeded && t('medicines.uses', { count: asNeededUses }),
        extraDoses > 0 && t('medicines.extra', { count: extraDoses }),
    );
    return facts || t('medicines.noneDue');
}

export function medicinesSection({ medicines, profile, range }: Summary): Html {
    return section(
        t('medicines.title'),
        table(
            [
                [t('medicines.name'), 28],
                [t('medicines.plan', { date: day(range.last) }), 50],
                [t('medicines.taken'), 22],
            ],
            medicines.map((one) => [
                nameCell(one),
                planCell(one, profile.timeZone),
                takenCell(one),
            ]),
        ),
    );
}
