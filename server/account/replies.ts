import { z } from 'zod';

import type { SignIn, User } from 'domain/account/user';

export const userReply = z.object({
    id: z.uuid(),
    role: z.enum(['patient', 'professional']),
    email: z.string(),
    displayName: z.string(),
    createdAt: z.iso.datetime(),
    careCode: z.string().optional(),
}) satisfies z.ZodType<User>;

export const signInReply = z.object({
    accessToken: z.string(),
    refreshToken: z.string().optional(),
    user: userReply,
    clinic: z.object({ emergencyNumber: z.string(), phone: z.string().optional() }),
}) satisfies z.ZodType<SignIn>;

/** The same for every address. */
export const MAIL_SENT = { message: 'We have sent an e-mail to that address.' };

export const mailSentReply = z.object({ message: z.string() });
