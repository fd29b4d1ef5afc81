import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../data/app-context-hooks';

// Navigating to a tab from a screen above the tabs would push a second tab navigator.
const TAB_PATHS = ['/', '/deadlines', '/bus', '/food', '/more'];

/** Opens the route of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  // The imported `router` throws until the first render has finished. This one queues.
  const router = useRouter();

  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
        else router.navigate(path);
      }),
    [notifications, router],
  );
}
