import { createObservable, type Observable } from 'src/utils/signal';

import type { ButtonKind } from './Button';

interface Wording {
    title: string;
    message?: string;
    /** The label of the way out. With `null`, where a choice says no already, it is a cross. */
    cancel?: string | null;
}

interface Choice<Value> {
    value: Value;
    label: string;
    kind?: ButtonKind;
}

interface Question extends Wording {
    choices: readonly Choice<unknown>[];
    answer: (index?: number) => void;
}

export interface Dialogs {
    /** Resolves to `undefined` when the person backs out. */
    choose: <const Value>(
        question: Wording & { choices: readonly Choice<Value>[] },
    ) => Promise<Value | undefined>;
    confirm: (question: Wording & { confirm: string; danger?: boolean }) => Promise<boolean>;
    tell: (notice: Required<Wording>) => Promise<void>;
    /** Backs out of every question. */
    cancelAll: () => void;
    /** Those still to be answered, oldest first. */
    questions: Observable<Question[]>;
}

export function createDialogs(): Dialogs {
    const questions = createObservable<Question[]>([]);

    const choose: Dialogs['choose'] = (question) =>
        new Promise((resolve) => {
            const asked: Question = {
                ...question,
                answer: (index = -1) => {
                    questions.set(questions.current().filter((other) => other !== asked));
                    resolve(question.choices[index]?.value);
                },
            };
            questions.set([...questions.current(), asked]);
        });

    return {
        choose,
        confirm: async ({ confirm: label, danger, ...wording }) => {
            const kind = danger ? 'danger' : 'primary';
            return (await choose({ ...wording, choices: [{ value: true, label, kind }] })) ?? false;
        },
        tell: (notice) => choose<never>({ ...notice, choices: [] }),
        cancelAll: () => questions.current().forEach(({ answer }) => answer()),
        questions,
    };
}
