import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that collects each mail as `{ to, subject, text }`. */
export async function startSmtpListener() {
  const mails = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, accept) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      mails.push({ to: session.envelope.rcptTo[0].address, subject, text });
      accept();
    },
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => listener.close(resolve)),
  };
}
