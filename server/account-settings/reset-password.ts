import type { FastifyRequest } from 'fastify';

import type { Tokens } from '@/domain/accounts/contracts';
import { DAY_MS, HOUR_MS } from '@/domain/shared/calendar';

import { issueCode, redeemCode, wrongCode } from '../accounts/one-time-codes';
import { lockCredentials } from '../accounts/sessions';
import type { Db } from '../database/engine';
import { sendInBackground } from '../mail/mailer';
import { hashPassword } from '../security/passwords';
import { settleAttempt } from '../security/throttle';
import type { Services } from '../services';
import { replacePassword, signInDetailsOf, warnOfChange } from './credentials';

/** Counted by the username as typed, so a limit says nothing of whether it exists. */
function countAttempt(
  services: Services,
  step: 'request' | 'confirm',
  username: string,
  ip: string,
): Promise<void> {
  const hourly = step === 'request' ? 5 : 10;
  const limits = [
    { key: `reset:${step}:hour:${username}`, most: hourly, windowMs: HOUR_MS },
    {
      key: `reset:${step}:day:${username}`,
      most: hourly * 3,
      windowMs: DAY_MS,
    },
    { key: `reset:${step}:ip:${ip}`, most: 100, windowMs: HOUR_MS },
  ];
  return settleAttempt(services, limits, { counted: true });
}

async function lockAccount(
  trx: Db,
  username: string,
): Promise<{ memberId: string; email: string | null } | null> {
  const member = await trx
    .selectFrom('members')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirst();
  if (!member) return null;
  await lockCredentials(trx, member.id);
  const { email } = await signInDetailsOf(trx, member.id);
  return { memberId: member.id, email };
}

/** Ends the same way whether or not anyone matched. */
export async function sendResetCode(
  services: Services,
  username: string,
  { ip, log }: FastifyRequest,
): Promise<void> {
  await countAttempt(services, 'request', username, ip);
  const mail = await services.db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, username);
    if (!account?.email) return null;
    const key = { memberId: account.memberId, purpose: 'reset' } as const;
    const code = await issueCode(trx, services.now(), key, 'email');
    return {
      to: account.email,
      subject: 'Your MailRx password reset code',
      text: `Your password reset code is ${code}. It works for 10 minutes.\n\nIf you did not ask for it, your password is unchanged. Share the code with no one.`,
    };
  });
  if (mail) sendInBackground(services.mailer, log, mail);
}

export async function resetPassword(
  services: Services,
  form: { username: string; code: string; password: string },
  { ip, log }: FastifyRequest,
): Promise<Tokens> {
  await countAttempt(services, 'confirm', form.username, ip);
  const passwordHash = await hashPassword(form.password);
  const done = await services.db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, form.username);
    if (!account) return null;
    const { memberId, email } = account;
    const now = services.now();
    if (
      !(await redeemCode(trx, now, { memberId, purpose: 'reset' }, form.code))
    )
      return null;
    const tokens = await replacePassword(
      trx,
      now,
      memberId,
      passwordHash,
      'reset',
    );
    return { email, tokens };
  });
  if (!done) throw wrongCode();
  warnOfChange(services, log, done.email, 'password');
  return done.tokens;
}
