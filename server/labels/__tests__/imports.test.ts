import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { openCatalogue } from 'domain/labels/catalogue';
import { checkMedicines } from 'domain/labels/checkMedicines';
import { findInteractions } from 'domain/labels/interactions';
import { newPatient, type TestAccount } from 'test/support/accounts';
import { importFiles, inFolder, jpegLike, section, splXml } from 'test/support/labelFiles';
import { startTestServer, type TestServer } from 'test/support/server';

import { importPhotos } from '../import/importPhotos';
import { importSpl } from '../import/importSpl';
import { labelSourceFor } from '../labelSource';
import { pictureFile } from '../pictureFile';
import { storePicture } from '../pictures';

let server: TestServer;
let patient: TestAccount;

beforeAll(async () => {
    server = await startTestServer();
    patient = await newPatient(server);
});
afterAll(() => server.stop());

const label = async (id: string) => (await patient.api.get(`labels/${id}`)).data;
const search = async (q: string) => (await patient.api.get('labels', { params: { q } })).data;
const checkOnServer = async (medicines) =>
    checkMedicines(medicines, await labelSourceFor(server.database, medicines));
const documents = (files) => importFiles(importSpl, server.database, files);
const photos = (files) => importFiles(importPhotos, server.database, files);

describe('with no set-up', () => {
    test('search results are whole labels that can be checked against each other', async () => {
        const [[spray], [viagra]] = [await search('GTN'), await search('viagra')];
        expect(spray).toEqual(await label('nitroglycerin'));
        expect(findInteractions([spray, viagra])).toMatchObject([{ level: 'avoid' }]);
    });

    test('a known medicine without a leaflet brings no lookalike', async () => {
        for (const typed of ['Norvir', 'folic acid']) expect(await search(typed)).toEqual([]);
        expect(await search('Ozempic')).toMatchObject([{ labelSetId: 'semaglutide' }]);
    });

    test('a device’s catalogue is under 100 kB compressed, and checks as the server does', async () => {
        const { data } = await patient.api.get('labels/catalogue?shape=vocabulary');
        expect(gzipSync(JSON.stringify(data)).length).toBeLessThan(100_000);
        const medicines = ['Lotrel', 'Entresto', 'Ibuprofeno Cinfa', 'Ramipril comp', 'Cartia'].map(
            (name) => ({ id: name, name }),
        );
        expect(checkMedicines(medicines, openCatalogue(data))).toEqual(
            await checkOnServer(medicines),
        );
    });

    test('the catalogue’s labels can be checked against each other', async () => {
        const { labels } = (await patient.api.get('labels/catalogue')).data;
        const pair = labels.filter(({ title }) => ['Captopril', 'Losartan'].includes(title));
        expect(findInteractions(pair)).toMatchObject([{ level: 'avoid' }]);
    });

    test('a picture needs a sign-in', async () => {
        const url = server.url + (await label('aspirin')).imageUrls[0];
        expect((await patient.api.get(url)).headers['content-type']).toBe('image/svg+xml');
        expect((await fetch(url)).status).toBe(401);
    });

    test('unknown ids and odd queries get a plain answer', async () => {
        for (const path of ['nothing', randomUUID(), 'pictures/none.jpg', 'pictures/%00']) {
            expect((await patient.api.get(`labels/${path}`)).status).toBe(404);
        }
        expect(await search("%' \0 {} zzzzz")).toEqual([]);
        expect(await search('a'.repeat(201))).toMatchObject({ field: 'q' });
    });
});

describe('importing documents', () => {
    test('a label is found by brand, generic name or with a slip, and serves its pack picture', async () => {
        const setId = randomUUID();
        const files = {
            'a/label.xml': splXml({ setId }),
            'a/pack.jpg': jpegLike('pack'),
            'a/chart.jpg': jpegLike('chart'),
        };
        await documents(files);
        await documents(files);

        for (const typed of ['exem', 'EXEMPLARINE 10 mg', 'exmeplar', 'exemplarine tablets']) {
            expect(await search(typed)).toMatchObject([{ labelSetId: setId, title: 'Exemplar' }]);
        }
        const { pictures } = await label(setId);
        expect(pictures).toMatchObject([{ kind: 'pack', caption: 'Sample Maker & Co' }]);
        const reply = await patient.api.get(server.url + pictures[0].url, {
            responseType: 'arraybuffer',
        });
        expect(reply.data).toEqual(jpegLike('pack'));
    });

    test('an older version never replaces a newer, and a copy without pictures keeps them', async () => {
        const setId = randomUUID();
        const version = (number: number, name: string) =>
            splXml({ setId, version: number, name, base: name });
        await documents({ 'l.xml': version(1, 'FIRSTNAME') });
        await documents({ 'l.xml': version(2, 'SECONDNAME'), 'pack.jpg': jpegLike('second') });
        await documents({ 'l.xml': version(1, 'FIRSTNAME'), 'm.xml': version(2, 'SECONDNAME') });
        expect(await label(setId)).toMatchObject({
            title: 'Secondname',
            pictures: [{ kind: 'pack' }],
        });
        expect(await search('firstname')).toEqual([]);
    });

    test('repackagers’ copies are offered once, after the bundled label', async () => {
        const copy = (milligrams: number[]) =>
            splXml({
                name: 'TELMISARTAN',
                substance: 'TELMISARTAN',
                base: 'TELMISARTAN',
                milligrams,
            });
        await documents({ '1.xml': copy([20]), '2.xml': copy([20, 40]), '3.xml': copy([40]) });
        expect(await search('telmis')).toMatchObject([
            { labelSetId: 'telmisartan' },
            { origin: 'imported', strengths: ['20 mg', '40 mg'] },
        ]);
    });

    test('the server’s own check reads imported text', async () => {
        const setId = randomUUID();
        const sections = section('34073-7', '', 'Avoid use together with warfarin.');
        await documents({ 'l.xml': splXml({ setId, name: 'OTHER', base: 'OTHERINE', sections }) });
        const checks = await checkOnServer([
            { id: 'new', name: 'Other', labelSetId: setId },
            { id: 'old', name: 'Coumadin', labelSetId: null },
        ]);
        expect(checks.get('new').clashes).toMatchObject([
            { level: 'mentioned', other: { id: 'old' } },
        ]);
    });

    test('the command names each bad file and carries on', async () => {
        const files = {
            'cut.xml': splXml().slice(0, 900),
            'page.xml': '<html></html>',
            'no-id.xml': splXml({ setId: '' }),
            'packed.zip': '',
            'good.XML': splXml({ name: 'GOOD', base: 'GOODINE', pack: 'page.xml' }),
        };
        const env = { ...process.env, DATABASE_URL: server.databaseUrl };
        const { stdout, stderr } = await inFolder(files, (folder) =>
            promisify(execFile)('npm', ['run', '-s', 'admin', '--', 'labels', 'import', folder], {
                env,
            }),
        );
        expect(stderr.trim().split('\n').sort()).toEqual([
            'Skipped cut.xml: it is not whole, well-formed XML in UTF-8',
            'Skipped no-id.xml: it has no valid set id and version number',
            'Skipped packed.zip: unzip it first',
            'Skipped page.xml: it is not an SPL document',
        ]);
        expect(stdout).toContain('page.xml: it is not a JPEG or PNG picture');
        expect(stdout).toContain('Imported: 1. Skipped: 4.');
    });
});

