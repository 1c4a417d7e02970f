import { z } from 'zod';

import type { LabelFacts, Sections } from 'domain/labels/label';
import { distinct } from 'domain/labels/words';

import type { Substance } from '../ingredients';
import { BadFile } from './outcome';
import { productsOf } from './splProducts';
import { sectionsOf } from './splSections';
import { attributeAt, descendants, parseXml, select, textAt, type XmlElement } from './xml';

const PACK_SECTION = '51945-4';

export interface SplFacts extends Pick<LabelFacts, 'title' | 'names' | 'strengths' | 'forms'> {
    maker: string;
    substances: Substance[];
}

/** What is kept of a Structured Product Labeling document. */
export interface SplDocument {
    setId: string;
    version: number;
    facts: SplFacts;
    sections: Sections;
    /** File names, beside the document. */
    packPictures: string[];
}

/** A picture counts by the section that shows it, since charts can be declared anywhere. */
function packPicturesOf(body: XmlElement): string[] {
    const shown = select(body, 'component/section')
        .filter((section) => attributeAt(section, 'code', 'code') === PACK_SECTION)
        .flatMap((section) => descendants(section, 'renderMultiMedia'))
        .flatMap(({ attributes }) => attributes.referencedObject?.split(' ') ?? []);
    const files = descendants(body, 'observationMedia')
        .filter(({ attributes }) => shown.includes(attributes.ID ?? ''))
        .map((media) => attributeAt(media, 'value/reference', 'value'));
    return distinct(files);
}

function factsOf(document: XmlElement, body: XmlElement): SplFacts {
    const products = productsOf(body);
    const all = (field: 'name' | 'genericName' | 'strength' | 'form'): string[] =>
        distinct(products.map((product) => product[field])).filter(Boolean);
    const [title, ...names] = distinct([...all('name'), ...all('genericName')]);
    if (!title) throw new BadFile('it lists no product with an active ingredient');

    const substances = products.flatMap((product) => product.substances);
    return {
        title,
        names,
        maker: textAt(document, 'author/assignedEntity/representedOrganization/name'),
        substances: [...new Map(substances.map((each) => [each.name, each])).values()],
        strengths: all('strength').sort((one, other) => parseFloat(one) - parseFloat(other)),
        forms: all('form'),
    };
}

export function readSplDocument(xml: string): SplDocument {
    const [document] = select(parseXml(xml), 'document');
    const [body] = select(document, 'component/structuredBody');
    if (!document || !body) throw new BadFile('it is not an SPL document');
    if (/animal/i.test(attributeAt(document, 'code', 'displayName'))) {
        throw new BadFile('it is the label of a medicine for animals');
    }

    const setId = attributeAt(document, 'setId', 'root').toLowerCase();
    const version = attributeAt(document, 'versionNumber', 'value');
    if (!z.regexes.guid.test(setId) || !/^\d{1,9}$/.test(version)) {
        throw new BadFile('it has no valid set id and version number');
    }
    return {
        setId,
        version: Number(version),
        facts: factsOf(document, body),
        sections: sectionsOf(body),
        packPictures: packPicturesOf(body),
    };
}
