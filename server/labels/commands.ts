import { statSync } from 'node:fs';

import type { Command } from 'commander';

import type { DataContext } from 'server/context';

import { importPhotos } from './import/importPhotos';
import { importSpl } from './import/importSpl';
import type { Outcome } from './import/outcome';

const PROGRESS_EVERY = 100;

async function report(
    what: string,
    folder: string,
    outcomes: AsyncIterable<Outcome>,
): Promise<void> {
    if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
        throw new Error(`${folder} is not a folder.`);
    }
    console.log(`Reading ${what} from ${folder}`);
    let [imported, skipped] = [0, 0];
    for await (const { source, problem, note } of outcomes) {
        if (problem) skipped += 1;
        else imported += 1;
        if (problem) console.error(`Skipped ${source}: ${problem}`);
        if (note) console.log(`${source}: ${note}`);
        if ((imported + skipped) % PROGRESS_EVERY === 0) console.log(`${imported + skipped} read…`);
    }
    if (!imported) throw new Error(`No ${what} were imported from ${folder}.`);
    console.log(`Done. Imported: ${imported}. Skipped: ${skipped}.`);
}

export function labelCommands(program: Command, { database }: DataContext): void {
    const labels = program.command('labels').description('add official leaflets and pill photos');
    labels
        .command('import')
        .description('import unzipped DailyMed SPL documents, with their pack pictures')
        .argument('<folder>', 'searched with all the folders inside it')
        .action((folder: string) => report('labels', folder, importSpl(database, folder)));
    labels
        .command('photos')
        .description('import the pill photos that an index.csv lists')
        .argument('<folder>', 'holds index.csv and the photos')
        .action((folder: string) => report('photos', folder, importPhotos(database, folder)));
}
