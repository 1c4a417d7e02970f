import { SYNC_BATCH } from 'domain/records/sync';
import { DAY, HOUR, MINUTE, SECOND } from 'domain/time/units';

const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
    requestBytes: 64 * KB,
    /** A sync or a `PUT`. A device's fullest batch fits, even at three bytes a character. */
    recordRequestBytes: 4 * MB,
    /** For the whole of a request to arrive, on a weak signal too. */
    requestTime: 3 * MINUTE,
    json: { depth: 32, listLength: 10_000, values: 400_000 },
    changesPerSync: 2 * SYNC_BATCH.changes,
    pullPage: { records: 5000, bytes: 2 * MB },
    listPage: { records: 1000, bytes: 4 * MB },
    /** A rule that looks back reads only the latest so much: a whole plan, or years of real doses. */
    readBytes: 24 * MB,
    careTeam: 50,
    frameBytes: 64 * KB,
    framesPerMinute: 1200,
    /** Sent to a socket and not yet taken by it. */
    unreadSocketBytes: 4 * MB,
    timeToAuthenticate: 10 * SECOND,
    /** For each account, or each network address before sign-in, in each server process. */
    requestsPerMinute: 6000,
} as const;

/** In each server process. A device sends one sync at a time, of at most 2.7 MB. */
export const PER_ACCOUNT = {
    sockets: 100,
    requestsInFlight: 100,
    bytesInFlight: 12 * MB,
    /** Of those in flight, at once. The pool has ten connections. */
    requestsHandled: 3,
} as const;

/** While others are using the process. Beyond its burst, the next request or write waits. */
export const PACE = {
    /** Of an account's request bodies. */
    bytes: { burst: LIMITS.recordRequestBytes, perSecond: 512 * KB },
    /** The records and doses that a folder's writes go through. An everyday sync takes a few dozen. */
    work: { burst: 7500, perSecond: 2500 },
} as const;

/** What one folder may hold. Ten years of real use come to about a tenth of each size. */
export const QUOTA = {
    activeMedicines: 60,
    medicines: 500,
    tasks: 1000,
    /** Medicines, regimens and tasks together. */
    planBytes: 16 * MB,
    bytes: 256 * MB,
    /** Readings, confirmations and the like may pass either size by this share of it. */
    reserve: 0.25,
    /** Unanswered doses and tasks of the last year. Beyond it, a backdated plan generates no more. */
    pastOpenOccurrences: 15_000,
} as const;

/** Counted in PostgreSQL, so that all processes agree. A whole clinic may share one network address. */
export const ATTEMPTS = {
    password: { perAccount: 10, perNetwork: 300, within: 15 * MINUTE },
    mailedCode: { perAccount: 10, perNetwork: 300, within: HOUR },
    careCode: { perAccount: 20, perNetwork: 300, within: HOUR },
    mail: { perAccount: 10, perNetwork: 1000, within: HOUR },
    invitation: { perAccount: 200, perNetwork: 1000, within: HOUR },
} as const;

export const LIFETIMES = {
    accessToken: HOUR,
    /** From its last use. */
    refreshToken: 90 * DAY,
    mailedCode: 30 * MINUTE,
    /** For this long, another code can be asked for without registering again. */
    registration: 7 * DAY,
    invite: 14 * DAY,
    /** How long a professional sees an invitation to a patient that has not been accepted. */
    sentInvitation: 30 * DAY,
    /** After a restore, a patient's device can give back the care team's records for this long. */
    resendAfterRestore: 90 * DAY,
} as const;
