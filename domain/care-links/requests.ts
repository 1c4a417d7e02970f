import { z } from 'zod';

import { typedCode } from 'domain/account/requests';

import { careLinkError } from './errors';

export const CARE_CODE_LENGTH = 8;

const CARE_CODE = careLinkError('careCode', { length: CARE_CODE_LENGTH });

/** Names a professional, to look their name up or to grant them access. */
export const careCodeRequest = z.object({
    careCode: typedCode(CARE_CODE).length(CARE_CODE_LENGTH, CARE_CODE),
});
