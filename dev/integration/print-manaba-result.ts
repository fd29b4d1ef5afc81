// Prints, as JSON, what the real client returns for the origin in the first argument.
import { createManabaClient } from '@campus/mobile/src/data/lms/manaba/manaba-client.ts';

import { SAMPLE_CREDENTIALS } from '../mock-manaba/mock-state.ts';

const [, , origin] = process.argv;
if (!origin) throw new Error('Usage: print-manaba-result.ts <origin>');

const origins = { manabaOrigin: origin, idpOrigin: origin };
const client = createManabaClient({ ...origins, fetch, getNow: Date.now });
console.log(JSON.stringify(await client.fetchAssignments(SAMPLE_CREDENTIALS)));
