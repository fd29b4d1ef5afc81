import { parseArgs } from 'node:util';

import { importCatalogFile, type CatalogImportResult } from '../catalog/import-catalog.ts';
import { formatList } from '../format-list.ts';
import { runCommand } from './run-command.ts';

const USAGE =
  'Usage: npm run import:catalog -- <file> --academic-year <year> [--allow-mass-deletion] [--allow-exam-deletion]';

await runCommand(async (database) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'academic-year': { type: 'string' },
      'allow-mass-deletion': { type: 'boolean' },
      'allow-exam-deletion': { type: 'boolean' },
    },
  });
  const [filePath] = positionals;
  const yearText = values['academic-year'];
  if (!filePath || positionals.length > 1 || !yearText) throw new Error(USAGE);
  if (!/^20\d\d$/.test(yearText)) {
    throw new Error(`Expected a year such as 2026 in --academic-year, received "${yearText}".`);
  }

  const result = await importCatalogFile(database, {
    filePath,
    academicYear: Number(yearText),
    allowMassDeletion: values['allow-mass-deletion'],
    allowExamDeletion: values['allow-exam-deletion'],
  });
  return formatReport(result);
});

function formatReport(result: CatalogImportResult): string {
  const { addedCount, changedCount, removedCount, unchangedCount } = result;
  const lines = [
    `courses: ${addedCount} added, ${changedCount} changed, ${removedCount} removed, ${unchangedCount} unchanged.`,
  ];
  if (result.removedExamCount > 0) {
    lines.push(`exams: ${result.removedExamCount} removed with their courses.`);
  }
  if (result.unknownLabels.length > 0) {
    lines.push(`Unknown schedule tokens, kept as labels: ${formatList(result.unknownLabels)}.`);
  }
  if (result.skippedRowNumbers.length > 0) {
    lines.push(`Skipped rows without a course code: ${formatList(result.skippedRowNumbers)}.`);
  }
  return lines.join('\n');
}
