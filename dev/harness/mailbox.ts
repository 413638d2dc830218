import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {CaughtMail} from '../panel/types';

export interface Mailbox {
  smtpUrl: string;
  listMails(): CaughtMail[];
  /** Removes and returns the oldest mail to `recipient`, waiting until there is one. */
  takeMail(recipient: string): Promise<CaughtMail>;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. Port 0 picks a free port. */
export const startMailbox = async (port = 0): Promise<Mailbox> => {
  let mails: CaughtMail[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, {envelope}, done) => {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        mails.push(
          ...envelope.rcptTo.map(({address}) => ({to: address, subject, text})),
        );
        events.emit('mail');
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  const takeMail = async (recipient: string): Promise<CaughtMail> => {
    const mail = mails.find(({to}) => to === recipient);
    if (!mail) {
      await once(events, 'mail');
      return takeMail(recipient);
    }
    mails = mails.filter(other => other !== mail);
    return mail;
  };

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMails: () => mails,
    takeMail,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};

export const extractLink = ({text, subject}: CaughtMail): URL => {
  const [link] = /https?:\/\/\S+/.exec(text) ?? [];
  if (!link) {
    throw new Error(`The mail with subject "${subject}" contains no link`);
  }
  return new URL(link);
};
