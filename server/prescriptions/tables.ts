export type PrescriptionTables = Record<never, never>;
