import type { LmsItem } from '@campus/domain/lms/lms-item';
import { toInstant } from '@campus/domain/time';

import type { AppContext } from '../src/data/app-context';
import { linkLmsAccount } from '../src/jobs/lms-sync/link-account';
import { FAKE_LMS_CREDENTIALS } from './fakes/fake-lms-source';
import { seedContext, type PersonalData } from './seed';
import type { TestServices } from './test-services';

export function buildLmsItem(overrides: Partial<LmsItem> = {}): LmsItem {
  return {
    externalId: 'course_1_report_1',
    courseTitle: 'Information Theory',
    title: 'Report 5',
    dueAt: toInstant('2027-02-02', '23:55'),
    ...overrides,
  };
}

/** As `seedContext`, then links the fake account with `items` and discards the summary. */
export async function seedLinkedContext(
  services: TestServices,
  items: LmsItem[],
  data?: PersonalData,
): Promise<AppContext> {
  const context = await seedContext(services, data);
  services.lms.setItems(items);
  await linkLmsAccount(context, { credentials: FAKE_LMS_CREDENTIALS, isConsentGranted: false });
  services.notifications.presented = [];
  return context;
}
