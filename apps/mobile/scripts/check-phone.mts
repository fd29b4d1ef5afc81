import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  APP_DIRECTORY,
  exportBundles,
  formatBundleSummary,
  listBundleProblems,
} from './check-phone/bundles.mts';
import { listNativeProblems, readNativeProjects } from './check-phone/native-projects.mts';
import { runExpo } from './check-phone/run-expo.mts';

const MODULE_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'src'];

async function checkNativeProjects(projectDirectory: string): Promise<string[]> {
  // Prebuild writes into the project and edits its package.json, so it runs on a copy.
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(MODULE_DIRECTORY, path.join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
  return listNativeProblems(readNativeProjects(projectDirectory, MODULE_DIRECTORY));
}

async function checkBundles(exportDirectory: string): Promise<string[]> {
  const bundles = await exportBundles(exportDirectory);
  for (const bundle of bundles) console.log(formatBundleSummary(bundle));
  return bundles.flatMap(listBundleProblems);
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'check-phone-'));
try {
  const problems = [
    ...(await checkNativeProjects(path.join(temporaryDirectory, 'project'))),
    ...(await checkBundles(path.join(temporaryDirectory, 'export'))),
  ];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The bundles, the permissions and both widget targets are as expected.');
  }
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
