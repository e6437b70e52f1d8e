import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Only jobs send mail, so an SMTP outage delays it and fails no request. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async send(mail) {
      // An SMTP error's own message can quote the recipient, and it would be logged and stored with the job.
      await transport
        .sendMail({ ...mail, from: config.MAIL_FROM })
        .catch(({ code, responseCode = '' }) =>
          Promise.reject(new Error(`SMTP_URL refused the mail: ${code} ${responseCode}`)),
        );
    },
  };
}
