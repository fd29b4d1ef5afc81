import { toLocalDate } from '@campus/domain/time';

import { writePersonalData, type AppContext } from '../app-context';

/** Records that the student looked at the bus board today. A date counts once. */
export async function recordBusCheck(context: AppContext): Promise<void> {
  const today = toLocalDate(context.services.clock.getNow());
  await writePersonalData(context, (transaction) =>
    transaction
      .insertInto('questActions')
      .orIgnore()
      .values({ metric: 'check_bus', subjectId: today })
      .execute(),
  );
}
