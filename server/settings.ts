import { existsSync } from 'node:fs';

import { z } from 'zod';

export interface Settings {
    /** Where people open the portal. Mailed links lead there, and only it may call from a browser. */
    publicUrl: string;
    emergencyNumber: string;
    /** The number on which patients reach their care team. */
    clinicPhone?: string;
    /** The Apple team's id and the app's, joined by a dot. */
    iosApp?: string;
    /** The app's id, and the SHA-256 fingerprint of each certificate that signs it. */
    androidApp?: string;
    /** The built portal. Without it only the API is served. */
    portalDirectory?: string;
    /** The addresses of the proxies whose `X-Forwarded-For` is believed, separated by commas. */
    trustProxy?: string;
    /** Without it nothing is logged. */
    logLevel?: string;
}

const address = (scheme: RegExp, example: string) =>
    z
        .string()
        .refine((url) => scheme.test(url) && URL.canParse(url), `should look like ${example}`);

const PHONE_NUMBER = /^\+?[\d ().\-/]{2,24}$/;

const PORT = 'should be a number from 0 to 65535';

export const databaseVariables = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'should start with postgres://'),
});

export const serverVariables = databaseVariables.extend({
    SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.org'),
    MAIL_FROM: z.string().includes('@', 'should be an e-mail address'),
    PUBLIC_URL: address(/^https?:\/\/[^/]+\/?$/, 'https://mendbeat.example.org'),
    EMERGENCY_NUMBER: z.string().regex(PHONE_NUMBER, 'should be a number such as 112'),
    CLINIC_PHONE: z
        .string()
        .regex(PHONE_NUMBER, 'should be a number such as +44 20 7946 0123')
        .optional(),
    IOS_APP: z
        .string()
        .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'should look like ABCDE12345.app.mendbeat')
        .optional(),
    ANDROID_APP: z
        .string()
        .regex(
            /^[\w.]+(\s+([A-F\d]{2}:){31}[A-F\d]{2})+$/,
            'should be the app’s id, a space and its SHA-256 fingerprint',
        )
        .optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z
        .enum(['info', 'warn', 'error', 'silent'], 'should be info, warn, error or silent')
        .default('info'),
});

/** Reads the environment, and `.env` for what that leaves unset. Names all that is wrong at once. */
export function readEnvironment<Variables>(variables: z.ZodType<Variables>): Variables {
    if (existsSync('.env')) process.loadEnvFile();
    const given = Object.fromEntries(
        Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
    );
    const result = variables.safeParse(given);
    if (result.success) return result.data;

    const faults = result.error.issues.map(({ path, message }) => {
        const name = String(path[0]);
        return `${name} ${given[name] ? message : 'is not set'}`;
    });
    throw new Error(`${faults.join('; ')}. See .env.sample.`);
}
