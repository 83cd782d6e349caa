import type { Flag, Instant } from '../database/columns';
import type { FamilyTables } from '../family/tables';

export interface WalletTables extends FamilyTables {
  paymentMethods: {
    id: string;
    memberId: string;
    /** What the payment processor knows the card by. */
    providerRef: string;
    brand: string;
    last4: string;
    expMonth: number;
    expYear: number;
    /** From `sealCardNumber`. */
    sealedNumber: string;
    isDefault: Flag;
    createdAt: Instant;
  };
}
