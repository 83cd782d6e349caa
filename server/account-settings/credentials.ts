import type { FastifyBaseLogger } from 'fastify';

import type { Tokens } from '@/domain/accounts/contracts';
import { MINUTE_MS } from '@/domain/shared/calendar';

import {
  lockCredentials,
  signOutEverywhere,
  startSession,
} from '../accounts/sessions';
import { audit } from '../audit/audit-log';
import type { Db } from '../database/engine';
import { fieldProblem, type Problem } from '../http/problem';
import { sendInBackground } from '../mail/mailer';
import { hashPassword, passwordMatches } from '../security/passwords';
import { refuseIfLimited, settleAttempt } from '../security/throttle';
import type { Services } from '../services';

interface SignInDetails {
  username: string | null;
  email: string | null;
  passwordHash: string | null;
}

export const signInDetailsOf = (
  db: Db,
  memberId: string,
): Promise<SignInDetails> =>
  db
    .selectFrom('members')
    .select(['username', 'email', 'passwordHash'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();

// Not 401, which would make the app end a sign-in that is still good.
const wrongPassword = (): Problem =>
  fieldProblem(
    400,
    'wrong_password',
    'currentPassword',
    "That isn't your current password.",
  );

async function checkPassword(
  services: Services,
  memberId: string,
  password: string,
): Promise<SignInDetails> {
  const limits = [
    { key: `password:${memberId}`, most: 5, windowMs: 15 * MINUTE_MS },
  ];
  await refuseIfLimited(services.db, services.now(), limits);
  const details = await signInDetailsOf(services.db, memberId);
  const matches = await passwordMatches(details.passwordHash, password);
  await settleAttempt(services, limits, { counted: !matches });
  if (!matches) throw wrongPassword();
  return details;
}

/** Refuses a change whose password was replaced after `checkPassword` accepted it. */
async function lockUnchanged(
  trx: Db,
  memberId: string,
  checked: SignInDetails,
): Promise<void> {
  await lockCredentials(trx, memberId);
  const current = await signInDetailsOf(trx, memberId);
  if (current.passwordHash !== checked.passwordHash) throw wrongPassword();
}

async function cancelResetCodes(trx: Db, memberId: string): Promise<void> {
  await trx
    .deleteFrom('oneTimeCodes')
    .where('memberId', '=', memberId)
    .where('purpose', '=', 'reset')
    .execute();
}

/** Stores the password, ends every sign-in that the old one started, and starts a new one. */
export async function replacePassword(
  trx: Db,
  now: number,
  memberId: string,
  passwordHash: string,
  method: 'password' | 'reset',
): Promise<Tokens> {
  await signOutEverywhere(trx, memberId);
  await cancelResetCodes(trx, memberId);
  await trx
    .updateTable('members')
    .set({ passwordHash })
    .where('id', '=', memberId)
    .execute();
  await audit(trx, {
    at: now,
    action: 'password.changed',
    actor: memberId,
    memberId,
    subject: method,
  });
  return startSession(trx, now, memberId, method);
}

export function warnOfChange(
  { mailer }: Services,
  log: FastifyBaseLogger,
  to: string | null,
  what: 'password' | 'email address',
): void {
  if (!to) return;
  sendInBackground(mailer, log, {
    to,
    subject: `Your MailRx ${what} was changed`,
    text: `The ${what} on your MailRx account was just changed.\n\nIf that was not you, call the number on your ID card now.`,
  });
}

export async function setPassword(
  services: Services,
  log: FastifyBaseLogger,
  memberId: string,
  form: { currentPassword: string; password: string },
): Promise<Tokens> {
  const before = await checkPassword(services, memberId, form.currentPassword);
  const passwordHash = await hashPassword(form.password);
  const tokens = await services.db.transaction().execute(async (trx) => {
    await lockUnchanged(trx, memberId, before);
    return replacePassword(
      trx,
      services.now(),
      memberId,
      passwordHash,
      'password',
    );
  });
  warnOfChange(services, log, before.email, 'password');
  return tokens;
}

export async function setEmail(
  services: Services,
  log: FastifyBaseLogger,
  memberId: string,
  { email, currentPassword }: { email: string; currentPassword: string },
): Promise<void> {
  const before = await checkPassword(services, memberId, currentPassword);
  if (email === before.email) return;
  await services.db.transaction().execute(async (trx) => {
    await lockUnchanged(trx, memberId, before);
    await cancelResetCodes(trx, memberId);
    await trx
      .updateTable('members')
      .set({ email })
      .where('id', '=', memberId)
      .execute();
    await audit(trx, {
      at: services.now(),
      action: 'email.changed',
      actor: memberId,
      memberId,
    });
  });
  warnOfChange(services, log, before.email, 'email address');
}
