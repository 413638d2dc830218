export type ClassTables = Record<never, never>;
