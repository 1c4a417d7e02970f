import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

import { loggerOptions } from 'server/http/logging';
import { smtpMailer } from 'server/mailer';

/** What sending throws when the mail server gives this reply to the recipient. */
async function failureAfter(responseCode, text) {
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: (_address, _session, done) =>
            done(Object.assign(new Error(text), { responseCode })),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const mailer = smtpMailer(
        `smtp://127.0.0.1:${smtp.server.address().port}`,
        'clinic@example.org',
    );
    const failure = await mailer
        .send({ to: 'ana@example.org', subject: '', text: '' })
        .catch((error) => error);
    await new Promise((resolve) => smtp.close(resolve));
    return failure;
}

test.each([
    [554, '5.7.1 <ana@example.org>: Relay access denied', 503],
    [550, 'relay not permitted', 503],
    [550, '5.7.1 Service unavailable; client host blocked', 503],
    [554, 'Service unavailable; client host blocked', 503],
    [550, 'Relaying denied for unknown host', 503],
    [553, '5.1.8 Sender address rejected: Domain not found', 503],
    [450, '4.1.1 Recipient address rejected: unverified address', 503],
    [550, '5.1.1 <ana@example.org>: Recipient address rejected: User unknown', 422],
    [550, 'Requested action not taken: mailbox unavailable', 422],
    [550, 'Unknown user', 422],
    [550, 'No such user here', 422],
])('the reply %i %s is a %i', async (code, text, status) => {
    expect((await failureAfter(code, text)).status).toBe(status);
});

test('the log has the mail server’s code, and not the address', async () => {
    const failure = await failureAfter(554, '5.7.1 <ana@example.org>: Relay access denied');
    const logged = loggerOptions().serializers.err(failure);
    expect(logged.message).toBe('EENVELOPE < 554');
    expect(JSON.stringify(logged)).not.toContain('ana@');
});
