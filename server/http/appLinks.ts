import type { FastifyInstance } from 'fastify';

import type { Settings } from 'server/settings';

const MAILED_PAGES = ['/verify', '/reset-password'];

/** The two files by which iOS and Android learn that mailed links may open the clinic's app. */
export function serveAppLinks(app: FastifyInstance, { iosApp, androidApp }: Settings): void {
    const components = MAILED_PAGES.map((page) => ({ '/': page }));
    const applinks = { details: iosApp ? [{ appIDs: [iosApp], components }] : [] };
    app.get('/.well-known/apple-app-site-association', () => ({ applinks }));

    const [name, ...fingerprints] = androidApp?.split(/\s+/) ?? [];
    const target = {
        namespace: 'android_app',
        package_name: name,
        sha256_cert_fingerprints: fingerprints,
    };
    const statements = name
        ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
        : [];
    app.get('/.well-known/assetlinks.json', () => statements);
}
