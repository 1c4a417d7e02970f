import { z } from 'zod';

import { typedCode } from 'domain/account/requests';
import { instant } from 'domain/input/fields';

import { careLinkError } from './errors';

export const CARE_CODE_LENGTH = 8;

const CARE_CODE = careLinkError('careCode', { length: CARE_CODE_LENGTH });

/** Names a professional, to look their name up or to grant them access. */
export const careCodeRequest = z.object({
    careCode: typedCode(CARE_CODE).length(CARE_CODE_LENGTH, CARE_CODE),
});

export const sentInvitation = z.object({ email: z.string(), sentAt: instant });

export type SentInvitation = z.output<typeof sentInvitation>;
