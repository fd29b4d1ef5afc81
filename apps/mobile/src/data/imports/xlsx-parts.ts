import { Parser } from 'htmlparser2';

// The catalog has 19 columns. Ignoring distant ones bounds the memory of a row.
const MAX_COLUMN_COUNT = 64;
const MAX_ELEMENT_LENGTH = 1_000_000;

const START_TAG_PATTERNS = {
  row: /(?=<(?:\w+:)?row[\s/>])/,
  si: /(?=<(?:\w+:)?si[\s/>])/,
  c: /(?=<(?:\w+:)?c[\s/>])/,
};
const COLUMN_LETTERS_PATTERN = /^[^>]*\sr=["']([A-Z]+)/;
const SHARED_STRING_TYPE_PATTERN = /^[^>]*\st=["']s["']/;

export type ElementSplitter = (xmlChunk: string, isFinal: boolean) => void;

/** Passes the unparsed XML of each `name` element to `onElement` as the chunks arrive. */
export function createElementSplitter(
  name: 'row' | 'si',
  onElement: (xml: string) => void,
): ElementSplitter {
  const pattern = START_TAG_PATTERNS[name];
  let pendingXml = '';
  return (xmlChunk, isFinal) => {
    const fragments = (pendingXml + xmlChunk).split(pattern);
    pendingXml = isFinal ? '' : (fragments.pop() ?? '');
    if (pendingXml.length > MAX_ELEMENT_LENGTH) {
      throw new Error(`a <${name}> element exceeds ${MAX_ELEMENT_LENGTH} characters`);
    }
    fragments.filter((fragment) => pattern.test(fragment)).forEach(onElement);
  };
}

/** Returns the zero-based index of a column such as `AB`. */
function getColumnIndex(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber - 1;
}

/** Returns the XML of each cell by column index. An absent cell is a hole. */
export function splitCells(rowXml: string): (string | undefined)[] {
  const cells: (string | undefined)[] = [];
  for (const cellXml of rowXml.split(START_TAG_PATTERNS.c).slice(1)) {
    const letters = COLUMN_LETTERS_PATTERN.exec(cellXml)?.[1];
    const columnIndex = letters === undefined ? cells.length : getColumnIndex(letters);
    if (columnIndex >= MAX_COLUMN_COUNT) break;
    cells[columnIndex] = cellXml;
  }
  return cells;
}

/** OOXML writes a control character, such as a carriage return, as `_x000D_`. */
function decodeEscapes(text: string): string {
  return text.replace(/_x([0-9A-F]{4})_/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns the text of a `<c>` or `<si>` element. */
function parseValue(elementXml: string): string {
  const openNames: string[] = [];
  let text = '';
  new Parser(
    {
      onopentagname: (name) => openNames.push(removeNamespacePrefix(name)),
      onclosetag: () => openNames.pop(),
      ontext(chunk) {
        const isValue = openNames.includes('t') || openNames.includes('v');
        // Japanese Excel stores the reading that was typed for a cell in an <rPh> element.
        if (isValue && !openNames.includes('rPh')) text += chunk;
      },
    },
    { xmlMode: true },
  ).end(elementXml);
  return decodeEscapes(text);
}

/** `sharedStrings` has the XML of each `<si>` element. An absent cell is an empty string. */
export function parseCellText(cellXml: string | undefined, sharedStrings: string[]): string {
  if (cellXml === undefined) return '';
  const value = parseValue(cellXml);
  const isSharedString = value !== '' && SHARED_STRING_TYPE_PATTERN.test(cellXml);
  return isSharedString ? parseValue(sharedStrings[Number(value)] ?? '') : value;
}
