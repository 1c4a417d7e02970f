import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { BadFile } from './outcome';

export interface XmlElement {
    tag: string;
    attributes: Record<string, string | undefined>;
    content: (XmlElement | string)[];
}

const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    ignorePiTags: true,
    ignoreDeclaration: true,
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
});

type ParsedNode = Record<string, unknown>;

function contentOf(nodes: ParsedNode[]): XmlElement['content'] {
    return nodes.map((node) => {
        const [tag = ''] = Object.keys(node);
        if (tag === '#text') return node[tag] as string;
        const attributes = (node[':@'] ?? {}) as XmlElement['attributes'];
        return { tag, attributes, content: contentOf(node[tag] as ParsedNode[]) };
    });
}

/** An element without a tag that holds the whole text. */
export function parseXml(text: string): XmlElement {
    // The parser alone would take a file that was cut short, and give half a label.
    const verdict = XMLValidator.validate(text);
    if (verdict !== true || text.includes('\0')) {
        throw new BadFile('it is not whole, well-formed XML in UTF-8');
    }
    try {
        return { tag: '', attributes: {}, content: contentOf(parser.parse(text) as ParsedNode[]) };
    } catch (error) {
        throw new BadFile(`its XML cannot be read (${(error as Error).message})`);
    }
}

/** The elements at the end of a path of tags, such as `component/section`. */
export function select(from: XmlElement | undefined, path: string): XmlElement[] {
    return path
        .split('/')
        .reduce(
            (parents, tag) =>
                parents.flatMap(({ content }) =>
                    content.filter(
                        (child): child is XmlElement =>
                            typeof child !== 'string' && child.tag === tag,
                    ),
                ),
            from ? [from] : [],
        );
}

/** The outermost elements with this tag, at any depth. */
export function descendants({ content }: XmlElement, tag: string): XmlElement[] {
    return content.flatMap((child) => {
        if (typeof child === 'string') return [];
        return child.tag === tag ? [child] : descendants(child, tag);
    });
}

export function attributeAt(from: XmlElement, path: string, name: string): string {
    return select(from, path)[0]?.attributes[name]?.trim() ?? '';
}

const rawText = (node: XmlElement | string): string =>
    typeof node === 'string' ? node : node.content.map(rawText).join(' ');

export function textAt(from: XmlElement, path: string): string {
    return rawText(select(from, path)[0] ?? '')
        .replace(/\s+/g, ' ')
        .trim();
}
