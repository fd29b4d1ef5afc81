import { randomBytes } from 'node:crypto';

import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildCourse } from '@campus/domain/test/builders';

import {
  buildCatalogRow,
  buildCsvFile,
  buildXlsxFile,
  formatCsv,
} from '../../test/catalog-files.ts';
import { DEFAULT_HEADER } from './catalog-columns.ts';
import { CatalogImportError } from './catalog-import-error.ts';
import { parseCatalog, type Catalog } from './parse-catalog.ts';

const ROW = buildCatalogRow();
const CSV_TEXT = formatCsv([ROW]);
const EXPECTED_COURSE = buildCourse({ instructor: '筑波 太郎', remarks: '対面\n専門科目' });

function parseRows(rows: string[][]): Promise<Catalog> {
  return parseCatalog(buildCsvFile(rows), 2026);
}

/** Quotes only the cells that contain a line break, so the comma in 火・金3,4 is bare. */
function formatUnquotedCsv(rows: string[][], delimiter: string): string {
  const formatCell = (cell: string) => (cell.includes('\n') ? `"${cell}"` : cell);
  return rows.map((row) => row.map(formatCell).join(delimiter)).join('\r\n');
}

describe('file forms', () => {
  it.each([
    ['CP932 without a header', buildCsvFile([ROW])],
    ['UTF-8', Buffer.from(CSV_TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CSV_TEXT}`)],
    ['CRLF, also inside cells', Buffer.from(CSV_TEXT.replaceAll('\n', '\r\n'))],
    ['no final newline', Buffer.from(CSV_TEXT.trimEnd())],
    ['empty rows', buildCsvFile([[], ROW, ['', '', '']])],
    ['trailing empty columns', buildCsvFile([[...ROW, '', '']])],
    ['spaces around cells', buildCsvFile([ROW.map((cell) => ` ${cell}\u3000`)])],
    ['a title row', buildCsvFile([['2026年度 開設科目'], ROW])],
    ['a title that resembles a code', buildCsvFile([['KdB2026'], DEFAULT_HEADER, ROW])],
    ['a title row of two cells', buildCsvFile([['開設科目', '2026/4/1'], ROW])],
    ['semicolon delimiters', Buffer.from(formatUnquotedCsv([ROW], ';'))],
    ['tab delimiters', Buffer.from(formatUnquotedCsv([ROW], '\t'))],
    ['semicolons between quoted cells', Buffer.from(CSV_TEXT.replaceAll('","', '";"'))],
    [
      'semicolons below a title with commas',
      Buffer.from(formatUnquotedCsv([['KdB, April 1, 2026'], DEFAULT_HEADER, ROW], ';')),
    ],
    ['tabs in UTF-16', Buffer.from(`\uFEFF${formatUnquotedCsv([ROW], '\t')}`, 'utf16le')],
    ['a decimal comma', buildCsvFile([buildCatalogRow({ credits: '2,0' })])],
    ['a lower-case term', buildCsvFile([buildCatalogRow({ terms: '秋c' })])],
    ['another date spelling', buildCsvFile([ROW.with(17, '2026/4/1 9:00')])],
    ['a lower-case, full-width code', buildCsvFile([buildCatalogRow({ code: 'ｇｂ40601' })])],
    ['reordered columns', buildCsvFile([DEFAULT_HEADER.toReversed(), ROW.toReversed()])],
    ['a repeated header and course', buildCsvFile([DEFAULT_HEADER, ROW, DEFAULT_HEADER, ROW])],
    [
      'a category line, a header and a row without a code',
      buildCsvFile([['情報学群'], DEFAULT_HEADER, ROW.with(0, ''), ROW]),
    ],
    [
      'a 教室 column, which is not published',
      buildCsvFile([DEFAULT_HEADER.toSpliced(7, 0, '教室'), ROW.toSpliced(7, 0, '3A204')]),
    ],
  ])('reads CSV with %s', async (_form, file) => {
    expect((await parseCatalog(file, 2026)).courses).toEqual([EXPECTED_COURSE]);
  });

  it('reads XLSX with four preamble rows', async () => {
    const file = await buildXlsxFile([
      ['開設母体', '', '要件'],
      [''],
      [''],
      [''],
      DEFAULT_HEADER,
      ROW,
    ]);
    expect((await parseCatalog(file, 2026)).courses).toEqual([EXPECTED_COURSE]);
  });

  it('reads a numeric XLSX cell as a course code', async () => {
    const file = await buildXlsxFile([DEFAULT_HEADER, [3672002, ...ROW.slice(1)]]);
    expect((await parseCatalog(file, 2026)).courses[0]?.id).toBe('2026:3672002');
  });
});

describe('cells', () => {
  it.each(['?', '—', '-', ''])('reads credits "%s" as unknown', async (credits) => {
    const file = Buffer.from(formatCsv([buildCatalogRow({ credits })]));
    expect((await parseCatalog(file, 2026)).courses[0]?.credits).toBeNull();
  });

  it('reads an empty English title as null', async () => {
    expect((await parseRows([buildCatalogRow({ titleEn: '' })])).courses[0]?.titleEn).toBeNull();
  });

  it('reports an unknown label', async () => {
    const { unknownLabels } = await parseRows([buildCatalogRow({ slots: '集中\n夜間' })]);
    expect(unknownLabels).toEqual(['夜間']);
  });

  it('reports a row without a code', async () => {
    const { skippedRowNumbers } = await parseRows([DEFAULT_HEADER, ROW, ROW.with(0, '')]);
    expect(skippedRowNumbers).toEqual([3]);
  });
});

describe('faults', () => {
  it.each([
    [ROW.slice(0, 9), 'Row 2: expected 18 columns, received 9.'],
    [ROW.toSpliced(7, 0, '3A204'), 'Row 2: expected 18 columns, received 19.'],
    [
      buildCatalogRow({ code: '3.67E+06' }),
      'Row 2: expected 7 letters or digits in 科目番号, received "3.67E+06".',
    ],
    [buildCatalogRow({ title: '' }), 'Row 2: 科目名 of GB40601 is empty.'],
    [
      buildCatalogRow({ credits: '2単位' }),
      'Row 2: expected a number such as 1.5 in 単位数, received "2単位".',
    ],
    [
      buildCatalogRow({ slots: '月1' }),
      'Row 2: 科目番号 GB40601 is in an earlier row with different content.',
    ],
  ])('names the row and the cause (%#)', async (row, message) => {
    await expect(parseRows([ROW, row])).rejects.toThrow(message);
  });

  it('names a column that the header lacks', async () => {
    await expect(parseRows([DEFAULT_HEADER.with(6, '時限'), ROW])).rejects.toThrow(
      'The header row has no 曜時限 column.',
    );
  });

  it.each([
    ['an empty file', ''],
    ['an HTML page', '<html>\n<body>メンテナンス中</body>\n</html>'],
  ])('rejects %s', async (_form, text) => {
    await expect(parseCatalog(Buffer.from(text), 2026)).rejects.toThrow(
      'The file has no course row.',
    );
  });

  it('rejects a CSV file that ends inside a cell', async () => {
    await expect(parseCatalog(Buffer.from(CSV_TEXT.slice(0, -5)), 2026)).rejects.toThrow(
      'not a readable CSV file',
    );
  });

  it('rejects a CSV file whose encoding a control character hides', async () => {
    const file = Buffer.from(formatCsv([buildCatalogRow({ titleEn: 'Information\x1BTheory' })]));
    await expect(parseCatalog(file, 2026)).rejects.toThrow('it contains a control character.');
  });

  it('names a cell that an earlier decoding damaged', async () => {
    const file = Buffer.from(formatCsv([ROW, buildCatalogRow({ title: '情報\uFFFD論' })]));
    await expect(parseCatalog(file, 2026)).rejects.toThrow(
      'Row 2: column 2 has a character that is not text.',
    );
  });

  it('rejects a sheet with a stray cell far outside the table', async () => {
    const sheet = Buffer.from('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    const file = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': sheet }));
    await expect(parseCatalog(file, 2026)).rejects.toThrow(
      'Cell XFD1048576 extends a sheet to over 5000000 cells.',
    );
  });

  it('rejects a truncated XLSX file', async () => {
    const file = await buildXlsxFile([DEFAULT_HEADER, ROW]);
    await expect(parseCatalog(file.subarray(0, 900), 2026)).rejects.toThrow(
      'not a readable XLSX file',
    );
  });

  it('rejects an XLSX file by its declared size, before it is expanded', async () => {
    const file = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(300_000) }));
    const uncompressedSizeOffset = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(200_000_001, uncompressedSizeOffset);
    await expect(parseCatalog(file, 2026)).rejects.toThrow('exceeds 200000000 expanded bytes');
  });
});

describe('any input', () => {
  async function expectCatalogOrNamedError(file: Buffer): Promise<void> {
    const outcome = await parseCatalog(file, 2026).catch((error: unknown) => error);
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(CatalogImportError);
    else expect(outcome).toHaveProperty('courses.0.id');
  }

  function createCorruptFileArbitrary(file: Buffer): fc.Arbitrary<Buffer> {
    const byteEdits = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { maxLength: 4 });
    return byteEdits.map((edits) => {
      const corruptFile = Buffer.from(file);
      for (const [index, byte] of edits) corruptFile[index] = byte;
      return corruptFile;
    });
  }

  it('returns a catalog or a named error for random and corrupt bytes', async () => {
    const files = fc.oneof(
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      createCorruptFileArbitrary(buildCsvFile([DEFAULT_HEADER, ROW])),
      createCorruptFileArbitrary(await buildXlsxFile([DEFAULT_HEADER, ROW])),
    );
    await fc.assert(fc.asyncProperty(files, expectCatalogOrNamedError), { seed: 1, numRuns: 600 });
  });

  it('returns a catalog or a named error for any text in a cell', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'春秋ABC通年月火日・,-0189集中\n ') }),
    );
    const files = fc
      .tuple(fc.nat(17), text)
      .map(([index, cell]) => Buffer.from(formatCsv([ROW.with(index, cell)])));
    await fc.assert(fc.asyncProperty(files, expectCatalogOrNamedError), { seed: 1, numRuns: 1000 });
  });
});
