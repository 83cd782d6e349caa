import type { Flag, Instant } from '../database/columns';

export interface WalletTables {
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
