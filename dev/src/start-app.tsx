import { createRoot } from '@campus/mobile/src/root/create-root';
import { registerRootComponent } from 'expo';

import { createPreview } from './create-preview';
import { PREVIEW_READY_MESSAGE } from './frame/desktop-frame';
import { PhoneFrame } from './frame/phone-frame';
import type { Preview } from './preview';
import type { Scenario, ServerUrls } from './scenario/scenario';
import { seedScenario } from './scenario/seed-scenario';
import { suppressClickAfterDrag } from './suppress-click-after-drag';

// `npm run dev` sets these for the servers that it starts.
const DEVELOPMENT_SERVERS: ServerUrls = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  lmsBridgeUrl: process.env.EXPO_PUBLIC_LMS_BRIDGE_URL,
  tileServerUrl: process.env.EXPO_PUBLIC_TILE_SERVER_URL,
};

async function createScenarioPreview(scenario: Scenario): Promise<Preview> {
  const preview = await createPreview(scenario, 'memory');
  await seedScenario(preview, scenario);
  return preview;
}

export async function startApp(): Promise<void> {
  const scenario = await window.getPreviewScenario?.();
  const preview = scenario
    ? await createScenarioPreview(scenario)
    : await createPreview({ servers: DEVELOPMENT_SERVERS }, 'local_storage');

  document.documentElement.style.setProperty('--text-scale', String(scenario?.textScale ?? 1));
  suppressClickAfterDrag();
  window.preview = preview;
  window.parent.postMessage(PREVIEW_READY_MESSAGE);

  const Root = createRoot(preview.services);
  registerRootComponent(() => (
    <PhoneFrame preview={preview}>
      <Root />
    </PhoneFrame>
  ));
}
