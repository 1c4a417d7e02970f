import { type Context, createContext, use } from 'react';

/** A context, and a hook that throws when it is used outside that context. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
    const context = createContext<Value | null>(null);
    function useRequired(): Value {
        const value = use(context);
        if (value === null) throw new Error(`There is no ${name} above this component`);
        return value;
    }
    return [context, useRequired];
}
