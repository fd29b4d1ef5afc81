import type { LmsResult } from '@campus/domain/lms/lms-result';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_LMS_CREDENTIALS } from '../../../test/fakes/fake-lms-source';
import { buildLmsItem, seedLinkedContext } from '../../../test/lms-seed';
import { renderApp } from '../../../test/render-app';
import { createTestServices, type TestServices } from '../../../test/test-services';
import { listAssignments } from '../../data/assignments/assignments';
import { syncLms } from '../../jobs/lms-sync/sync-lms';

const CONSENT_REQUIRED: LmsResult = { kind: 'consent_required', attributeNames: ['mail'] };

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function renderLinkScreen() {
  return renderApp({ path: '/lms-link', services });
}

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitCredentials({ userId, password } = FAKE_LMS_CREDENTIALS): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('UTID or UTID-NAME'), userId);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Link account');
}

describe('for a guest', () => {
  beforeEach(renderLinkScreen);

  it('marks both fields for password autofill', async () => {
    expect(await screen.findByLabelText('UTID or UTID-NAME')).toHaveProp(
      'autoComplete',
      'username',
    );
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  it('reveals the password on request', async () => {
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('links with an ID typed in full-width capitals, and closes', async () => {
    await submitCredentials({ ...FAKE_LMS_CREDENTIALS, userId: 'Ｓ２６１０００１ ' });
    expect(await screen.findByText('Linked to manaba')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Sent only to the university')).toBeNull());
  });

  it('rejects a student number without contacting manaba', async () => {
    await submitCredentials({ ...FAKE_LMS_CREDENTIALS, userId: '202610001' });
    expect(await screen.findByText('Enter 13 digits, or “s” and 7 digits.')).toBeOnTheScreen();
    expect(services.lms.getCallCount()).toBe(0);
  });

  it('reports a wrong password and keeps the typed ID', async () => {
    await submitCredentials({ ...FAKE_LMS_CREDENTIALS, password: 'wrong' });
    expect(await screen.findByText('Wrong ID or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('UTID or UTID-NAME')).toHaveDisplayValue('s2610001');
  });

  it('signs in once for a double tap', async () => {
    const unblockResponses = services.lms.blockResponses();
    await fireEvent.changeText(await screen.findByLabelText('UTID or UTID-NAME'), 's2610001');
    await fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
    const button = screen.getByRole('button', { name: 'Link account' });
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
    unblockResponses();
    await screen.findByText('Wrong ID or password');
    expect(services.lms.getCallCount()).toBe(1);
  });

  it.each<[LmsResult, string]>([
    [{ kind: 'error', reason: 'timeout' }, 'Couldn’t reach manaba'],
    [{ kind: 'error', reason: 'malformed_list' }, 'Couldn’t read manaba’s reply'],
    [{ kind: 'unsupported_page', isPasswordSent: true }, 'This sign-in page isn’t supported'],
  ])('reports %j as "%s"', async (result, expectedTitle) => {
    services.lms.setResult(result);
    await submitCredentials();
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('grants consent only after the student agrees', async () => {
    const signIn = jest.spyOn(services.lms, 'signIn').mockResolvedValueOnce(CONSENT_REQUIRED);
    await submitCredentials();
    await screen.findByText('Email address');
    await pressButton('Agree');
    await screen.findByText('Linked to manaba');
    expect(signIn.mock.calls.map(([, options]) => options.isConsentGranted)).toEqual([false, true]);
  });
});

describe('for a linked student', () => {
  it('shows the time of the last sync', async () => {
    await seedLinkedContext(services, []);
    await renderLinkScreen();
    expect(await screen.findByText('Today, 9:52')).toBeOnTheScreen();
  });

  it('prefills the ID after a rejected password', async () => {
    const context = await seedLinkedContext(services, []);
    services.lms.setPassword('changed');
    await syncLms(context, 'open');
    await renderLinkScreen();
    expect(await screen.findByDisplayValue('s2610001')).toBeOnTheScreen();
  });

  it('resumes a suspended link after the student gives consent', async () => {
    const context = await seedLinkedContext(services, []);
    jest.spyOn(services.lms, 'fetchAssignments').mockResolvedValue(CONSENT_REQUIRED);
    await syncLms(context, 'open');
    await renderLinkScreen();
    await pressButton('Sync now');
    await pressButton('Agree');
    expect(await screen.findByText('Your assignments are up to date')).toBeOnTheScreen();
  });

  it('unlinks and deletes the synced assignments', async () => {
    const context = await seedLinkedContext(services, [buildLmsItem()]);
    await renderLinkScreen();
    await pressButton('Unlink');
    await pressButton(/Unlink and delete assignments/);
    await screen.findByRole('button', { name: 'Link account' });
    expect(await listAssignments(context.personalDatabase)).toEqual([]);
  });
});
