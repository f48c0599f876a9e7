import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import type { Config } from '@/server/config';
import { SECOND_MS } from '@/shared/units';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(to: string, content: MailContent): Promise<void>;
  /** Returns at once and logs a failure, for responses that must not reveal whether mail was sent. */
  sendInBackground(to: string, content: MailContent): void;
  /** Waits for the background deliveries. */
  close(): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export function createMailer(config: Config, logger: Logger): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const pendingDeliveries = new Set<Promise<void>>();

  async function send(to: string, content: MailContent) {
    await transport.sendMail({ from: config.MAIL_FROM, to, ...content });
  }

  return {
    send,
    sendInBackground(to, content) {
      const delivery = send(to, content)
        .catch((error: unknown) => logger.error({ error }, 'Mail delivery failed'))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
    },
    async close() {
      await Promise.all(pendingDeliveries);
      transport.close();
    },
  };
}
