import { createTransport } from 'nodemailer';

import { SECOND } from 'domain/time/units';

import { invalid, Refusal } from './http/refusal';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    send: (mail: Mail) => Promise<void>;
}

const PATIENCE = 8 * SECOND;

function refusalFor(cause: { command?: string; responseCode?: number }): Refusal {
    return cause.command === 'RCPT TO' && (cause.responseCode ?? 0) >= 550
        ? invalid('email', 'E-mail cannot be delivered to this address. Check its spelling')
        : new Refusal(503, 'We could not send the e-mail. Try again in a few minutes.', { cause });
}

export function smtpMailer(url: string, from: string): Mailer {
    const transport = createTransport({
        url,
        connectionTimeout: PATIENCE,
        greetingTimeout: PATIENCE,
        socketTimeout: PATIENCE,
    });
    return {
        send: async (mail) => {
            await transport.sendMail({ ...mail, from }).catch((error: object) => {
                throw refusalFor(error);
            });
        },
    };
}
