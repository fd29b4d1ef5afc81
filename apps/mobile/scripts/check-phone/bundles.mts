import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo.mts';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MAX_BUNDLE_BYTES = 7_000_000;
const LISTED_PACKAGE_COUNT = 10;
const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

export type Bundle = {
  platform: string;
  sizeBytes: number;
  modules: { path: string; sourceLength: number }[];
};

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

/** Reads one platform's Hermes bundle from the output of `expo export --source-maps`. */
function readBundle(exportDirectory: string, platform: string): Bundle {
  const [bundlePath] = globSync(path.join(exportDirectory, '_expo/static/js', platform, '*.hbc'));
  if (!bundlePath) throw new Error(`No ${platform} Hermes bundle in ${exportDirectory}.`);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    platform,
    sizeBytes: statSync(bundlePath).size,
    modules: sourceMap.sources.map((modulePath, index) => ({
      path: modulePath,
      sourceLength: sourceMap.sourcesContent[index]?.length ?? 0,
    })),
  };
}

export async function exportBundles(exportDirectory: string): Promise<Bundle[]> {
  await runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', exportDirectory]);
  return ['ios', 'android'].map((platform) => readBundle(exportDirectory, platform));
}

function getPackageName(modulePath: string): string | null {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? null;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function listBundleProblems({ platform, sizeBytes, modules }: Bundle): string[] {
  const problems = modules
    .filter((module) => getPackageName(module.path) === null)
    .filter((module) => DEVELOPMENT_MODULE_PATTERN.test(module.path))
    .map((module) => `The ${platform} bundle contains the development module ${module.path}.`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(
      `The ${platform} bundle is ${formatMegabytes(sizeBytes)}; the limit is ${formatMegabytes(MAX_BUNDLE_BYTES)}.`,
    );
  }
  return problems;
}

export function formatBundleSummary({ platform, sizeBytes, modules }: Bundle): string {
  const sourceLengthByPackage = new Map<string, number>();
  for (const module of modules) {
    const name = getPackageName(module.path) ?? '(this repository)';
    sourceLengthByPackage.set(name, (sourceLengthByPackage.get(name) ?? 0) + module.sourceLength);
  }
  const packageLines = [...sourceLengthByPackage]
    .toSorted(([, left], [, right]) => right - left)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(([name, sourceLength]) => `  ${formatMegabytes(sourceLength)}  ${name}`);
  return [
    `${platform}: ${formatMegabytes(sizeBytes)} of Hermes bytecode, ${modules.length} modules. Largest sources:`,
    ...packageLines,
  ].join('\n');
}
