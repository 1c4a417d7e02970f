import { lightColors as colors } from 'designs/colors';

import { html } from './html';

// Nothing relies on a background or a colour, which many printers leave out.
export const STYLE_SHEET = html`<style>
    @page {
        size: A4;
        margin: 15mm;
        @bottom-right {
            content: counter(page) ' / ' counter(pages);
            font: 8pt sans-serif;
        }
    }
    * {
        margin: 0;
        box-sizing: border-box;
    }
    body {
        font:
            10pt/1.4 -apple-system,
            'Segoe UI',
            Inter,
            Roboto,
            Helvetica,
            Arial,
            sans-serif;
        color: ${colors.ink};
        overflow-wrap: anywhere;
    }
    @media screen {
        body {
            max-width: 52rem;
            margin: auto;
            padding: 4%;
            font-size: 1rem;
            background: ${colors.paper};
        }
    }
    @media screen and (max-width: 36rem) {
        table {
            display: block;
            overflow-x: auto;
            overflow-wrap: normal;
            font-size: 0.9rem;
        }
    }
    h1 {
        font-size: 2em;
    }
    h2 {
        margin: 1.4em 0 0.5em;
        border-bottom: 2px solid;
        font-size: 1.35em;
    }
    h2,
    .brand {
        color: ${colors.brand};
    }
    h3 {
        margin: 1em 0 0.3em;
        font-size: 1.1em;
    }
    h2,
    h3,
    h2 + p {
        break-after: avoid;
    }
    figure,
    article,
    tr {
        break-inside: avoid;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
    }
    th,
    td {
        padding: 0.3em 0.8em 0.3em 0;
        border-bottom: 1px solid ${colors.line};
        text-align: left;
        vertical-align: top;
    }
    th,
    .remark {
        color: ${colors.muted};
        font-size: 0.9em;
    }
    .remark {
        white-space: pre-line;
    }
    .boxed {
        margin: 0.6em 0;
        padding: 0.4em 0.7em;
        border: 2px solid;
        font-weight: bold;
    }
    figcaption svg {
        margin-right: 0.4em;
    }
    figure > svg {
        display: block;
        margin-bottom: 0.3em;
        width: 100%;
    }
    figcaption span {
        display: inline-block;
        margin-right: 1.5em;
    }
</style>`;
