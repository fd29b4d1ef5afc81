import { buildRegistration } from '@campus/domain/test/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { readSettings } from '../../data/settings/settings';

describe('onboarding', () => {
  it('leads a guest to the current term without asking for a permission', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';
    const { user } = await renderApp({ services, settings: { isOnboarded: false } });

    await user.press(await screen.findByRole('button', { name: 'Continue as guest' }));

    expect(await screen.findByRole('button', { name: 'Fall C' })).toBeVisible();
    expect(services.notifications.promptCount).toBe(0);
  });

  it('opens the link screen above the timetable', async () => {
    const { user } = await renderApp({ settings: { isOnboarded: false } });

    await user.press(await screen.findByRole('button', { name: /Link LMS account/ }));
    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByRole('button', { name: 'Fall C' })).toBeVisible();
  });
});

describe('settings', () => {
  it('changes the language', async () => {
    const { user } = await renderApp({ path: '/settings' });

    await user.press(screen.getByRole('button', { name: /Language/ }));
    await user.press(await screen.findByRole('radio', { name: '日本語' }));

    expect(await screen.findByRole('heading', { name: '設定' })).toBeVisible();
  });

  it('saves every default reminder chosen for courses', async () => {
    const { user, context } = await renderApp({ path: '/settings' });

    await user.press(screen.getByRole('button', { name: /^Courses/ }));
    await user.press(await screen.findByRole('checkbox', { name: '10 min before' }));
    await user.press(screen.getByRole('checkbox', { name: '30 min before' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    await waitFor(async () =>
      expect(await readSettings(context.personalDatabase)).toMatchObject({
        courseReminderOffsets: [10, 30],
      }),
    );
  });

  it('shows a permission granted in the system settings on return', async () => {
    const services = createTestServices();
    services.notifications.permission = 'denied';
    await renderApp({ services, path: '/settings' });
    await screen.findByRole('button', { name: /Permission.*Off/ });

    services.notifications.permission = 'granted';
    await act(() => services.device.setInForeground(true));

    expect(await screen.findByRole('button', { name: /Permission.*Allowed/ })).toBeVisible();
  });

  it('asks for the permission when calendar notices are switched on', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';
    await renderApp({ services, path: '/settings' });
    const noticeSwitch = screen.getByRole('switch', { name: 'Calendar notices' });

    await fireEvent(noticeSwitch, 'valueChange', true);

    await waitFor(() => expect(services.notifications.promptCount).toBe(1));
  });

  it('returns to onboarding after clearing all data', async () => {
    const { user } = await renderApp({ path: '/settings', registrations: [buildRegistration()] });

    await user.press(screen.getByRole('button', { name: 'Clear all data' }));
    await user.press(await screen.findByRole('button', { name: 'Clear' }));

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});
