import { remark } from 'src/components/print/blocks';
import { type Content, type Html, html } from 'src/components/print/html';
import { i18n } from 'src/locales/i18n';

/** The printed summary's own strings. */
export const t = i18n.getFixedT(null, 'folder', 'print');

export function section(title: string, content: Content): Html {
    return html`<section>
        <h2>${title}</h2>
        ${content || remark(t('nothing'))}
    </section>`;
}
