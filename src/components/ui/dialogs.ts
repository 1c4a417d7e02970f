import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import type { ButtonKind } from './Button';

interface Wording {
    title: string;
    message?: string;
    /** The label of the way out. */
    cancel?: string;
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
    /** The first question shows in the last outlet. */
    state: Observable<{ questions: Question[]; outlets: string[] }>;
    addOutlet: (id: string) => Unsubscribe;
}

export function createDialogs(): Dialogs {
    const questions = new Set<Question>();
    const outlets = new Set<string>();
    const state = createObservable({ questions: [...questions], outlets: [...outlets] });

    function hold<Item>(items: Set<Item>, item: Item): Unsubscribe {
        const publish = (): void => state.set({ questions: [...questions], outlets: [...outlets] });
        items.add(item);
        publish();
        return () => {
            items.delete(item);
            publish();
        };
    }

    const choose: Dialogs['choose'] = (question) =>
        new Promise((resolve) => {
            const release = hold(questions, {
                ...question,
                answer: (index = -1) => {
                    release();
                    resolve(question.choices[index]?.value);
                },
            });
        });

    return {
        choose,
        confirm: async ({ confirm: label, danger, ...wording }) => {
            const kind = danger ? 'danger' : 'primary';
            return (await choose({ ...wording, choices: [{ value: true, label, kind }] })) ?? false;
        },
        tell: (notice) => choose<never>({ ...notice, choices: [] }),
        state,
        addOutlet: (id) => hold(outlets, id),
    };
}
