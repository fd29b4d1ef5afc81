import { startPreviewServer } from './preview-server.ts';

/** Builds the preview once for all flows. Playwright calls the result as the teardown. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const { url, close } = await startPreviewServer();
  // Playwright's `baseURL` option defaults to this variable.
  process.env.PLAYWRIGHT_TEST_BASE_URL = url;
  return close;
}
