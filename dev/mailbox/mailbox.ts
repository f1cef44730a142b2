import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import type { Mail } from '@sis/server/mail/mailer';
import { type Headers, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports.ts';

export interface ReceivedMail extends Mail {
  headers: Headers;
  receivedAt: Date;
  /** The first link in the text. */
  link: string | undefined;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. A mail is listed after `onMail` has finished with it. */
  mails: readonly ReceivedMail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps mail in memory and forwards none. */
export async function startMailbox(
  onMail?: (mail: ReceivedMail) => Promise<void>,
): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];

  async function receiveMail(stream: Readable, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '', html, headers } = await simpleParser(stream);
    const mail = {
      to: envelope.rcptTo.map(({ address }) => address).join(', '),
      subject,
      text,
      html: html || '',
      headers,
      receivedAt: new Date(),
      link: /https?:\/\/\S+/.exec(text)?.[0],
    };
    await onMail?.(mail);
    mails.push(mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, session, callback): void {
      receiveMail(stream, session).then(() => callback(), callback);
    },
  });
  const socket = server.listen(0, LOOPBACK_HOST);
  await once(socket, 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(socket.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
