/** A line of a stack trace ends with a place in the code, in every engine's style. */
const FRAME = /^\s*(at .*|\S*@.*):\d+:\d+\)?$/;

const MOST_FRAMES = 30;

interface Circumstances {
    version: string;
    platform: string;
    /** The route's pattern, such as `medicines/[medicineId]`, and never its address. */
    route: string;
}

/** Where the code failed. The error's message is left out, since it may quote a record. */
export function crashReport(error: unknown, { version, platform, route }: Circumstances): string {
    const { name, message, stack = '' } = error instanceof Error ? error : new Error();
    const frames = stack
        .replace(message, '')
        .split('\n')
        .filter((line) => FRAME.test(line));
    const heading = [`Mendbeat ${version} on ${platform}`, `${name} in /${route}`];
    return [...heading, ...frames.slice(0, MOST_FRAMES)].join('\n');
}
