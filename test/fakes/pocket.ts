import type { Pocket } from 'src/services/pocket/pocket';

export function createFakePocket() {
    const seen = {
        screenOn: false,
        running: false,
        cues: [] as string[],
        planned: [] as { title: string; at: Date }[],
    };
    const hold = (what: 'screenOn' | 'running') => () => {
        seen[what] = true;
        return () => void (seen[what] = false);
    };
    const pocket: Pocket = {
        keepScreenOn: hold('screenOn'),
        keepRunning: hold('running'),
        cue: ({ title }) => void seen.cues.push(title),
        planCues: (cues) => void (seen.planned = cues),
    };
    return Object.assign(seen, pocket);
}
