import { remark, table } from 'src/components/print/blocks';
import { type Content, html } from 'src/components/print/html';
import { printedPage } from 'src/components/print/printedPage';
import { cardGroups, type CardLine, type MedicineCard } from 'src/features/medicine-card/cardWords';
import { formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'medicine-card');

const LONGEST_REASON = 50;
const LONGEST_INSTRUCTIONS = 100;

/** Each column's share of the width, in per cent. */
const WIDTHS = { title: 25, schedule: 38, reason: 18, lastTaken: 19 };

/** In points: the narrower of A4 and US Letter and the shorter, within the margins. */
const PAGE = { width: 510, height: 707 };
const TYPE_SIZES = [12, 11, 10, 9, 8, 7];
const SMALLEST_TYPE = 6;

/** Words are shortened only if they would not fit in type of this size. */
const SMALLEST_TYPE_IN_FULL = 8;

function runOn(line: CardLine): CardLine {
    const [reason = '', instructions = ''] = [line.reason, line.instructions].map((text) =>
        text.replace(/\s+/g, ' '),
    );
    return { ...line, reason, instructions };
}

/** A reason may be cut short. Half an instruction could mislead, so a long one is only pointed to. */
function shortened(line: CardLine): CardLine {
    const reason = [...line.reason];
    const { instructions } = line;
    return {
        ...line,
        reason:
            reason.slice(0, LONGEST_REASON).join('') + (reason.length > LONGEST_REASON ? '…' : ''),
        instructions:
            instructions.length > LONGEST_INSTRUCTIONS ? t('print.longInstructions') : instructions,
    };
}

/** Errs on the tall side. The page runs no script, so it cannot measure itself. */
function likelyHeight(card: MedicineCard, typeSize: number): number {
    const perLine = PAGE.width / (0.62 * typeSize);
    const linesOf = (share: number, ...texts: (string | null)[]): number =>
        texts.reduce(
            (sum, text) => sum + Math.ceil((100 * (text?.length ?? 0)) / (share * perLine)),
            0,
        );
    const rows = card.medicines.map(
        ({ title, status, schedule, outlook, instructions, reason, lastTaken }) =>
            Math.max(
                linesOf(WIDTHS.title, title),
                linesOf(WIDTHS.schedule, status, schedule, instructions, ...outlook),
                linesOf(WIDTHS.reason, reason),
                linesOf(WIDTHS.lastTaken, lastTaken),
            ),
    );
    const around =
        8 +
        2 * linesOf(50, card.name) +
        linesOf(100, formatFacts(...card.about), card.allergies, card.made);
    return 1.3 * typeSize * rows.reduce((sum, lines) => sum + lines + 0.6, around);
}

function row(line: CardLine): Content[] {
    return [
        html`<b>${line.title}</b>`,
        [
            line.status && html`<p><b>${line.status}</b></p>`,
            line.schedule,
            [line.instructions, ...line.outlook].map(remark),
        ],
        line.reason,
        line.lastTaken ?? t('neverTaken'),
    ];
}

/** The card on paper, in the largest type that keeps it to one page. */
export function cardPage(whole: MedicineCard): string {
    const fitsInFull = likelyHeight(whole, SMALLEST_TYPE_IN_FULL) <= PAGE.height;
    const card = {
        ...whole,
        medicines: whole.medicines.map((line) =>
            fitsInFull ? runOn(line) : shortened(runOn(line)),
        ),
    };
    const typeSize =
        TYPE_SIZES.find((size) => likelyHeight(card, size) <= PAGE.height) ?? SMALLEST_TYPE;
    const tables = cardGroups(card).map(({ title, lines }) =>
        table(
            [
                [title, WIDTHS.title],
                [t('print.schedule'), WIDTHS.schedule],
                [t('print.reason'), WIDTHS.reason],
                [t('print.lastTaken'), WIDTHS.lastTaken],
            ],
            lines.map(row),
        ),
    );
    return printedPage(
        t('print.name'),
        html`<b class="brand">${t('print.brand')}</b>
            <h1>${card.name}</h1>
            <p>${formatFacts(...card.about)}</p>
            <p>${card.clinicPhone && t('clinic', { number: card.clinicPhone })}</p>
            <p class="boxed">${card.allergies}</p>
            ${tables.length ? tables : html`<p>${t('empty')}</p>`} ${remark(card.made)}`,
        html`<style>
            body {
                font-size: ${typeSize}pt;
                line-height: 1.3;
            }
            table {
                margin-bottom: 0.8em;
            }
        </style>`,
    );
}
