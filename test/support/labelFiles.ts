import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { Database } from 'server/db/database';
import type { Outcome } from 'server/labels/import/outcome';

export const section = (code: string, title: string, text: string, inner = '') =>
    `<component><section><code code="${code}"/><title>${title}</title><text>${text}</text>${inner}</section></component>`;

const pictureSection = (code: string, file: string) =>
    section(
        code,
        '',
        `<renderMultiMedia referencedObject="${code}"/>`,
        `<component><observationMedia ID="${code}"><value mediaType="image/jpeg"><reference value="${file}"/></value></observationMedia></component>`,
    );

/** A small SPL document of our own making. It shows `chart.jpg` in a study, and `pack` as its pack. */
export function splXml({
    setId = randomUUID() as string,
    version = 1,
    name = 'EXEMPLAR',
    substance = 'EXEMPLARINE HYDROCHLORIDE',
    base = 'EXEMPLARINE',
    milligrams = [10],
    pack = 'pack.jpg',
    sections = section('34067-9', '1 INDICATIONS', 'Treats a made-up complaint.'),
} = {}) {
    const products = milligrams.map(
        (amount) => `<subject><manufacturedProduct><manufacturedProduct>
            <name>${name}</name><formCode displayName="TABLET, FILM COATED"/>
            <asEntityWithGeneric><genericMedicine><name>${base}</name></genericMedicine></asEntityWithGeneric>
            <ingredient classCode="ACTIM">
                <quantity><numerator value="${amount}" unit="mg"/><denominator value="1" unit="1"/></quantity>
                <ingredientSubstance><name>${substance}</name>
                    <activeMoiety><activeMoiety><name>${base}</name></activeMoiety></activeMoiety>
                </ingredientSubstance>
            </ingredient>
            <ingredient classCode="IACT"><ingredientSubstance><name>MAGNESIUM STEARATE</name></ingredientSubstance></ingredient>
        </manufacturedProduct></manufacturedProduct></subject>`,
    );
    return `<?xml version="1.0" encoding="UTF-8"?>
        <document xmlns="urn:hl7-org:v3">
            <code displayName="HUMAN PRESCRIPTION DRUG LABEL"/>
            <setId root="${setId}"/><versionNumber value="${version}"/>
            <author><assignedEntity><representedOrganization><name>Sample Maker &amp; Co</name></representedOrganization></assignedEntity></author>
            <component><structuredBody>
                ${section('48780-1', '', '', products.join(''))}
                ${sections}
                ${pictureSection('34092-7', 'chart.jpg')}
                ${pictureSection('51945-4', pack)}
            </structuredBody></component>
        </document>`;
}

/** Starts as a JPEG does, which is all that the importers look at. */
export const jpegLike = (content: string) => Buffer.from(`\xff\xd8\xff\xe0${content}`, 'latin1');

type Files = Record<string, string | Buffer>;

export async function inFolder<Result>(files: Files, work: (folder: string) => Promise<Result>) {
    const folder = mkdtempSync(join(tmpdir(), 'mendbeat-labels-'));
    try {
        for (const [path, content] of Object.entries(files)) {
            mkdirSync(dirname(join(folder, path)), { recursive: true });
            writeFileSync(join(folder, path), content);
        }
        return await work(folder);
    } finally {
        rmSync(folder, { recursive: true });
    }
}

export async function allOutcomes(outcomes: AsyncIterable<Outcome>) {
    const all = [];
    for await (const outcome of outcomes) all.push(outcome);
    return all;
}

export function importFiles(
    importer: (database: Database, folder: string) => AsyncIterable<Outcome>,
    database: Database,
    files: Files,
) {
    return inFolder(files, (folder) => allOutcomes(importer(database, folder)));
}
