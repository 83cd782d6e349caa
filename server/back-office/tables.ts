export type BackOfficeTables = Record<never, never>;
