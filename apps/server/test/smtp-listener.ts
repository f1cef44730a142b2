import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on a free loopback port and collects what it receives. */
export async function startSmtpListener() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html, headers }) => {
        mails.push({ to: session.envelope.rcptTo[0].address, subject, text, html, headers });
        callback();
      }, callback);
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${socket.address().port}`,
    mails,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
