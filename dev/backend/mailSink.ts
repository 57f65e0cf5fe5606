import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

export interface MailSink {
  url: string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on a free port that hands each mail to `onMail` and delivers none. */
export async function startMailSink(onMail: (mail: Mail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
        });
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
