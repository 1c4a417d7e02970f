/** Markup, as opposed to text. Only the `html` tag makes it. */
export interface Html {
    markup: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
    if (Array.isArray(content)) return content.map(markupOf).join('');
    if (content === false || content === null || content === undefined) return '';
    if (typeof content === 'object') return content.markup;
    return String(content).replace(/[&<>"']/g, (special) => `&#${special.charCodeAt(0)};`);
}

/** Escapes every value put into it, so that nothing a person typed can become markup. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
    return { markup: parts.map((part, index) => part + markupOf(values[index])).join('') };
}
