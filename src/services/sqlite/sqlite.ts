export type SqlValue = string | number | null;

export type RunSql = <Row>(statement: string, values?: SqlValue[]) => Promise<Row[]>;

/** One connection. It takes one call at a time. */
export interface Sqlite {
    /** Several statements at once, without values or results. */
    script: (statements: string) => Promise<void>;
    run: RunSql;
    close: () => Promise<void>;
}

export interface SqliteFiles {
    open: (name: string) => Promise<Sqlite>;
    erase: (name: string) => Promise<void>;
}
