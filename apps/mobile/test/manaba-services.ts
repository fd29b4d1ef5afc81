import { runInThisContext } from 'node:vm';

import { startMockManaba, type MockManaba } from '../../../dev/mock-manaba/mock-manaba';
import { SAMPLE_CREDENTIALS } from '../../../dev/mock-manaba/mock-state';
import type { AppContext } from '../src/data/app-context';
import type { LmsSource } from '../src/data/lms/lms-source';
import type { Fetch } from '../src/data/lms/manaba/fetch-adapter';
import { createManabaClient } from '../src/data/lms/manaba/manaba-client';
import { linkLmsAccount } from '../src/jobs/lms-sync/link-account';
import { seedContext } from './seed';
import { createTestServices, type TestServices } from './test-services';

// jest-expo replaces the test realm's `fetch` with a stub. Node's own is in the main realm.
const nodeFetch: Fetch = runInThisContext('fetch');

export type LinkedManaba = {
  mock: MockManaba;
  services: Omit<TestServices, 'lms'> & { lms: LmsSource };
  context: AppContext;
};

/** Links the sample account through the real client. The caller closes `mock`. */
export async function startLinkedManaba(): Promise<LinkedManaba> {
  const testServices = createTestServices();
  const { getNow } = testServices.clock;
  const mock = await startMockManaba(getNow());
  const lms = createManabaClient({ ...mock.origins, fetch: nodeFetch, getNow });
  const services = { ...testServices, lms };
  const context = await seedContext(services);
  await linkLmsAccount(context, { credentials: SAMPLE_CREDENTIALS, isConsentGranted: false });
  services.notifications.presented = [];
  mock.takeRequests();
  return { mock, services, context };
}
