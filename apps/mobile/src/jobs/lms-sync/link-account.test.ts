import { FAKE_LMS_CREDENTIALS } from '../../../test/fakes/fake-lms-source';
import { buildLmsItem } from '../../../test/lms-seed';
import { seedContext } from '../../../test/seed';
import { createTestServices, type TestServices } from '../../../test/test-services';
import type { AppContext } from '../../data/app-context';
import { readLmsCredentials } from '../../data/lms/lms-credentials';
import { readLmsLink } from '../../data/lms/lms-link-repository';
import { linkLmsAccount } from './link-account';
import type { LmsOutcome } from './lms-queue';
import { syncLms } from './sync-lms';

const SUMMARY = { title: 'Synced 2 assignments from manaba', path: '/deadlines' };

let services: TestServices;
let context: AppContext;

beforeEach(async () => {
  services = createTestServices();
  context = await seedContext(services);
  services.lms.setItems([buildLmsItem(), buildLmsItem({ externalId: 'course_1_query_2' })]);
});

function linkAccount(password = FAKE_LMS_CREDENTIALS.password): Promise<LmsOutcome> {
  const credentials = { ...FAKE_LMS_CREDENTIALS, password };
  return linkLmsAccount(context, { credentials, isConsentGranted: false });
}

it('stores the credentials after a successful sign-in', async () => {
  await linkAccount();
  expect(await readLmsCredentials(services.secureStorage)).toEqual({
    userId: 's2610001',
    password: 'p&ss+w%rd=1',
  });
});

it('stores nothing after a rejected password', async () => {
  await linkAccount('wrong');
  expect(services.secureStorage.items.size).toBe(0);
  expect(await readLmsLink(context.personalDatabase)).toBeNull();
});

it('presents one summary for the first list', async () => {
  await linkAccount();
  expect(services.notifications.presented).toMatchObject([SUMMARY]);
});

it('presents nothing for an empty first list', async () => {
  services.lms.setItems([]);
  await linkAccount();
  expect(services.notifications.presented).toEqual([]);
});

it('requests the notification permission before presenting the summary', async () => {
  const { notifications } = services;
  const permissionsAtPresentation: string[] = [];
  notifications.permission = 'undetermined';
  notifications.present = async () => void permissionsAtPresentation.push(notifications.permission);
  await linkAccount();
  expect(permissionsAtPresentation).toEqual(['granted']);
});

it('links without a list, and presents the summary when one appears', async () => {
  services.lms.setResult({ kind: 'list_not_found' });
  await linkAccount();
  services.lms.setResult(null);
  await syncLms(context, 'open');
  expect(services.notifications.presented).toMatchObject([SUMMARY]);
});

it('keeps neither link nor session when the keychain is locked', async () => {
  services.secureStorage.isLocked = true;
  expect(await linkAccount()).toEqual({ kind: 'storage_unavailable' });
  expect(await readLmsLink(context.personalDatabase)).toBeNull();
  expect(services.lms.hasSession()).toBe(false);
});

it('resumes sync after relinking with the new password', async () => {
  await linkAccount();
  services.lms.setPassword('changed');
  await syncLms(context, 'open');
  await linkAccount('changed');
  expect(await syncLms(context, 'open')).toMatchObject({ kind: 'listed' });
});
