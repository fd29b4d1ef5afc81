import { buildCourse } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { readCatalog } from './catalog-repository';
import { writeCatalog } from './write-catalog';

it('activates no snapshot that lost courses while it was written', async () => {
  const context = await seedContext(createHeadlessServices());
  const deleteCourses = () => void context.cacheDatabase.deleteFrom('courses').execute();

  const write = writeCatalog(context, {
    academicYear: 2026,
    changes: { items: [buildCourse()], deletedIds: [], cursor: '1', isFullSnapshot: true },
    onProgress: deleteCourses,
  });

  await expect(write).rejects.toThrow('expected 1 courses, found 0');
  expect(await readCatalog(context.cacheDatabase, 2026)).toBeNull();
});
