import { type Content, type Html, html } from './html';

/** A line of lesser weight, or nothing when there is no text. */
export function remark(text: string | false | null | undefined): Content {
    return text && html`<p class="remark">${text}</p>`;
}

/** `columns` gives each heading its share of the width, in per cent. */
export function table(columns: [string, number][], rows: Content[][]): Content {
    const headings = columns.map(([heading, width]) => html`<th width="${width}%">${heading}</th>`);
    const cell = (content: Content): Html => html`<td>${content}</td>`;
    return (
        rows.length > 0 &&
        html`<table>
            <thead>
                <tr>
                    ${headings}
                </tr>
            </thead>
            ${rows.map(
                (cells) =>
                    html`<tr>
                        ${cells.map(cell)}
                    </tr>`,
            )}
        </table>`
    );
}
