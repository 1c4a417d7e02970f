import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const PORTAL = join(__dirname, '../dist');

// Brotli's best level takes seconds, so it runs once here and the server sends the result.
for (const name of readdirSync(PORTAL, { recursive: true, encoding: 'utf8' })) {
    const file = join(PORTAL, name);
    if (/\.(js|ttf|wasm)$/.test(name) && statSync(file).isFile())
        writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
}
