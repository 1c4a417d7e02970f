// Answers once no other worker holds a file of this site. Only a worker can ask for such a lock.

type Entry =
    | { kind: 'directory'; values: () => AsyncIterable<Entry> }
    | { kind: 'file'; createSyncAccessHandle: () => Promise<{ close: () => void }> };

async function lockAndRelease(entry: Entry): Promise<void> {
    if (entry.kind === 'file') (await entry.createSyncAccessHandle()).close();
    else for await (const child of entry.values()) await lockAndRelease(child);
}

function answerWhenFree(triesLeft: number): void {
    const answer = (): void => postMessage('done');
    navigator.storage
        .getDirectory()
        .then((root) => lockAndRelease(root as unknown as Entry))
        .then(answer, () => (triesLeft ? setTimeout(answerWhenFree, 50, triesLeft - 1) : answer()));
}

answerWhenFree(200);

export {};
