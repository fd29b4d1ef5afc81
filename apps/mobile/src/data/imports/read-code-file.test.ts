import { buildPickedFile } from '../../../test/picked-file-builder';
import { buildWorkbook } from '../../../test/workbook-builder';
import { readCodeFile } from './read-code-file';

describe('readCodeFile', () => {
  it('reads a file with a byte order mark and CRLF line endings', async () => {
    const result = await readCodeFile(buildPickedFile('\uFEFF"GB40601"\r\n"FA01511"'));

    expect(result).toEqual({ kind: 'ok', codes: ['GB40601', 'FA01511'] });
  });

  it('reads the codes under a Shift_JIS title row', async () => {
    const title = [0x97, 0x9a, 0x8f, 0x43, 0x0a];
    const bytes = new Uint8Array([...title, ...new TextEncoder().encode('GB40601')]);

    expect(await readCodeFile(buildPickedFile(bytes))).toEqual({ kind: 'ok', codes: ['GB40601'] });
  });

  it('reports an empty file', async () => {
    expect(await readCodeFile(buildPickedFile(''))).toEqual({ kind: 'no_codes' });
  });

  it('refuses a workbook', async () => {
    const file = buildPickedFile(buildWorkbook([['GB40601']]));

    expect(await readCodeFile(file)).toEqual({ kind: 'not_text' });
  });

  it('refuses a file over 100 KB', async () => {
    expect(await readCodeFile(buildPickedFile(' '.repeat(100_001)))).toEqual({ kind: 'too_large' });
  });

  it('refuses over 300 codes', async () => {
    const codes = Array.from({ length: 301 }, (_, index) => `GB${10_000 + index}`);

    expect(await readCodeFile(buildPickedFile(codes.join('\n')))).toEqual({
      kind: 'too_many_codes',
    });
  });
});
