import type { ImportRow } from 'domain/medicine-import/importRows';
import type { LineQuestion } from 'domain/medicine-import/lineQuestions';
import type { ReadLine } from 'domain/medicine-import/readLine';
import { unitsOf } from 'domain/medicines/forms';
import { amountWords, formWords, strengthWords } from 'src/features/medicines/doseWords';
import { strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { formatRelativeDay } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import type { CheckedRow } from './useCheckedRows';

const t = i18n.getFixedT(null, 'medicine-import');

interface QuestionWords {
    question: string;
    /** Each with the row that it leads to. */
    answers: { label: string; row: ImportRow }[];
}

/** `line` is as the answer would leave it. */
function answerWords(about: LineQuestion['about'], line: ReadLine, today: string): string {
    const [form = 'other'] = line.forms;
    if (about === 'firstDay') return formatRelativeDay(line.firstDay ?? today, today);
    if (about === 'form') return formWords(form);
    if (about === 'name') return t('answer.name');
    const amount = amountWords({ amount: 1, unit: unitsOf(form)[0] });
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
    const { name, strength } = row.line;
    const wording = about === 'amount' && strength ? 'amountOfStrength' : about;
    return {
        question: t(`question.${wording}`, { name, strength: strengthWords(strength) }),
        answers: answers.map((line) => ({
            label: answerWords(about, line, today),
            row: { ...row, line },
        })),
    };
}
