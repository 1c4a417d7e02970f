import type { Documents } from './documents';

const FRAME_ID = 'printed-document';

function erase(): void {
    document.getElementById(FRAME_ID)?.remove();
}

/** Prints from a frame of its own, or the browser would print the portal around the document. */
async function print(html: string): Promise<void> {
    erase();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    await new Promise((loaded) => {
        frame.onload = loaded;
        document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', erase);
    frame.contentWindow?.print();
}

export const platformDocuments: Documents = {
    output: 'printing',
    prepare: (html) => Promise.resolve({ html, shareOrPrint: () => print(html) }),
    erase,
};
