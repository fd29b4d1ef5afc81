import type { Static } from 'typebox';

import type { BuildingSchema } from '../api/building-schema.ts';

export type Building = Static<typeof BuildingSchema>;
