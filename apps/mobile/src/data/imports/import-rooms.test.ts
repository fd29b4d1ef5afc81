import { buildRegistration } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { buildPickedFile } from '../../../test/picked-file-builder';
import { seedContext } from '../../../test/seed';
import { buildWorkbook } from '../../../test/workbook-builder';
import { listRegistrations } from '../registrations/registration-repository';
import { importRooms } from './import-rooms';

it('keeps the earlier rooms when a later file is refused', async () => {
  const context = await seedContext(createHeadlessServices(), {
    registrations: [buildRegistration()],
  });
  const importRows = (rows: string[][]) =>
    importRooms(context, {
      academicYear: 2026,
      file: buildPickedFile(buildWorkbook(rows)),
      signal: new AbortController().signal,
      onProgress: () => {},
    });
  await importRows([
    ['科目番号', '教室'],
    ['GB40601', '3A204'],
  ]);

  await importRows([['科目番号', '科目名']]);

  expect(await listRegistrations(context.personalDatabase)).toMatchObject([
    { importedRoom: '3A204' },
  ]);
});
