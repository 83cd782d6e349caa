export type PharmacyTables = Record<never, never>;
