import published from '../../../docs/openapi.json';
import { describeApi } from '../describeApi';

test('docs/openapi.json is current; `npm run docs:api` rewrites it', async () => {
    expect(published).toEqual(JSON.parse(await describeApi()));
});
