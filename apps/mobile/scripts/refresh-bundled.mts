import path from 'node:path';
import { parseArgs } from 'node:util';

import { getAcademicYear } from '@campus/domain/calendar/term';
import { toLocalDate } from '@campus/domain/time';

import { refreshBundledContent } from './bundled-content.mts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'academic-year': { type: 'string' } },
});
const [apiUrl] = positionals;

if (apiUrl) {
  const academicYear = Number(values['academic-year'] ?? getAcademicYear(toLocalDate(Date.now())));
  const outputDirectory = path.resolve(import.meta.dirname, '../assets/bundled');
  await refreshBundledContent({ apiUrl, academicYear, outputDirectory });
  console.log(`Wrote the ${academicYear} calendar and the bus schedule to ${outputDirectory}.`);
} else {
  console.error('Usage: npm run refresh:bundled -- <server address> [--academic-year <year>]');
  process.exitCode = 1;
}
