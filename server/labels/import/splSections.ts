import type { SectionName, Sections } from 'domain/labels/label';

import { paragraphsOf } from './splText';
import { attributeAt, select, textAt, type XmlElement } from './xml';

const BOXED_WARNING = '34066-1';

/** By LOINC code. A section with any other code goes where the one around it goes, if anywhere. */
const SHOWN_UNDER: Record<string, SectionName | undefined> = {
    '34067-9': 'uses',
    [BOXED_WARNING]: 'precautions',
    '34070-3': 'precautions', // contraindications
    '43685-7': 'precautions', // warnings and precautions
    '34071-1': 'precautions', // warnings
    '42232-9': 'precautions',
    '34072-9': 'precautions', // general precautions
    '50570-1': 'precautions', // do not use
    '50569-3': 'precautions', // ask a doctor
    '50568-5': 'precautions', // ask a doctor or pharmacist
    '50567-7': 'precautions', // when using
    '50566-9': 'precautions', // stop use
    '53414-9': 'precautions', // pregnancy or breast feeding
    '34084-4': 'sideEffects',
    '34073-7': 'interactions',
};

/** Dosing, and pharmacology, whose "interactions" are tables of studies. Nothing inside is shown. */
const LEFT_OUT = ['34068-7', '34090-1'];

function ownParagraphs(section: XmlElement, name: SectionName, isOutermost: boolean): string[] {
    const isBoxed = attributeAt(section, 'code', 'code') === BOXED_WARNING;
    // Several sections make up the precautions. The others' titles would only repeat the app's own.
    const titles = isOutermost && name !== 'precautions' ? [] : select(section, 'title');
    const highlights = isBoxed ? [] : select(section, 'excerpt/highlight/text');
    return [
        ...titles.flatMap(paragraphsOf).map((title) => title.replace(/^[\d.]+ /, '')),
        ...[...highlights, ...select(section, 'text')].flatMap(paragraphsOf),
    ];
}

export function sectionsOf(body: XmlElement): Sections {
    const sections: Sections = { uses: [], precautions: [], sideEffects: [], interactions: [] };

    function gather(parent: XmlElement, around?: SectionName): void {
        for (const section of select(parent, 'component/section')) {
            const code = attributeAt(section, 'code', 'code');
            if (LEFT_OUT.includes(code)) continue;
            // Older labels keep their interactions among the precautions, with only a title to tell.
            const isTitled = around && /^drug interactions:?$/i.test(textAt(section, 'title'));
            const name = isTitled ? 'interactions' : (SHOWN_UNDER[code] ?? around);
            if (name) sections[name].push(...ownParagraphs(section, name, name !== around));
            gather(section, name);
        }
    }
    gather(body);
    return sections;
}
