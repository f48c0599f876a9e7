import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './wait-until';

/** Starts an SMTP server that keeps what it receives. */
export async function startMailbox() {
  const unreadMail = new Map<string, ParsedMail[]>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo)
        unreadMail.set(address, [...(unreadMail.get(address) ?? []), mail]);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  /** Waits for the oldest unread mail to `email`. */
  const readMail = (email: string) => waitUntil(() => unreadMail.get(email)?.shift());

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    readMail,
    async readCode(email: string): Promise<string> {
      const { subject, text = '' } = await readMail(email);
      const [code] = /\b\d{6}\b/.exec(text) ?? [];
      if (!code) throw new Error(`The mail "${subject}" to ${email} has no code`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
