import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail({ to, ...content }): Promise<void> {
      await transport.sendMail({
        ...content,
        from,
        // Nodemailer would parse a string as a list of recipients.
        to: { name: '', address: to },
        // Suppresses out-of-office replies (RFC 3834).
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
