import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createQueue } from 'src/utils/queue';

import type { Documents, PreparedDocument } from './documents';

/** In points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

const directory = (): Directory => new Directory(Paths.cache, 'documents');

function erase(): void {
    if (directory().exists) directory().delete();
}

async function printToFile(html: string, name: string): Promise<PreparedDocument> {
    const printed = await printToFileAsync({ html, ...A4 });
    // Unlike the database a PDF is not encrypted, so only the newest is kept.
    erase();
    directory().create();
    const file = new File(directory(), `${name}.pdf`);
    new File(printed.uri).move(file);
    return { html, fileUri: file.uri, shareOrPrint: () => shareAsync(file.uri, PDF) };
}

/** In turn, so that a slow earlier document cannot erase a later one. */
const inTurn = createQueue();

export const platformDocuments: Documents = {
    output: 'sharing',
    prepare: (html, name) => inTurn(() => printToFile(html, name)),
    erase,
};
