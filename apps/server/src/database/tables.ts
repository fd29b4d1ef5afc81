import type { ContentTables } from '../content/content-tables.ts';

export type Tables = ContentTables;
