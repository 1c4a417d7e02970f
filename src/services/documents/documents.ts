/** A page of HTML, made ready to view, share or print. */
export interface PreparedDocument {
    html: string;
    /** The PDF's address. A browser makes its own when it prints. */
    fileUri?: string;
    /** Opens the phone's share sheet, or the browser's print dialog. */
    shareOrPrint: () => Promise<void>;
}

export interface Documents {
    output: 'sharing' | 'printing';
    /** `name` becomes the file's name, without its ending. */
    prepare: (html: string, name: string) => Promise<PreparedDocument>;
    /** Removes every file that `prepare` has made. */
    erase: () => void;
}
