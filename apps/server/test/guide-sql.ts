import { readFile } from 'node:fs/promises';

export function readGuide(fileName: string): Promise<string> {
  return readFile(new URL(`../../../docs/${fileName}`, import.meta.url), 'utf8');
}

/** Returns the first SQL block under `heading` in the Markdown text `guide`. */
export function getGuideSql(guide: string, heading: string): string {
  const section = guide.split(/^#+ /m).find((text) => text.startsWith(`${heading}\n`));
  const statements = section?.match(/```sql\n([^`]+)```/)?.[1];
  if (!statements) throw new Error(`The guide has no SQL under the heading "${heading}".`);
  return statements;
}
