import { i18n } from 'src/locales/i18n';

import { type Content, html } from './html';
import { STYLE_SHEET } from './styleSheet';

/** A page of HTML that needs nothing from outside itself. `styles` add to the common sheet. */
export function printedPage(title: string, body: Content, styles?: Content): string {
    return html`<!doctype html>
        <html lang="${i18n.language}">
            <head>
                <meta charset="utf-8" />
                <title>${title}</title>
                ${STYLE_SHEET} ${styles}
            </head>
            <body>
                ${body}
            </body>
        </html>`.markup;
}
