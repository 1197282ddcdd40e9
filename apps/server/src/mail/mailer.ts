import { createTransport } from 'nodemailer';

/** Below the app's request timeout, so that the player learns of a mail outage. */
const SMTP_TIMEOUT_MS = 6_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      await transport.sendMail({
        ...content,
        from: sender,
        to: { name: '', address: recipient },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
