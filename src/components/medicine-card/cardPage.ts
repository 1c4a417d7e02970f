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
const WIDTHS = { title: 23, schedule: 43, reason: 21, lastTaken: 13 };

/** In points: the narrower of A4 and US Letter and the shorter, within the margins. */
const PAGE = { width: 510, height: 707 };
const TYPE_SIZES = [12, 11, 10, 9, 8.5, 8, 7.5, 7, 6.5];
const SMALLEST_TYPE = 6;

/** Words are shortened only if they would not fit in type of this size. */
const SMALLEST_TYPE_IN_FULL = 7.5;

/** Of an average letter, in ems, with room for the ragged ends of lines. */
const LETTER_WIDTH = { plain: 0.5, bold: 0.56, remark: 0.45 };

function runOn(line: CardLine): CardLine {
    const [reason = '', instructions = ''] = [line.reason, line.instructions].map((text) =>
        text.replace(/\s+/g, ' '),
    );
    return { ...line, reason, instructions };
}

function withShortReason(line: CardLine): CardLine {
    const letters = [...line.reason];
    if (letters.length <= LONGEST_REASON) return line;
    return {
        ...line,
        reason: `${letters.slice(0, LONGEST_REASON).join('').replace(/ \S*$/, '')}…`,
    };
}

/** Half an instruction could mislead, so a long one is only pointed to. */
function withShortInstructions(line: CardLine): CardLine {
    const isLong = line.instructions.length > LONGEST_INSTRUCTIONS;
    return isLong ? { ...line, instructions: t('print.longInstructions') } : line;
}

/** Errs on the tall side. The page runs no script, so it cannot measure itself. */
function likelyHeight(card: MedicineCard, typeSize: number): number {
    const linesOf = (
        share: number,
        weight: keyof typeof LETTER_WIDTH,
        ...texts: string[]
    ): number => {
        const perLine = (PAGE.width * share) / (100 * LETTER_WIDTH[weight] * typeSize);
        return texts.reduce((sum, { length }) => sum + Math.ceil(length / perLine), 0);
    };
    const rows = card.medicines.map(
        ({ title, status, schedule, outlook, instructions, reason, lastTaken }) =>
            Math.max(
                linesOf(WIDTHS.title, 'bold', title),
                linesOf(WIDTHS.schedule, 'plain', status, schedule) +
                    linesOf(WIDTHS.schedule, 'remark', instructions, ...outlook),
                linesOf(WIDTHS.reason, 'plain', reason),
                linesOf(WIDTHS.lastTaken, 'plain', lastTaken ?? t('neverTaken')),
            ),
    );
    const around =
        8 +
        2 * linesOf(50, 'bold', card.name) +
        linesOf(100, 'bold', formatFacts(...card.about), card.allergies, card.made);
    return 1.3 * typeSize * rows.reduce((sum, lines) => sum + lines + 0.6, around);
}

/** Reasons give way first, since instructions matter more. */
function shortenedToFit(card: MedicineCard): MedicineCard {
    let medicines = card.medicines.map(runOn);
    for (const shorten of [withShortReason, withShortInstructions]) {
        if (likelyHeight({ ...card, medicines }, SMALLEST_TYPE_IN_FULL) > PAGE.height)
            medicines = medicines.map(shorten);
    }
    return { ...card, medicines };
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
    const card = shortenedToFit(whole);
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
