function reasonFor(error: NodeJS.ErrnoException): string {
    if (error.cause) return reasonFor(error.cause as Error);
    return error.code === 'ECONNREFUSED' || error.code === 'ENOTFOUND'
        ? 'PostgreSQL does not answer at DATABASE_URL.'
        : error.message;
}

/** Runs an entry point. If it fails, the process ends with one sentence that says why. */
export function runProgram(main: () => Promise<void>): void {
    main().catch((error: Error) => {
        console.error(reasonFor(error));
        process.exit(1);
    });
}
