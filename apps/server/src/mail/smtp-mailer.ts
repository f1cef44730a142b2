import type { Transporter } from 'nodemailer';
import type { Mailer } from './mailer.ts';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  let transport: Transporter | undefined;
  return {
    async sendMail({ to, ...content }): Promise<void> {
      // Imported on demand, so that only a process that sends mail holds the library.
      const { createTransport } = await import('nodemailer');
      transport ??= createTransport(smtpUrl);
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
