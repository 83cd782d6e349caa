import { readProfiles } from '@/domain/accounts/contracts';
import { MINUTE_MS } from '@/domain/shared/calendar';

import { savedReply } from './saved-resource';

/** Checked every minute. That finds a revoked grant, and tells the server of activity that made no request. */
export const savedProfiles = {
  ...savedReply('profiles', readProfiles),
  refreshEveryMs: MINUTE_MS,
};
