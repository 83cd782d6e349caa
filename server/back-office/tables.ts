import type { Instant } from '../database/columns';

export interface BackOfficeTables {
  operatorTokens: { name: string; hash: string; createdAt: Instant };
}
