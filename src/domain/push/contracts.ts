import { z } from 'zod';

import { doneSchema } from '../shared/contracts';
import { endpoint } from '../shared/endpoint';

/** `local` is the open app, which polls with a random token of its own making. The others go to the push gateway. */
const pushPlatformSchema = z.enum(['ios', 'android', 'local']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

const tokenInput = z.string().min(1).max(1000);

/** A lock screen shows these, so they never name a drug, a person or a status. */
export const PUSH_WORDING = {
  title: 'MailRx',
  body: 'An order has an update.',
} as const;

/** Also the `data` of a notification from the gateway. */
export const pushMessageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  profileId: z.string().describe('Whose order it is.'),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const registerPushToken = endpoint({
  method: 'PUT',
  path: '/push/token',
  summary:
    "Send this member's order updates to this device, until they sign out on it",
  access: 'signed-in',
  body: z.object({ token: tokenInput, platform: pushPlatformSchema }),
  reply: doneSchema,
});

export const MOST_POLLED_MESSAGES = 50;

/** Send it as a background request, or polling keeps the sign-in alive. */
export const pollPushMessages = endpoint({
  method: 'POST',
  path: '/push/poll',
  summary:
    'Messages for a local token, oldest first. Each comes again until its id is sent in `received`',
  access: 'signed-in',
  body: z.object({
    token: tokenInput,
    received: z.array(z.uuid()).max(MOST_POLLED_MESSAGES).default([]),
  }),
  reply: z.object({ messages: z.array(pushMessageSchema) }),
});
