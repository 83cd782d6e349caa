import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL)
    return () =>
      Promise.reject(
        Object.assign(new Error('SMTP_URL is not set.'), {
          code: 'SMTP_URL_UNSET',
        }),
      );
  const transport = createTransport(SMTP_URL);
  return async (mail) => {
    await transport.sendMail({ ...mail, from: MAIL_FROM });
  };
}

/** Does not wait, so neither the time a reply takes nor a mail failure shows whether anyone matched. */
export function sendInBackground(
  mailer: Mailer,
  log: FastifyBaseLogger,
  mail: Mail,
): void {
  mailer(mail).catch((err: unknown) =>
    log.error({ err }, 'An email could not be sent'),
  );
}
