import { buildPickedFile } from '../../../test/picked-file-builder';
import { buildWorkbook, packWorkbook } from '../../../test/workbook-builder';
import { readRoomFile } from './read-room-file';

const HEADER = ['科目番号', '科目名', '教室'];
const FIRST_ROW = ['GB40601', '情報理論', '3A204'];
const SECOND_ROW = ['1120014', '演習', '自然B118'];
const CLEAN_ROWS = [HEADER, FIRST_ROW, SECOND_ROW];
const READ_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };

function readBytes(bytes: Uint8Array) {
  return readRoomFile(buildPickedFile(bytes), READ_OPTIONS);
}

describe('readRoomFile', () => {
  it.each([
    ['the clean file', CLEAN_ROWS],
    ['title rows', [['開設授業科目一覧'], [], ['2026年度'], ...CLEAN_ROWS]],
    ['empty rows', [HEADER, [], FIRST_ROW, [' ', '', ' '], SECOND_ROW, []]],
    ['reordered columns', CLEAN_ROWS.map((row) => [...row].reverse())],
    ['an empty first column', CLEAN_ROWS.map((row) => ['', ...row])],
    ['spaces', CLEAN_ROWS.map((row) => row.map((cell) => ` ${cell}\u3000`))],
    ['lower case', CLEAN_ROWS.map((row) => row.map((cell) => cell.toLowerCase()))],
    ['a byte order mark', [['\uFEFF科目番号', '科目名', '教室'], FIRST_ROW, SECOND_ROW]],
    ['a numeric code', [HEADER, FIRST_ROW, [1120014, '演習', '自然B118']]],
    ['full-width characters', [HEADER, ['ＧＢ４０６０１', '', '３Ａ２０４'], SECOND_ROW]],
    ['a room repeated after CRLF', [HEADER, ['GB40601', '', '3A204_x000D_\n3A204'], SECOND_ROW]],
    ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
    ['a course without a room', [...CLEAN_ROWS, ['FA01511', '数学', '']]],
  ])('reads %s', async (_description, rows) => {
    expect(await readBytes(buildWorkbook(rows))).toEqual({
      kind: 'ok',
      rooms: new Map([
        ['GB40601', '3A204'],
        ['1120014', '自然B118'],
      ]),
    });
  });

  it('joins the rooms of several lines', async () => {
    const result = await readBytes(buildWorkbook([HEADER, ['GB11956', '', '3C113\n3C205']]));

    expect(result).toEqual({ kind: 'ok', rooms: new Map([['GB11956', '3C113,3C205']]) });
  });

  it('ignores the phonetic reading that Excel stores with a cell', async () => {
    const workbook = packWorkbook(
      '<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>' +
        '<row><c><v>1120014</v></c><c t="inlineStr"><is><t>3A204</t></is></c></row>',
      '<si><t>科目番号</t></si><si><t>教室</t><rPh><t>キョウシツ</t></rPh></si>',
    );

    expect(await readBytes(workbook)).toEqual({
      kind: 'ok',
      rooms: new Map([['1120014', '3A204']]),
    });
  });

  it('reads elements with a namespace prefix', async () => {
    const workbook = packWorkbook(
      '<x:row><x:c t="s"><x:v>0</x:v></x:c><x:c t="s"><x:v>1</x:v></x:c></x:row>' +
        '<x:row><x:c><x:v>1120014</x:v></x:c><x:c t="str"><x:v>3A204</x:v></x:c></x:row>',
      '<x:si><x:t>科目番号</x:t></x:si><x:si><x:t>教室</x:t></x:si>',
    );

    expect(await readBytes(workbook)).toEqual({
      kind: 'ok',
      rooms: new Map([['1120014', '3A204']]),
    });
  });

  it('counts an empty shared string when it resolves an index', async () => {
    const workbook = packWorkbook(
      '<row><c t="s"><v>1</v></c><c t="s"><v>2</v></c></row>' +
        '<row><c><v>1120014</v></c><c t="s"><v>3</v></c></row>',
      '<si/><si><t>科目番号</t></si><si><t>教室</t></si><si><t>3A204</t></si>',
    );

    expect(await readBytes(workbook)).toEqual({
      kind: 'ok',
      rooms: new Map([['1120014', '3A204']]),
    });
  });

  it('decodes an entity in a room', async () => {
    const result = await readBytes(buildWorkbook([HEADER, ['GB40601', '', 'R&D棟']]));

    expect(result).toEqual({ kind: 'ok', rooms: new Map([['GB40601', 'R&D棟']]) });
  });

  it('stops when the signal is aborted', async () => {
    const controller = new AbortController();

    const result = await readRoomFile(buildPickedFile(buildWorkbook(CLEAN_ROWS)), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toEqual({ kind: 'canceled' });
  });

  it('reports a row of over 1,000,000 characters as unreadable', async () => {
    const workbook = packWorkbook(`<row><c><v>${'1'.repeat(20_000_000)}</v></c></row>`);

    expect(await readBytes(workbook)).toEqual({
      kind: 'unreadable',
      cause: 'a <row> element exceeds 1000000 characters',
    });
  });

  it('reports the public catalog, which has no room column', async () => {
    const result = await readBytes(buildWorkbook([['科目番号', '科目名'], FIRST_ROW]));

    expect(result).toEqual({ kind: 'no_room_column' });
  });

  it('reports a room column that is empty', async () => {
    expect(await readBytes(buildWorkbook([HEADER, ['GB40601']]))).toEqual({ kind: 'no_rooms' });
  });

  it('reports a CSV file as unreadable', async () => {
    const result = await readBytes(new TextEncoder().encode('科目番号,教室\nGB40601,3A204\n'));

    expect(result.kind).toBe('unreadable');
  });

  it('reports a truncated file as unreadable', async () => {
    expect((await readBytes(buildWorkbook(CLEAN_ROWS).slice(0, 150))).kind).toBe('unreadable');
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'kdb_ja.xlsx', sizeBytes: 20_000_001, readBytes: jest.fn() };

    expect(await readRoomFile(file, READ_OPTIONS)).toEqual({ kind: 'too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a file of over 200,000 rows', async () => {
    const workbook = packWorkbook('<row><c><v>1</v></c></row>'.repeat(200_001));

    expect(await readBytes(workbook)).toEqual({ kind: 'too_large' });
  });

  it('reports progress before it reaches the end', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => [`GB${10_000 + index}`, '', '3A204']);
    const onProgress = jest.fn();

    await readRoomFile(buildPickedFile(buildWorkbook([HEADER, ...rows])), {
      ...READ_OPTIONS,
      onProgress,
    });

    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
