import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type AddressObject } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/mailer.js';

export interface MailCapture {
  smtpUrl: string;
  mails: Mail[];
  stop(): Promise<void>;
}

/** A loopback SMTP server that keeps what it receives. */
export async function startMailCapture(onMail?: (mail: Mail) => void, port = 0): Promise<MailCapture> {
  const mails: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      simpleParser(stream).then(({ to, subject = '', text = '' }) => {
        const mail = { to: (to as AddressObject).text, subject, text };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
