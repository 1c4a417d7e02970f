import { ZodError } from 'zod';

import { encodeError } from 'domain/input/fieldError';
import { FormatMismatch } from 'domain/records/format';
import { RequestFailure } from 'src/api/requestFailure';
import { OpenInAnotherTab } from 'src/context/account/deviceCopies';
import { i18n, sentence } from 'src/locales/i18n';
import { StorageFailure } from 'src/store/database';

/** Why something failed, in words for the person who tried it. */
export function failureText(error: unknown): string {
    if (error instanceof RequestFailure) {
        if (error.offline) return i18n.t('failure.offline');
        const refused = error.status !== undefined && error.status < 500;
        return refused ? sentence(encodeError(error)) : i18n.t('failure.server');
    }
    if (error instanceof FormatMismatch) return i18n.t('sync:update.toChange');
    if (error instanceof OpenInAnotherTab) return i18n.t('sync:kept.otherTab');
    if (error instanceof ZodError && error.issues[0]) return sentence(error.issues[0].message);
    return i18n.t(error instanceof StorageFailure ? 'failure.storage' : 'failure.unknown');
}
