import { expect, it } from 'vitest';

import { listBundleProblems, type Bundle } from './bundles.mts';

function buildBundle(modulePath: string, sizeBytes = 7_000_000): Bundle {
  return { platform: 'ios', sizeBytes, modules: [{ path: modulePath, sourceLength: 1 }] };
}

it.each(['/apps/mobile/src/platform/device/device.ts', '/node_modules/library/dev/index.js'])(
  'accepts the module %s',
  (modulePath) => {
    expect(listBundleProblems(buildBundle(modulePath))).toEqual([]);
  },
);

it.each([
  '/dev/src/store.ts',
  '/apps/mobile/test/fakes/fake-clock.ts',
  '/apps/mobile/src/app/bus.test.tsx',
])('rejects the module %s', (modulePath) => {
  expect(listBundleProblems(buildBundle(modulePath))).toEqual([
    `The ios bundle contains the development module ${modulePath}.`,
  ]);
});

it('rejects a bundle above 7 MB', () => {
  expect(listBundleProblems(buildBundle('/apps/mobile/index.tsx', 7_010_000))).toEqual([
    'The ios bundle is 7.01 MB; the limit is 7.00 MB.',
  ]);
});
