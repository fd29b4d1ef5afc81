import Encoding from 'encoding-japanese';
import writeXlsxFile from 'write-excel-file/node';

const DEFAULT_CELLS = {
  code: 'GB40601',
  title: '情報理論',
  credits: '2.0',
  terms: '秋C',
  slots: '火・金3,4',
  instructor: '筑波 太郎',
  remarks: '対面\n専門科目',
  titleEn: 'Information Theory',
};

/** Returns the 18 cells of one row of a KdB export. */
export function buildCatalogRow(overrides: Partial<typeof DEFAULT_CELLS> = {}): string[] {
  const { code, title, credits, terms, slots, instructor, remarks, titleEn } = {
    ...DEFAULT_CELLS,
    ...overrides,
  };
  return [
    code,
    title,
    '1',
    credits,
    '3・4',
    terms,
    slots,
    instructor,
    '授業の概要。',
    remarks,
    '×',
    '',
    '',
    '',
    titleEn,
    'ZZ99999',
    title,
    '2026-04-01 09:00:00',
  ];
}

export function formatCsv(rows: string[][]): string {
  const lines = rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','));
  return `${lines.join('\n')}\n`;
}

/** Encodes `rows` in CP932, as KdB does. */
export function buildCsvFile(rows: string[][]): Buffer {
  const codeUnits = Encoding.stringToCode(formatCsv(rows));
  return Buffer.from(Encoding.convert(codeUnits, { from: 'UNICODE', to: 'SJIS' }));
}

export function buildXlsxFile(rows: (string | number)[][]): Promise<Buffer> {
  return writeXlsxFile(rows).toBuffer();
}
