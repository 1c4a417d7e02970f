export type Unsubscribe = () => void;

export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

export interface Signal<Event = void> {
    subscribe: Subscribe<Event>;
    emit: (event: Event) => void;
}

export function createSignal<Event = void>(): Signal<Event> {
    const listeners = new Set<(event: Event) => void>();
    return {
        subscribe: (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emit: (event) => [...listeners].forEach((listener) => listener(event)),
    };
}

/** A value that changes outside React, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
    subscribe: Subscribe<Value>;
    current: () => Value;
}

export function createObservable<Value>(
    value: Value,
): Observable<Value> & { set: (next: Value) => void } {
    const changed = createSignal<Value>();
    return {
        subscribe: changed.subscribe,
        current: () => value,
        set: (next) => {
            value = next;
            changed.emit(next);
        },
    };
}
