type Enqueue = <Result>(key: string, work: () => Promise<Result> | Result) => Promise<Result>;

/** A queue for each key. `width` pieces of its work run at once, and the others wait in order. */
export function createQueues(width: number): Enqueue {
    const queues = new Map<string, { running: number; waiting: (() => void)[] }>();

    return async (key, work) => {
        const queue = queues.get(key) ?? { running: 0, waiting: [] };
        queues.set(key, queue);
        if (queue.running < width) queue.running += 1;
        else await new Promise<void>((resolve) => queue.waiting.push(resolve));
        try {
            return await work();
        } finally {
            const next = queue.waiting.shift();
            if (next) next();
            else if ((queue.running -= 1) === 0) queues.delete(key);
        }
    };
}
