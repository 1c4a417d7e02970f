import { readFileSync } from 'node:fs';

export interface Section {
    heading: string;
    /** The words after the heading, on its line. */
    tags: string;
    lines: string[];
}

/** Reads a file of `[heading] tags` lines, each with the lines below it. `#` begins a comment. */
export function readSections(path: string): Section[] {
    const sections: Section[] = [];
    for (const line of readFileSync(path, 'utf8').split(/\r?\n/)) {
        const [, heading, tags = ''] = /^\[(.+)\](.*)$/.exec(line) ?? [];
        if (heading) sections.push({ heading, tags, lines: [] });
        else if (/^[^#\s]/.test(line)) sections.at(-1)?.lines.push(line);
    }
    return sections;
}

export function listIn(text: string | undefined, separator: string): string[] {
    return (text?.split(separator) ?? []).map((item) => item.trim()).filter(Boolean);
}
