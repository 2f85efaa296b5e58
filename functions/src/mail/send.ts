import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/errors';
import { APP_URL, MAIL_FROM, SMTP_URL } from '../lib/settings';
import { layOut } from './layout';
import type { Message } from './message';

/** The options of any callable that sends mail. */
export const SENDS_MAIL = { secrets: [SMTP_URL] };

/** Someone is waiting, and nodemailer would otherwise give a dead server two minutes. */
const PATIENCE = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 30_000 };

/** The address of a screen, such as `lessons/abc`. */
export const appLink = (path: string) => `${APP_URL.value().replace(/\/$/, '')}/${path}`;
export const lessonLink = ({ id }: { id: string }) => appLink(`lessons/${id}`);

/** For mail that follows from another action, which must not fail with it. Says whether it went. */
export async function trySendMail(message: Message): Promise<boolean> {
  const { to, replyTo, subject, attachments } = message;
  try {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: SMTP_URL.value(), ...PATIENCE }).sendMail({
      from: MAIL_FROM.value(),
      to,
      replyTo: replyTo ?? undefined,
      subject,
      attachments,
      ...layOut(message),
    });
    return true;
  } catch (error) {
    logger.error('An e-mail could not be sent.', error);
    return false;
  }
}

/** For mail that is the whole point of the action. */
export async function sendMail(message: Message): Promise<void> {
  if (!(await trySendMail(message))) throw new AppError('mailFailed');
}
