import type { BusTables } from '../bus/bus-tables.ts';
import type { ContentTables } from '../content/content-tables.ts';

export type Tables = ContentTables & BusTables;
