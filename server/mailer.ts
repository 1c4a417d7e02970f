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

const TIMEOUT = 8 * SECOND;

/**
 * A reply that blames the recipient's address: status 5.1.x but for the two about the sender, or
 * the usual words of a server that gives no status. "Relay access denied" is the clinic's to mend.
 */
const NO_SUCH_ADDRESS =
    /^5\d\d[ -](5\.1\.(?![78]\b)|(?!5\.).*(no such|unrouteable|unknown (user|recipient)|(user|recipient|mailbox) (unknown|unavailable)))/i;

function refusalFor(cause: { command?: string; response?: string }): Refusal {
    return cause.command === 'RCPT TO' && NO_SUCH_ADDRESS.test(cause.response ?? '')
        ? invalid('email', 'E-mail cannot be delivered to this address. Check its spelling')
        : new Refusal(503, 'We could not send the e-mail. Try again in a few minutes.', { cause });
}

export function smtpMailer(url: string, from: string): Mailer {
    const transport = createTransport({
        url,
        connectionTimeout: TIMEOUT,
        greetingTimeout: TIMEOUT,
        socketTimeout: TIMEOUT,
    });
    return {
        send: async (mail) => {
            await transport.sendMail({ ...mail, from }).catch((error: object) => {
                throw refusalFor(error);
            });
        },
    };
}
