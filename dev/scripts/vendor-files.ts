import { cp } from 'node:fs/promises';

// Metro cannot bundle these packages' workers and WebAssembly, so the page loads them by URL.
const VENDOR_PACKAGES = { sqlite: '@sqlite.org/sqlite-wasm', 'maplibre-gl': 'maplibre-gl' };

/** Copies each vendor package's `dist` directory to `dev/public/vendor`. */
export async function copyVendorFiles(): Promise<void> {
  for (const [directoryName, packageName] of Object.entries(VENDOR_PACKAGES)) {
    await cp(
      new URL('dist', import.meta.resolve(`${packageName}/package.json`)),
      new URL(`../public/vendor/${directoryName}`, import.meta.url),
      { recursive: true },
    );
  }
}
