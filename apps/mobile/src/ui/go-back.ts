import { router } from 'expo-router';

/** Opens the timetable when there is no history, as after a cold start from a notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
