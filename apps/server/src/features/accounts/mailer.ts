import { createTransport } from 'nodemailer';
import type { Settings } from '../../settings';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  return createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
}