describe('importing photos', () => {
    const captions = async (id: string) =>
        (await label(id)).pictures
            .filter(({ kind }) => kind === 'pill')
            .map(({ caption }) => caption);

    test('a photo goes to the label of just its ingredients, once however often it is run', async () => {
        const files = {
            'index.csv': [
                'drug,name,labeler,file',
                'losartan,Losartan Potassium 50 MG Oral Tablet [Cozaar],"Sample, Inc.",a.jpg',
                'esomeprazole,24 HR Esomeprazole 20 MG Oral Capsule,,b.jpg',
                'losartan,Hydrochlorothiazide 25 MG / Losartan Potassium 100 MG Oral Tablet,Sample,c.jpg',
            ].join('\n'),
            'a.jpg': jpegLike('a'),
            'b.jpg': jpegLike('b'),
            'c.jpg': jpegLike('c'),
        };
        await photos(files);
        await photos(files);
        expect(await captions('losartan')).toEqual(['50 mg tablet (Cozaar), Sample, Inc.']);
        expect(await captions('esomeprazole')).toEqual(['20 mg capsule, maker not recorded']);
        expect(await captions('losartan-hydrochlorothiazide')).toEqual([
            '25 mg + 100 mg tablet, Sample',
        ]);
        expect(await captions('omeprazole')).toEqual([]);
        expect(await captions('potassium-chloride')).toEqual([]);
    });

    test('a photo filed before the vocabulary knew its ingredient is still shown', async () => {
        const setId = randomUUID();
        const photo = {
            subject: 'alendronic acid',
            kind: 'pill',
            caption: '70 mg tablet',
        } as const;
        await storePicture(server.database, pictureFile(jpegLike('old'), 'jpg'), photo);
        await documents({
            'l.xml': splXml({
                setId,
                name: 'BONES',
                substance: 'ALENDRONATE SODIUM',
                base: 'ALENDRONIC ACID',
            }),
        });
        expect((await label(setId)).ingredients).toEqual(['alendronate']);
        expect(await captions(setId)).toEqual(['70 mg tablet']);
    });

    test('an index saved from a spreadsheet reads the same', async () => {
        const index =
            '\ufeffPill photos;;\r\n\r\n Name ;LABELER;File\r\nRamipril 2,5 MG Oral Capsule;Sample;300\\r.jpg\r\n;;\r\n';
        expect(await photos({ 'index.csv': index, '300/r.jpg': jpegLike('r') })).toEqual([
            { source: '300\\r.jpg' },
        ]);
        expect(await captions('ramipril')).toEqual(['2.5 mg capsule, Sample']);
    });

    test('bad rows are named, and no file outside the folder is read', async () => {
        const rows = [
            'Digoxin 0.25 MG,S,gone.jpg',
            `Digoxin 0.25 MG,S,${__filename}`,
            'Digoxin,S,d.jpg',
            'Digoxin 0.25 MG,S,',
        ];
        const outcomes = await photos({
            'index.csv': ['name,labeler,file', ...rows].join('\n'),
            'd.jpg': jpegLike('d'),
        });
        expect(outcomes.map(({ problem }) => problem)).toEqual([
            'it is missing',
            'it is outside the folder',
            'its name "Digoxin" gives no clear ingredient and strength',
            'it names no file',
        ]);
        expect(await captions('digoxin')).toEqual([]);
    });

    test('an index without the columns says which it needs', async () => {
        await expect(photos({ 'index.csv': 'a,b\n1,2' })).rejects.toThrow('name, labeler, file');
    });
});
