/** The access token, which lives only in memory. Requests and the socket share one renewal. */
export interface AccessTokens {
    current: () => Promise<string>;
    /** The server has refused this token, so `current` has to fetch another. */
    expire: (refused: string) => void;
    replace: (newer: string) => void;
}

export function createAccessTokens(renew: () => Promise<string>, token?: string): AccessTokens {
    let renewal: Promise<string> | undefined;
    return {
        current: async () => {
            token ??= await (renewal ??= renew().finally(() => (renewal = undefined)));
            return token;
        },
        expire: (refused) => {
            if (token === refused) token = undefined;
        },
        replace: (newer) => void (token = newer),
    };
}
