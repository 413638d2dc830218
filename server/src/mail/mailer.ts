import {createTransport} from 'nodemailer';
import {isLoopbackHost, type Settings} from '../settings';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so names and titles need no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export const createSmtpMailer = ({SMTP_URL, MAIL_FROM}: Settings): Mailer => {
  const isLoopback = isLoopbackHost(new URL(SMTP_URL).hostname);
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async mail => {
      await transport.sendMail({...mail, from: MAIL_FROM});
    },
  };
};
