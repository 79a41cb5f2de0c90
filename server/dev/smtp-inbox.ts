import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  /** While false, the inbox refuses connections with a temporary error. */
  isAvailable: boolean;
  stop(): Promise<void>;
}

export async function startSmtpInbox(onMail?: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      const refusal = Object.assign(new Error('inbox is unavailable'), { responseCode: 421 });
      callback(inbox.isAvailable ? undefined : refusal);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
        inbox.mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const inbox: SmtpInbox = {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails: [],
    isAvailable: true,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}
