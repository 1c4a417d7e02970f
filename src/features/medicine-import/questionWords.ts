import type { ImportRow } from 'domain/medicine-import/importRows';
import type { LineQuestion } from 'domain/medicine-import/lineQuestions';
import type { ReadLine } from 'domain/medicine-import/readLine';
import { unitsOf } from 'domain/medicines/forms';
import { amountWords, formWords, strengthWords } from 'src/features/medicines/doseWords';
import { strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { formatList, formatRelativeDay } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import type { CheckedRow } from './useCheckedRows';

const t = i18n.getFixedT(null, 'medicine-import');

interface QuestionWords {
    question: string;
    /** Each with the row that it leads to. */
    answers: { label: string; row: ImportRow }[];
}

/** `line` is what the answer would make of the `asked` one. */
function answerWords(
    about: LineQuestion['about'],
    line: ReadLine,
    asked: ReadLine,
    today: string,
): string {
    const [form = 'other'] = line.forms;
    if (about === 'firstDay') return formatRelativeDay(line.firstDay ?? today, today);
    if (about === 'form') return formWords(form);
    if (about === 'name' || about === 'together') return t(`answer.${about}`);
    if (about === 'remark')
        return t(line === asked.remark?.applied ? 'answer.applies' : 'answer.doesNotApply');
    const amount = amountWords({
        amount: line.directions?.amounts[0] ?? 1,
        unit: unitsOf(form)[0],
    });
    const strength = strengthWords(line.strength);
    return strength ? i18n.t('medicines:schedule.ofStrength', { amount, strength }) : amount;
}

/** What a row needs to know next. Whether it is wanted at all comes first. */
export function questionWords(
    { row, question, twin }: CheckedRow,
    today: string,
): QuestionWords | null {
    if (twin) {
        const { name, dosing } = twin;
        return {
            question: dosing
                ? t('question.listed', { name, schedule: strengthAndDosingWords(dosing) })
                : t('question.twice', { name }),
            answers: [
                { label: t('answer.leaveOut'), row: { ...row, isLeftOut: true } },
                { label: t('answer.secondEntry'), row: { ...row, isSecondEntry: true } },
            ],
        };
    }
    if (!question) return null;
    const { about, answers } = question;
    const { name, strength, remark } = row.line;
    const words = formatList(remark?.words.map((typed) => t('row.typed', { typed })) ?? []);
    const wording = about === 'amount' && strength ? 'amountOfStrength' : about;
    return {
        question: t(`question.${wording}`, { name, words, strength: strengthWords(strength) }),
        answers: answers.map((line) => ({
            label: answerWords(about, line, row.line, today),
            row: { ...row, line },
        })),
    };
}
