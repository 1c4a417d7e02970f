import { select, type XmlElement } from './xml';

const BLOCKS = ['paragraph', 'list', 'table', 'caption', 'title', 'br'];

/** They point to numbered sections, most of which are not shown. */
const CROSS_REFERENCE = /\[\s*see\b[^\]]{0,300}\]|\(\s*see\b[^()]{0,200}\)|\([\s,]*\)/gi;
const SECTION_NUMBERS = /^[\s(]*\d+(\.\d+)?[\s),]*$/;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Text in which only a line break parts paragraphs. */
function flatten(node: XmlElement | string): string {
    if (typeof node === 'string') return node.replace(/\s+/g, ' ');
    const { tag, content } = node;
    if (tag === 'renderMultiMedia') return '';
    if (tag === 'tr') return `\n${content.map(flatten).map(oneLine).filter(Boolean).join(' | ')}\n`;
    if (tag === 'item') {
        const [bullet] = select(node, 'caption');
        const rest = content.filter((child) => child !== bullet);
        return `\n• ${rest.map(flatten).join('').trim()}\n`;
    }

    const text = content.map(flatten).join('');
    if (tag === 'linkHtml' && SECTION_NUMBERS.test(text)) return text.replace(/[\d.]/g, '');
    if (tag === 'sup' && /^\d+$/.test(text)) return `^${text}`;
    if (tag === 'footnote') return ` (${oneLine(text)})`;
    return BLOCKS.includes(tag) ? `\n${text}\n` : text;
}

/** A label's formatted text as plain paragraphs. A list item or a table row is one paragraph. */
export function paragraphsOf(element: XmlElement): string[] {
    return flatten(element)
        .replace(CROSS_REFERENCE, '')
        .split('\n')
        .map((line) => oneLine(line).replace(/ ([.,;:])(?= |$)/g, '$1'))
        .filter((line) => /[\p{L}\d]/u.test(line));
}
