import { z } from 'zod';

import {
  newRxInputSchema,
  readNewRxRequests,
} from '@/domain/prescriptions/contracts';

import { savedReply } from '../offline/saved-resource';
import { unansweredKind, type DraftKind } from '../orders/drafts';

export type NewRxAsTyped = z.input<typeof newRxInputSchema>;

export const savedNewRxRequests = savedReply(
  'new-rx-requests',
  readNewRxRequests,
);

export const unansweredNewRx = unansweredKind(
  'unanswered-new-rx',
  newRxInputSchema,
);

/** The form as the member left it. */
export const newRxFormDraft: DraftKind<Record<string, string>> = {
  name: 'new-rx-form',
  schema: z.record(z.string(), z.string()),
};
