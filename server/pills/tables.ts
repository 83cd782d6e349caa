export type PillTables = Record<never, never>;
