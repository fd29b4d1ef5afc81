import { Parser } from 'htmlparser2';

// The catalog has 19 columns. Ignoring distant ones bounds the memory of a row.
const MAX_COLUMN_COUNT = 64;

/** A number is an index into the workbook's shared strings, which can follow the worksheet. */
export type Cell = string | number;
/** An empty cell is a hole. */
export type Row = (Cell | undefined)[];

type ElementHandlers = {
  onOpen?: (name: string, attributes: Record<string, string>) => void;
  /** `text` is the value text that was read since the previous `textOwner` element opened. */
  onClose: (name: string, text: string) => void;
};

function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** OOXML writes a control character, such as a carriage return, as `_x000D_`. */
function decodeEscapes(text: string): string {
  return text.replace(/_x([0-9A-F]{4})_/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function createPartParser(textOwner: 'si' | 'c', { onOpen, onClose }: ElementHandlers): Parser {
  let text = '';
  let isInValue = false;
  // Japanese Excel stores the reading that was typed for a cell in an <rPh> element.
  let isInPhoneticRun = false;
  return new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = removeNamespacePrefix(qualifiedName);
        if (name === textOwner) text = '';
        if (name === 'rPh') isInPhoneticRun = true;
        isInValue = (name === 't' || name === 'v') && !isInPhoneticRun;
        onOpen?.(name, attributes);
      },
      ontext(chunk) {
        if (isInValue) text += chunk;
      },
      onclosetag(qualifiedName) {
        const name = removeNamespacePrefix(qualifiedName);
        if (name === 'rPh') isInPhoneticRun = false;
        isInValue = false;
        onClose(name, text);
      },
    },
    { xmlMode: true },
  );
}

/** Returns the zero-based column of a cell reference such as `AB12`. */
function getColumnIndex(cellReference: string): number {
  const letters = cellReference.replace(/\d+$/, '');
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

export function createSharedStringsParser(onString: (text: string) => void): Parser {
  return createPartParser('si', {
    onClose(name, text) {
      if (name === 'si') onString(decodeEscapes(text));
    },
  });
}

export function createWorksheetParser(onRow: (row: Row) => void): Parser {
  let row: Row = [];
  let columnIndex = -1;
  let isSharedString = false;
  return createPartParser('c', {
    onOpen(name, attributes) {
      if (name === 'row') {
        row = [];
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
        isSharedString = attributes.t === 's';
      }
    },
    onClose(name, text) {
      if (name === 'c' && text !== '' && columnIndex < MAX_COLUMN_COUNT) {
        row[columnIndex] = isSharedString ? Number(text) : decodeEscapes(text);
      } else if (name === 'row' && row.length > 0) {
        onRow(row);
      }
    },
  });
}
