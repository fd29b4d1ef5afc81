import type { LmsResult } from '@campus/domain/lms/lms-result';
import type { LmsSource } from '@campus/mobile/src/data/lms/lms-source.ts';
import { createManabaClient } from '@campus/mobile/src/data/lms/manaba/manaba-client.ts';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startMockManaba, type MockManaba } from './mock-manaba.ts';
import { SAMPLE_CREDENTIALS, type MockFault } from './mock-state.ts';

const NOW = Date.parse('2027-01-26T09:00:00+09:00');

let mock: MockManaba;
let client: LmsSource;

beforeEach(async () => {
  mock = await startMockManaba(NOW);
  client = createManabaClient({ ...mock.origins, fetch, getNow: () => NOW });
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await mock.close();
});

function signIn(password = SAMPLE_CREDENTIALS.password): Promise<LmsResult> {
  return client.signIn({ ...SAMPLE_CREDENTIALS, password }, { isConsentGranted: false });
}

function countPasswordPosts(): number {
  return mock.takeRequests().filter((request) => request.hasPassword).length;
}

describe('sign-in', () => {
  it('lists reports, quizzes, projects and surveys, although the page has a password input', async () => {
    expect(await signIn()).toMatchObject({
      kind: 'listed',
      items: [
        { externalId: 'course_3101_report_11', dueAt: Date.parse('2027-01-26T14:55:00Z') },
        { externalId: 'course_3102_query_12' },
        { externalId: 'course_3103_project_13' },
        { externalId: 'course_3101_survey_14', dueAt: null },
      ],
    });
  });

  it.each([
    { language: 'en', columnCount: 6 },
    { language: 'ja', columnCount: 5 },
  ] as const)('reads $language labels with $columnCount columns', async (listLayout) => {
    mock.setListLayout(listLayout);
    expect(await signIn()).toEqual({ kind: 'listed', items: mock.getState().items });
  });

  it.each(['a&b+c%20=d', ' パス word '])('accepts the password "%s"', async (password) => {
    mock.updateState({ password });
    expect(await signIn(password)).toMatchObject({ kind: 'listed' });
  });

  it.each(['Asia/Tokyo', 'UTC', 'America/Los_Angeles'])(
    'reads a deadline as Japan time on a device in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(await signIn()).toHaveProperty('items.0.dueAt', Date.UTC(2027, 0, 26, 14, 55));
    },
  );

  it('posts a rejected password exactly once', async () => {
    expect(await signIn('wrong')).toEqual({ kind: 'auth_failed' });
    expect(countPasswordPosts()).toBe(1);
  });

  it('reports HTTP 401 for the password as auth_failed', async () => {
    mock.updateState({ fault: 'unauthorized_status' });
    expect(await signIn('wrong')).toEqual({ kind: 'auth_failed' });
  });

  it('rejects a wrong password although an earlier session is valid', async () => {
    await signIn();
    expect(await signIn('wrong')).toEqual({ kind: 'auth_failed' });
  });

  it('accumulates no cookies over failed sign-ins', async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await signIn('wrong');
    expect(await signIn()).toMatchObject({ kind: 'listed' });
  });

  it('completes the consent form once the student has agreed', async () => {
    mock.updateState({ fault: 'consent' });
    const result = await client.signIn(SAMPLE_CREDENTIALS, { isConsentGranted: true });
    expect(result).toMatchObject({ kind: 'listed' });
  });

  it('requests no manaba page other than the list and the SAML endpoint', async () => {
    await signIn();
    const manabaRequests = mock.takeRequests().filter(({ site }) => site === 'manaba');
    expect(manabaRequests.map(({ url }) => url)).toEqual([
      '/ct/home_library_query',
      '/Shibboleth.sso/SAML2/POST',
      '/ct/home_library_query',
    ]);
  });
});

describe('faults', () => {
  it.each<[MockFault, object]>([
    ['local_storage_after_password', { kind: 'listed' }],
    ['consent', { kind: 'consent_required', attributeNames: ['uid', 'mail'] }],
    ['one_time_code', { kind: 'unsupported_page', isPasswordSent: true }],
    ['local_login_page', { kind: 'unsupported_page', isPasswordSent: false }],
    ['maintenance', { kind: 'error', reason: 'unexpected_page' }],
    ['stale_request', { kind: 'error', reason: 'unexpected_page' }],
    ['redirect_loop', { kind: 'error', reason: 'too_many_requests' }],
    ['truncated_list', { kind: 'error', reason: 'malformed_list' }],
    ['oversized_page', { kind: 'error', reason: 'page_too_large' }],
    ['retired_page', { kind: 'list_not_found' }],
    ['redirect_to_home', { kind: 'list_not_found' }],
  ])('answers %s with %o', async (fault, expectedResult) => {
    mock.updateState({ fault });
    expect(await signIn()).toMatchObject(expectedResult);
  });

  it.each<MockFault>([
    'third_origin_redirect',
    'third_origin_redirect_after_password',
    'third_origin_password_action',
    'third_origin_saml_action',
  ])('sends nothing to the third origin of %s', async (fault) => {
    mock.updateState({ fault });
    expect(await signIn()).toEqual({ kind: 'error', reason: 'untrusted_origin' });
    expect(mock.takeRequests().filter(({ site }) => site === 'third')).toEqual([]);
  });

  it('does not submit a password form that manaba served', async () => {
    mock.updateState({ fault: 'password_form_on_manaba' });
    expect(await signIn()).toEqual({ kind: 'error', reason: 'untrusted_origin' });
    expect(countPasswordPosts()).toBe(0);
  });

  it('aborts a request that exceeds timeoutMs', async () => {
    client = createManabaClient({ ...mock.origins, fetch, getNow: () => NOW, timeoutMs: 50 });
    mock.updateState({ fault: 'no_response' });
    expect(await signIn()).toEqual({ kind: 'error', reason: 'timeout' });
  });
});

describe('with a session', () => {
  beforeEach(async () => {
    await signIn();
    mock.takeRequests();
  });

  it('makes one request, with only the session cookie', async () => {
    await client.fetchAssignments(SAMPLE_CREDENTIALS);
    expect(mock.takeRequests()).toMatchObject([
      { site: 'manaba', cookieNames: ['_shibsession_6d6f636b'] },
    ]);
  });

  it('keeps working after a password change while the session is valid', async () => {
    mock.updateState({ password: 'changed' });
    expect(await client.fetchAssignments(SAMPLE_CREDENTIALS)).toMatchObject({ kind: 'listed' });
  });

  it('signs in once more after the session expires', async () => {
    mock.applyCommand({ kind: 'expire_session' });
    expect(await client.fetchAssignments(SAMPLE_CREDENTIALS)).toMatchObject({ kind: 'listed' });
    expect(countPasswordPosts()).toBe(1);
  });

  it('reports auth_failed after a password change and an expired session', async () => {
    mock.applyCommand({ kind: 'change_password' });
    expect(await client.fetchAssignments(SAMPLE_CREDENTIALS)).toEqual({ kind: 'auth_failed' });
  });

  it('keeps the session through maintenance', async () => {
    mock.updateState({ fault: 'maintenance' });
    await client.fetchAssignments(SAMPLE_CREDENTIALS);
    mock.updateState({ fault: null });
    await client.fetchAssignments(SAMPLE_CREDENTIALS);
    expect(mock.takeRequests()).toHaveLength(2);
  });

  it('sends no cookie after clearSession', async () => {
    await client.clearSession();
    await client.fetchAssignments(SAMPLE_CREDENTIALS);
    expect(mock.takeRequests()[0]?.cookieNames).toEqual([]);
  });
});
