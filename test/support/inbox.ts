import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { Mail } from 'server/mailer';

function parseMail(to: string, raw: string): Mail {
    const [head = '', ...rest] = raw.replaceAll('\r\n', '\n').split('\n\n');
    let text = rest.join('\n\n');
    if (head.includes('Encoding: base64')) text = Buffer.from(text, 'base64').toString();
    if (head.includes('Encoding: quoted-printable')) {
        text = decodeURIComponent(
            text.replaceAll('=\n', '').replaceAll('%', '%25').replaceAll('=', '%'),
        );
    }
    return { to, subject: /^Subject: (.*)$/m.exec(head)?.[1] ?? '', text };
}

/** A real SMTP server that keeps what it is sent. */
export async function startInbox(port = 0) {
    const mails: Mail[] = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, { envelope }, done) =>
            void readText(stream).then((raw) => {
                mails.push(...envelope.rcptTo.map(({ address }) => parseMail(address, raw)));
                done();
            }),
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    return {
        url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        mails,
        stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
    };
}

/** The six-digit code in the latest mail to an address. */
export function mailedCode({ mails }: { mails: Mail[] }, email: string): string | undefined {
    return mails.findLast(({ to }) => to === email)?.text.match(/code=(\d{6})/)?.[1];
}
