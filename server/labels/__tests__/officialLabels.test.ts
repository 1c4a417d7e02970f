import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findInteractions } from 'domain/labels/interactions';
import { findMention } from 'domain/labels/mentions';
import { wordsOf } from 'domain/labels/words';
import { allOutcomes } from 'test/support/labelFiles';
import { startTestServer } from 'test/support/server';

import { bundled } from '../bundled/bundled';
import { importPhotos } from '../import/importPhotos';
import { importSpl } from '../import/importSpl';
import { readSplDocument } from '../import/splDocument';
import { readImported } from '../imported/readImported';
import { withPictures } from '../pictures';
import { NOT_WARNINGS } from './notWarnings';

const ROOT = join(process.env.REFERENCE_DATA ?? '', 'labels');

const textsIn = (folder: string, ending: string) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(ending))
        .map((name) => readFileSync(join(ROOT, folder, name), 'utf8'));

const WARNING_FIELDS =
    /^(drug_interactions|contraindications|boxed_warning|warnings|warnings_and_cautions|ask_doctor.*)$/;

/** Each official label at hand that has a bundled one, with the passages in which it warns. */
function officialLabels() {
    const fromJson = textsIn('openfda', '.json').map((text) => {
        const {
            results: [response] = [],
            sections = response,
            openfda_meta: meta = response.openfda,
        } = JSON.parse(text);
        const passages = Object.keys(sections)
            .filter((name) => WARNING_FIELDS.test(name))
            .flatMap((name) => sections[name]);
        return { name: meta.generic_name[0], setId: meta.spl_set_id[0], passages };
    });
    const fromSpl = textsIn('spl', '.xml')
        .map(readSplDocument)
        .map(({ setId, facts, sections }) => ({
            name: facts.substances[0].name,
            setId,
            passages: [...sections.interactions, ...sections.precautions],
        }));
    return [...fromJson, ...fromSpl].flatMap((official) =>
        bundled
            .read(official.name)
            .found.flatMap(({ labelSetId }) => bundled.find(labelSetId) ?? [])
            .map((label) => ({ ...official, label })),
    );
}

(process.env.REFERENCE_DATA ? describe : describe.skip)('against real official labels', () => {
    test('every pair of bundled medicines that they warn of has a chip', () => {
        const warned = officialLabels().flatMap(({ label, passages }) => {
            const official = { ...label, sections: { ...label.sections, interactions: passages } };
            return bundled.labels
                .filter((other) => findMention(official, other))
                .map((other) => [label, other]);
        });
        const silent = warned
            .filter((pair) => !findInteractions(pair).length)
            .map((pair) => pair.map(({ labelSetId }) => labelSetId).join(' + '));
        const explained = NOT_WARNINGS.flatMap(([label, others]) =>
            others.map((other) => `${label} + ${other}`),
        );

        expect(warned.length).toBeGreaterThan(1000);
        expect([...new Set(silent)].sort()).toEqual(explained.sort());
    });

    test('every set id on record is that of the same medicine’s label', () => {
        const real = officialLabels().map(({ label, setId }) => `${label.labelSetId} ${setId}`);
        const recorded = bundled.labels.flatMap(({ labelSetId }) => {
            const { source } = JSON.parse(
                readFileSync(join(__dirname, `../data/${labelSetId}.json`), 'utf8'),
            );
            return source ? `${labelSetId} ${source.setId}` : [];
        });
        expect(recorded.length).toBeGreaterThan(50);
        expect(real).toEqual(expect.arrayContaining(recorded));
    });

    test('no summary shares eight words in a row with its source', () => {
        const copied = officialLabels().flatMap(({ label, passages }) => {
            const source = wordsOf(passages.join(' ')).join(' ');
            const ours = wordsOf(Object.values(label.sections).flat().join(' '));
            return ours
                .slice(7)
                .map((_, at) => ours.slice(at, at + 8).join(' '))
                .filter((run) => source.includes(run));
        });
        expect(copied).toEqual([]);
    });

    test('all the documents import with readable sections, and every photo finds a label', async () => {
        const { database, stop } = await startTestServer();
        try {
            const outcomes = [
                ...(await allOutcomes(importSpl(database, join(ROOT, 'spl')))),
                ...(await allOutcomes(importPhotos(database, join(ROOT, 'photos')))),
            ];
            expect(outcomes.flatMap(({ problem }) => problem ?? [])).toEqual(['unzip it first']);

            const setIds = textsIn('spl', '.xml').map((xml) => readSplDocument(xml).setId);
            const labels = await withPictures(database, await readImported(database, setIds));
            expect(labels).toHaveLength(setIds.length);
            for (const { sections } of labels) {
                expect(Math.min(sections.uses.length, sections.precautions.length)).toBeGreaterThan(
                    0,
                );
                expect(Object.values(sections).flat().join('\n')).not.toMatch(
                    /<\/|&#?\w+;|\[see|\(\)| {2}/i,
                );
            }
            const viagra = labels.find(({ title }) => title === 'Viagra');
            expect(viagra.pictures.filter(({ kind }) => kind === 'pack')).toHaveLength(3);

            const shown = (await withPictures(database, bundled.labels)).flatMap(
                ({ pictures }) => pictures,
            );
            expect(shown.filter(({ kind }) => kind === 'pill')).toHaveLength(
                readdirSync(join(ROOT, 'photos/300')).length,
            );
        } finally {
            await stop();
        }
    });
});
