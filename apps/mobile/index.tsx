import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createPhoneServices } from './phone-services';
import { runBackgroundJobs } from './src/jobs/background-jobs';
import { registerBackgroundTask } from './src/platform/background-task/phone-background-task';
import { createRoot } from './src/root/create-root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the server's address.");

// The root hides the splash screen when the first screen can be drawn.
void preventAutoHideAsync();

const services = createPhoneServices(apiUrl.replace(/\/$/, ''));
registerBackgroundTask(() => runBackgroundJobs(services), services.logger);
registerRootComponent(createRoot(services));
