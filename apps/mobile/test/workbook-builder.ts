import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Packs the XML of `<row>` and `<si>` elements in Excel's order: the shared strings come last. */
export function packWorkbook(rowsXml: string, sharedStringsXml = ''): Uint8Array {
  return zipSync({
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet xmlns="${NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`,
    ),
    'xl/sharedStrings.xml': strToU8(`<sst xmlns="${NAMESPACE}">${sharedStringsXml}</sst>`),
  });
}

/** Returns an XLSX file of at most 26 columns. An empty string is an absent cell. */
export function buildWorkbook(rows: (string | number)[][]): Uint8Array {
  const sharedStrings: string[] = [];
  function buildCell(value: string | number, reference: string): string {
    if (value === '') return '';
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    sharedStrings.push(`<si><t xml:space="preserve">${escapeXml(value)}</t></si>`);
    return `<c r="${reference}" t="s"><v>${sharedStrings.length - 1}</v></c>`;
  }
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((value, columnIndex) =>
      buildCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return packWorkbook(rowElements.join(''), sharedStrings.join(''));
}
